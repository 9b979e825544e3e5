import {readdir, readFile} from 'node:fs/promises';
import {Refusal} from '../errors.js';

const FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 461_001;

/** Applies the numbered SQL files not yet applied, under a lock that other backends wait for. */
export const migrate = async db => {
  const names = (await readdir(FOLDER)).sort();
  await db.transaction(async tx => {
    await tx.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await tx.script('create table if not exists migrations (name text primary key)');
    const applied = (await tx.query('select name from migrations')).map(row => row.name);
    const unknown = applied.find(name => !names.includes(name));
    if (unknown) {
      throw new Refusal(`The database is from a newer release (migration ${unknown}); upgrade f1c`);
    }
    for (const name of names.filter(each => !applied.includes(each))) {
      await tx.script(await readFile(new URL(name, FOLDER), 'utf8'));
      await tx.query('insert into migrations values ($1)', [name]);
    }
  });
};
