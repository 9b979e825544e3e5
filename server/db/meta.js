import {randomBytes} from 'node:crypto';
import {NOTICES_MISSED} from './database.js';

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
  // Reading first lets a backend start on a full disk.
  const known = await readMeta(db, key);
  if (known !== null) return known;
  await db.query('insert into meta values ($1, $2::jsonb) on conflict do nothing', [
    key,
    JSON.stringify(initial),
  ]);
  return readMeta(db, key);
};

const newSecret = () => randomBytes(32).toString('base64url');

/** A random secret, made when it is first asked for. */
export const secretNamed = (db, name) => settleMeta(db, `secret:${name}`, newSecret());

export const renewSecret = async (db, name) => {
  const secret = newSecret();
  await writeMeta(db, `secret:${name}`, secret);
  return secret;
};

/** Says that the calendar, results or content changed: backends and phones drop their caches. */
export const markChanged = async tx => {
  const [{value: revision}] = await tx.query(
    `update meta set value = to_jsonb(value::bigint + 1) where key = 'revision' returning value`,
  );
  await tx.notify(CHANGED, {revision});
};

/** Returns a function that gives the count of changes from memory, so it needs no database. */
export const watchRevision = async db => {
  let revision = 0;
  const hear = heard => (revision = Math.max(revision, heard ?? 0));
  const read = async () => hear(await readMeta(db, 'revision'));
  db.listen(CHANGED, notice => hear(notice.revision));
  // If the database has gone again, this is heard again when it is back.
  db.listen(NOTICES_MISSED, () => read().catch(() => {}));
  await read();
  return () => revision;
};

/** Drops only the backends' cached answers whose address holds `id`, and leaves phones alone. */
export const markStale = (tx, id) => tx.notify(CHANGED, {id});
