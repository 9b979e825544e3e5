import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {routes} from '../../server/features.js';
import {describeApi, OPENAPI_FILE} from './document.js';

const text = describeApi();
const api = JSON.parse(text);

test('docs/openapi.json is what the routes and their schemas give', () => {
  assert.ok(readFileSync(OPENAPI_FILE, 'utf8') === text, 'It is stale: run npm run openapi');
});

test('docs/api.md names every route', () => {
  const page = readFileSync(new URL('api.md', OPENAPI_FILE), 'utf8');
  const names = routes.map(({method = 'get', path}) => `${method.toUpperCase()} ${path}`);
  assert.deepEqual(
    names.filter(name => !page.includes(`\`${name}\``)),
    [],
  );
});

test('every reference leads to a component', () => {
  const references = [...text.matchAll(/"\$ref": "#\/(.+)"/g)].map(([, path]) => path);
  assert.ok(references.includes('components/schemas/Result'));
  for (const path of references) {
    assert.ok(
      path.split('/').reduce((part, name) => part?.[name], api),
      path,
    );
  }
});

test('a route has its parameters, its body and its status', () => {
  const {parameters} = api.paths['/seasons/{year}/standings'].get;
  assert.deepEqual(
    parameters.slice(0, 2).map(each => [each.name, each.in, each.required ?? false]),
    [
      ['year', 'path', true],
      ['after', 'query', false],
    ],
  );
  const {requestBody, responses} = api.paths['/votes'].post;
  assert.match(requestBody.content['application/json'].schema.$ref, /\/Vote$/);
  assert.deepEqual(api.components.schemas.Vote.required, ['eventId', 'driverId', 'installId']);
  assert.deepEqual(Object.keys(responses), ['201', 'default']);
  assert.deepEqual(api.paths['/push/register'].post.responses[204], {description: 'No Content'});
});
