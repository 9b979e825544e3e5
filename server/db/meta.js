import {randomBytes} from 'node:crypto';

export const CHANGED = 'changed';

export const readMeta = async (db, key) =>
  (await db.query('select value from meta where key = $1', [key]))[0]?.value ?? null;

export const writeMeta = (db, key, value) =>
  db.query(
    'insert into meta values ($1, $2::jsonb) on conflict (key) do update set value = excluded.value',
    [key, JSON.stringify(value)],
  );

/** The value under a key, which becomes `initial` if there is none. All backends get the same. */
export const settleMeta = async (db, key, initial) => {
  await db.query('insert into meta values ($1, $2::jsonb) on conflict do nothing', [
    key,
    JSON.stringify(initial),
  ]);
  return readMeta(db, key);
};

/** A random secret, made when it is first asked for. */
export const secretNamed = (db, name) =>
  settleMeta(db, `secret:${name}`, randomBytes(32).toString('base64url'));

/** Says that the calendar, results or content changed: backends and phones drop their caches. */
export const markChanged = async tx => {
  await tx.query(`update meta set value = to_jsonb(value::bigint + 1) where key = 'revision'`);
  await tx.notify(CHANGED, {});
};

/** Drops only the backends' cached answers whose address holds `id`, and leaves phones alone. */
export const markStale = (tx, id) => tx.notify(CHANGED, {id});
