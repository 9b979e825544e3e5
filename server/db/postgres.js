import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {Refusal} from '../errors.js';
import {log} from '../log.js';
import {diskFull} from './room.js';
import {namedRows, PARSERS} from './types.js';

const CHANNEL = 'f1c';
const RELISTEN_MS = 500;
// A query sent to a machine that has vanished would otherwise wait a quarter of an hour for TCP.
const QUERY_MS = 120_000;
const NOTICE_MS = 4000;
const PATIENCE = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 5000,
  // A machine that vanishes in a transaction would otherwise hold its locks for hours.
  idle_in_transaction_session_timeout: 30_000,
};
// SQLSTATE classes: a broken connection, and a server that is stopping or starting.
const OUTAGE_CODE = /^(08|57P)/;
const DISK_FULL_CODE = '53100';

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

const connectionOf = (client, onBroken) => {
  const send = query =>
    client.query(query).catch(error => {
      if (error.code === DISK_FULL_CODE) throw diskFull('a write failed', error);
      if (error instanceof pg.DatabaseError && !OUTAGE_CODE.test(error.code)) throw error;
      onBroken();
      unavailable(error);
    });
  return {
    query: async (text, values) => namedRows(await send({text, values, rowMode: 'array'})),
    script: send,
  };
};

const createPool = config => {
  const pool = new pg.Pool(config);
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return {
    withConnection: async work => {
      const client = await pool.connect().catch(unavailable);
      let broken = false;
      try {
        return await work(connectionOf(client, () => (broken = true)));
      } finally {
        client.release(broken);
      }
    },
    end: () => pool.end(),
  };
};

/**
 * A PostgreSQL server, which several backends may share. `onNotice` hears what the others
 * announce, and `onGap` is called when notices may have been missed.
 */
export const connectPostgres = async ({url, onNotice, onGap}) => {
  // pg would take any other text as a database on a host named "base", and look that up.
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new Refusal('DATABASE_URL must begin with postgres:// or postgresql://');
  }
  const config = {connectionString: url, types, ...PATIENCE};
  const queries = createPool({...config, query_timeout: QUERY_MS});
  // On a connection of their own, frames stay in order and never wait behind a slow query.
  const notices = createPool({...config, max: 1, query_timeout: NOTICE_MS});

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
    listener.once('end', () => {
      if (!closed) log.error('Lost the database; trying until it answers');
      listenAgain();
    });
  };
  const regained = () => {
    log.info('The database is back');
    onGap();
  };
  const listenAgain = () => {
    if (!closed) retry = setTimeout(() => listen().then(regained, listenAgain), RELISTEN_MS);
  };

  await listen().catch(unreachable);

  return {
    withConnection: queries.withConnection,
    /** Given a transaction's connection, the others hear when it commits. */
    announce: (topic, data, connection) => {
      const payload = JSON.stringify({from: self, topic, data});
      const send = ({query}) => query('select pg_notify($1, $2)', [CHANNEL, payload]);
      return connection ? send(connection) : notices.withConnection(send);
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await Promise.all([listener.end(), queries.end(), notices.end()]);
    },
  };
};
