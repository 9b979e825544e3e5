import {press, renderApp, wait} from '../../test/renderApp';

const fetchedBy = backend =>
  backend.requests
    .splice(0)
    .map(({path}) => path)
    .filter(path => path !== '/status' && path !== '/live/packet');

afterEach(() => jest.restoreAllMocks());

test('in a crowd, a phone fetches what has changed once, at its own time in the spread', async () => {
  const backend = await renderApp();
  await press(/^Live, tab/);
  await wait(15_000);
  fetchedBy(backend);
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  Object.assign(backend.status, {revision: 2, spreadMs: 60_000});
  await wait(15_000);
  backend.status.revision++;
  await wait(15_000);
  expect(fetchedBy(backend)).toEqual([]);

  await wait(60_000);
  const fetched = fetchedBy(backend);
  expect(fetched).toContain('/seasons/2026');
  expect(fetched).toEqual([...new Set(fetched)]);
});

test('a phone asks for the status only as often as the backend says', async () => {
  const backend = await renderApp();
  backend.status.pollMs = 15_000;
  await wait(6000);
  backend.requests.length = 0;
  await wait(30_000);
  expect(backend.requests.filter(({path}) => path === '/status')).toHaveLength(2);
});
