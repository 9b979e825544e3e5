import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {z} from 'zod';
import {notFound} from '../errors.js';

export const PREVIEW = fileURLToPath(new URL('../../app/preview/dist', import.meta.url));

/** The preview's large files, served as routes so that each is compressed once and not for all. */
export const previewRoutes = ['js', 'css', 'ttf'].map(extension => ({
  path: `/preview/assets/:name.${extension}`,
  params: z.object({name: z.string().regex(/^[\w.-]{1,200}$/)}),
  contentType: extension,
  handler: ({params}) =>
    readFile(join(PREVIEW, 'assets', `${params.name}.${extension}`)).catch(() => {
      throw notFound('such file');
    }),
}));
