import {createRequire} from 'node:module';
import {STATUS_CODES} from 'node:http';
import {ApiError} from '../../core/schemas/common.js';
import {routes} from '../../server/features.js';
import {createConverter} from './schemas.js';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const {version} = createRequire(import.meta.url)('../../package.json');

const operationOf = (route, convert) => {
  const json = schema => ({'application/json': {schema: convert(schema)}});
  const parametersIn = (place, fields) =>
    Object.entries(fields?.shape ?? {}).map(([name, field]) => {
      const {description, ...schema} = convert(field);
      return {name, in: place, required: !field.safeParse(undefined).success, description, schema};
    });
  const content = route.contentType
    ? {[route.contentType]: {}}
    : route.response && json(route.response);
  const status = route.status ?? (content ? 200 : 204);
  return {
    summary: route.summary,
    parameters: [...parametersIn('path', route.params), ...parametersIn('query', route.query)],
    requestBody: route.body && {required: true, content: json(route.body)},
    responses: {
      [status]: {description: STATUS_CODES[status], content},
      default: {$ref: '#/components/responses/Failure'},
    },
  };
};

/** The text of the OpenAPI document, made from the descriptions that the routes are served from. */
export const describeApi = () => {
  const {convert, named} = createConverter();
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method ?? 'get']: operationOf(route, convert)};
  }
  const Failure = {
    description: 'A refusal or a failure',
    content: {'application/json': {schema: convert(ApiError)}},
  };
  const info = {title: 'Formula One Companion', version};
  const components = {responses: {Failure}, schemas: named};
  return `${JSON.stringify({openapi: '3.1.0', info, paths, components}, null, 2)}\n`;
};
