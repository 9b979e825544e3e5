import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {Refusal} from '../errors.js';
import {namedRows, PARSERS} from './types.js';

const CHANNEL = 'f1c';
const RELISTEN_MS = 500;
const PATIENCE = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 5000,
};
// SQLSTATE classes: a broken connection, and a server that is stopping or starting.
const OUTAGE_CODE = /^(08|57P)/;

const types = {getTypeParser: id => PARSERS[id] ?? pg.types.getTypeParser(id)};
// A broken connection also fails whichever query is using it, and that is where it is reported.
const ignore = () => {};

const unreachable = cause => {
  throw new Refusal(`Cannot reach the database: ${cause.message || cause.code}`, {cause});
};

// Phones get this one, so it does not say where the database is.
const unavailable = cause => {
  throw new Refusal('The database is not answering', {
    code: 'database_unavailable',
    status: 503,
    cause,
  });
};

const connectionOf = client => {
  const send = query =>
    client.query(query).catch(error => {
      if (error instanceof pg.DatabaseError && !OUTAGE_CODE.test(error.code)) throw error;
      unavailable(error);
    });
  return {
    query: async (text, values) => namedRows(await send({text, values, rowMode: 'array'})),
    script: send,
  };
};

/**
 * A PostgreSQL server, which several backends may share. `onNotice` hears what the others
 * announce, and `onGap` is called when notices may have been missed.
 */
export const connectPostgres = async ({url, onNotice, onGap}) => {
  const config = {connectionString: url, types, ...PATIENCE};
  const pool = new pg.Pool(config);
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));

  const self = randomUUID();
  let listener;
  let retry;
  let closed = false;

  const listen = async () => {
    listener = new pg.Client(config);
    listener.on('error', ignore);
    listener.on('notification', ({payload}) => {
      const {from, topic, data} = JSON.parse(payload);
      if (from !== self) onNotice(topic, data);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    listener.once('end', listenAgain);
  };
  const listenAgain = () => {
    if (!closed) retry = setTimeout(() => listen().then(onGap, listenAgain), RELISTEN_MS);
  };

  await listen().catch(unreachable);

  return {
    withConnection: async work => {
      const client = await pool.connect().catch(unavailable);
      try {
        return await work(connectionOf(client));
      } finally {
        client.release();
      }
    },
    announce: (connection, topic, data) =>
      connection.query('select pg_notify($1, $2)', [
        CHANNEL,
        JSON.stringify({from: self, topic, data}),
      ]),
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await Promise.all([listener.end(), pool.end()]);
    },
  };
};
