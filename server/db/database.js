import {EventEmitter} from 'node:events';
import {migrate} from './migrate.js';

/** The topic heard when notices from other backends may have been lost. */
export const NOTICES_MISSED = 'missed';

const connect = async ({url, directory, durable}, notices) => {
  if (!url) return (await import('./embedded.js')).connectEmbedded({directory, durable});
  return (await import('./postgres.js')).connectPostgres({
    url,
    onNotice: (topic, data) => notices.emit(topic, data),
    onGap: () => notices.emit(NOTICES_MISSED),
  });
};

/**
 * The one database interface, over a PostgreSQL server (`url`) or the embedded one (`directory`;
 * in memory with neither). Rows have camelCase keys; instants are ISO strings, dates are strings,
 * bigint and numeric are numbers and bytea is a Buffer. Pass JSON parameters as text.
 *
 * Inside `transaction(tx => …)` use only `tx`: the embedded database has one connection, so a
 * query on `db` there would wait for ever.
 */
export const openDatabase = async ({url, directory, durable = false} = {}) => {
  const notices = new EventEmitter();
  const driver = await connect({url, directory, durable}, notices);

  const db = {
    query: (sql, params) => driver.withConnection(connection => connection.query(sql, params)),

    transaction: async work => {
      const pending = [];
      const result = await driver.withConnection(async connection => {
        const notify = async (topic, data) => {
          pending.push([topic, data]);
          await driver.announce?.(topic, data, connection);
        };
        await connection.script('begin');
        try {
          const value = await work({...connection, notify});
          await connection.script('commit');
          return value;
        } catch (error) {
          // On a lost connection the rollback fails too, and the first error says more.
          await connection.script('rollback').catch(() => {});
          throw error;
        }
      });
      for (const [topic, data] of pending) notices.emit(topic, data);
      return result;
    },

    /** Tells every backend, this one at once. `tx.notify` does so when its transaction commits. */
    notify: async (topic, data) => {
      notices.emit(topic, data);
      await driver.announce?.(topic, data);
    },
    listen: (topic, listener) => void notices.on(topic, listener),

    // Only a database in a folder has these. `whileStill(work)` hands `work` the folder.
    freeBytes: driver.freeBytes,
    whileStill: driver.whileStill,
    close: driver.close,
  };

  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
};
