import {readdirSync} from 'node:fs';
import {STATUS_CODES} from 'node:http';
import {createRequire} from 'node:module';
import {z} from 'zod';
import {createDocument} from 'zod-openapi';
import {ApiError} from '../../core/schemas/common.js';
import {routes} from '../../server/features.js';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);
const SCHEMAS = new URL('../../core/schemas/', import.meta.url);

const {version} = createRequire(import.meta.url)('../../package.json');

// A schema that has an id is written once, and referred to wherever it is used.
for (const file of readdirSync(SCHEMAS).filter(name => !name.endsWith('.test.js'))) {
  for (const [id, schema] of Object.entries(await import(new URL(file, SCHEMAS)))) {
    if (schema instanceof z.ZodObject) z.globalRegistry.add(schema, {...schema.meta(), id});
  }
}

const NOTHING = z.object({});

const json = schema => schema && {'application/json': {schema}};

const Failure = {id: 'Failure', description: 'A refusal or a failure', content: json(ApiError)};

const operationOf = route => {
  const content = route.contentType ? {[route.contentType]: {}} : json(route.response);
  const status = route.status ?? (content ? 200 : 204);
  return {
    summary: route.summary,
    requestParams: {path: route.params ?? NOTHING, query: route.query ?? NOTHING},
    requestBody: route.body && {required: true, content: json(route.body)},
    responses: {[status]: {description: STATUS_CODES[status], content}, default: Failure},
  };
};

const withoutNoise = (key, value) => {
  // zod bounds every integer by what JavaScript can hold, and closes objects that may gain fields.
  const isNoise =
    Math.abs(value) === Number.MAX_SAFE_INTEGER ||
    (key === 'additionalProperties' && value === false);
  return isNoise ? undefined : value;
};

/** The text of the OpenAPI document, made from the descriptions that the routes are served from. */
export const describeApi = () => {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method ?? 'get']: operationOf(route)};
  }
  const info = {title: 'Formula One Companion', version};
  return `${JSON.stringify(createDocument({openapi: '3.1.0', info, paths}), withoutNoise, 2)}\n`;
};
