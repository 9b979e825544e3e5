import {execFile, execFileSync, spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {appendFileSync, chownSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {postgresProgram} from './needs.js';

export const freePort = async () => {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

/** PostgreSQL refuses to run as root. */
const clusterOwner = () => {
  if (process.getuid() !== 0) return {uid: process.getuid(), gid: process.getgid()};
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody']));
  return {uid: idOf('-u'), gid: idOf('-g')};
};

/**
 * A private PostgreSQL server on loopback: `{url, log, crash, start, restart, remove}`. It is
 * removed when the process ends, at the latest.
 */
export const startCluster = async () => {
  const folder = mkdtempSync(join(tmpdir(), 'f1c-postgres-'));
  const options = {cwd: folder, env: {LC_ALL: 'C', PGDATA: 'data'}, ...clusterOwner()};
  const run = (name, ...args) => promisify(execFile)(postgresProgram(name), args, options);
  const start = () => run('pg_ctl', 'start', '--log=log');
  const remove = () => {
    spawnSync(postgresProgram('pg_ctl'), ['stop', '--mode=immediate'], options);
    rmSync(folder, {recursive: true, force: true});
  };
  process.on('exit', remove);

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  for (const path of [folder, join(folder, 'password')]) chownSync(path, options.uid, options.gid);
  const login = ['--username=f1c', '--auth=password', '--pwfile=password'];
  await run('initdb', ...login, '--encoding=UTF8', '--no-sync');

  const port = await freePort();
  appendFileSync(
    join(folder, 'data/postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\nfsync = off\n`,
  );
  await start();
  return {
    url: `postgres://f1c:${password}@127.0.0.1:${port}/postgres`,
    log: join(folder, 'log'),
    crash: () => run('pg_ctl', 'stop', '--mode=immediate'),
    start,
    restart: () => run('pg_ctl', 'restart', '--log=log'),
    remove,
  };
};
