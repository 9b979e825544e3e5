const loadInRelease = backendUrl => {
  jest.resetModules();
  jest.doMock('../../app.json', () => ({backendUrl}));
  jest.replaceProperty(global, '__DEV__', false);
  return require('./backendUrl').BACKEND_URL;
};

afterEach(() => jest.restoreAllMocks());

test('a release build talks to its backend over HTTPS only', () => {
  expect(loadInRelease('https://f1c.example/')).toBe('https://f1c.example');
  expect(() => loadInRelease('http://f1c.example')).toThrow(/needs an https:\/\/ address/);
});
