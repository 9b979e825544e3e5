import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {lockStore} from '../../server/db/lock.js';
import {eventually} from './backend.js';
import {ROOT} from './needs.js';

/**
 * What is slow to make is made once for all test files and runs. `make(folder)` fills a folder,
 * again whenever `stamp` differs, and `use(folder)` gives the result while nobody else can.
 */
export const withKept = async (name, {stamp, make, use}) => {
  const home = join(ROOT, '.cache', name);
  const [folder, stampFile] = [join(home, 'store'), join(home, 'sources')];
  const unlock = await eventually(() => lockStore(home), {timeoutMs: 600_000});
  try {
    if ((await readFile(stampFile, 'utf8').catch(() => null)) !== stamp) {
      for (const path of [stampFile, folder]) await rm(path, {recursive: true, force: true});
      await mkdir(folder);
      await make(folder);
      await writeFile(stampFile, stamp);
    }
    return await use(folder);
  } finally {
    unlock();
  }
};
