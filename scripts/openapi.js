import {writeFileSync} from 'node:fs';
import {describeApi, OPENAPI_FILE} from './openapi/document.js';

writeFileSync(OPENAPI_FILE, describeApi());
