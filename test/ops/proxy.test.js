import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {request as httpsRequest} from 'node:https';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import {encode} from '@msgpack/msgpack';
import WebSocket from 'ws';
import {decodePacket} from '../../core/frameCodec.js';
import {LIMITS} from '../../server/limits.js';
import {eventually, scratchFolder} from '../support/backend.js';
import {needs, ROOT} from '../support/needs.js';
import {freePort, startCluster} from '../support/postgres.js';
import {
  followRace,
  openVoting,
  publishNoise,
  serve,
  untilFramesResume,
} from '../support/raceDay.js';

const SELF_SIGNED = `req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem
  -subj /CN=f1c -addext subjectAltName=IP:127.0.0.1`;

/** nginx on loopback, with the manual's configuration in front of two backends. */
const startProxy = async backends => {
  const folder = scratchFolder();
  const host = `127.0.0.1:${await freePort()}`;
  const hosts = backends.map(({url}) => new URL(url).host);
  const site = /```nginx\n([^`]+)```/
    .exec(readFileSync(join(ROOT, 'docs/backend.md'), 'utf8'))[1]
    .replace(/(?<=server )\S+:\d+/g, () => hosts.shift())
    .replace(/(?<=listen )\S+/, host)
    .replaceAll('/etc/f1c', folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    use => `${use}_temp_path ${use};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; error_log nginx.log; events {}
     http { access_log nginx.log; ${scratch.join(' ')} ${site} }`,
  );
  execFileSync('openssl', SELF_SIGNED.split(/\s+/), {cwd: folder, stdio: 'ignore'});
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: 'inherit',
  });
  return {
    host,
    certificate: join(folder, 'certificate.pem'),
    log: join(folder, 'nginx.log'),
    stop: signal => nginx.kill(signal),
  };
};

describe("two backends behind the manual's TLS proxy", needs('postgres', 'nginx'), () => {
  let backends = [];
  let proxy, ca, token, follower;

  const send = async (path, {body, ...options} = {}) => {
    const request = httpsRequest(`https://${proxy.host}${path}`, {ca, ...options}).end(body);
    const [response] = await once(request, 'response');
    return {status: response.statusCode, body: await buffer(response)};
  };

  const connect = async () => {
    const socket = new WebSocket(`wss://${proxy.host}/live`, {ca});
    const packets = [];
    socket.on('message', bytes => bytes.length > 0 && packets.push(decodePacket(bytes)));
    await once(socket, 'open');
    return {socket, packets};
  };

  before(async () => {
    const options = {databaseUrl: (await startCluster()).url, args: ['--proxies', '1']};
    backends = await Promise.all([serve(options), serve(options)]);
    await openVoting(backends[0]);
    token = await backends[0].operate('token.show');
    proxy = await startProxy(backends);
    ca = readFileSync(proxy.certificate);
    await eventually(() => send('/health'));
  });
  after(() => Promise.all([follower, proxy, ...backends].map(each => each?.stop('SIGKILL'))));

  test('an episode is published and played through it', async () => {
    const headers = {Authorization: `Bearer ${token}`, 'Content-Type': 'application/msgpack'};
    const operate = (name, input) =>
      send(`/operator/${name}`, {method: 'POST', headers, body: encode(input)});
    const video = await publishNoise({operate});
    const [{videoUrl}] = JSON.parse((await send('/episodes')).body);
    assert.ok(video.equals((await send(videoUrl)).body));
  });

  test("rates go by the phone's address, not by the proxy's or one that it claims", async () => {
    const guess = async (localAddress, claimed) =>
      (
        await send('/operator/live.check', {
          method: 'POST',
          localAddress,
          headers: {'X-Forwarded-For': claimed},
        })
      ).status;
    for (let i = 0; i < backends.length * LIMITS.wrongTokensPerMinute; i++) {
      assert.equal(await guess('127.0.0.2', `192.0.2.${i}`), 401);
    }
    assert.equal(await guess('127.0.0.2', '198.51.100.1'), 429);
    assert.equal(await guess('127.0.0.3', '127.0.0.2'), 401);
  });

  test('when one is killed for good, the feed and its phones move to the other', async () => {
    // nginx takes the backends in turn, so there is a phone on each.
    const phones = [await connect(), await connect()];
    const env = {F1C_TOKEN: token, NODE_EXTRA_CA_CERTS: proxy.certificate};
    follower = followRace(['--server', `https://${proxy.host}`], {env});
    await eventually(() => phones.every(({packets}) => packets.length >= 2));

    await backends[0].stop('SIGKILL');
    const dropped = await eventually(() =>
      phones.find(({socket}) => socket.readyState === WebSocket.CLOSED),
    );
    const stayed = phones.find(phone => phone !== dropped);
    const returned = await connect();
    await Promise.all([stayed, returned].map(untilFramesResume));
    await eventually(() => returned.packets.length >= 4);

    const [first, last] = [stayed.packets[0], stayed.packets.at(-1)];
    assert.equal((await follower.stop()).code, 0);
    const span = `from=${first.frame.t}&to=${last.frame.t}`;
    const stored = await backends[1].get(`/sessions/${last.sessionId}/frames?${span}`);
    assert.equal(stored.length, (last.frame.t - first.frame.t) / 1000 + 1);
  });

  test('the proxy has logged no address', () => {
    assert.equal(readFileSync(proxy.log, 'utf8'), '');
  });
});
