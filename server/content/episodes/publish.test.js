import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import fc from 'fast-check';
import {Episode} from '../../../core/schemas/content.js';
import {runF1c, scratchFolder, startTestBackend} from '../../../test/support/backend.js';
import {seasonWithResults} from '../../../test/support/content.js';
import {needs} from '../../../test/support/needs.js';
import {listEpisodes, publishEpisode} from './library.js';

const CUE = 'WEBVTT\n\n00:00:00.000 --> 00:00:02.000\nスタート！\n';

let backend;
before(async () => {
  backend = await startTestBackend();
  await backend.operate('season.import', seasonWithResults('2026-australia', '2026-china'));
});
after(() => backend.close());

const episodeOf = async id => (await backend.get('/episodes')).find(each => each.id === id);
const bytesOf = async response => Buffer.from(await response.arrayBuffer());

describe('f1c episode', needs('ffmpeg'), () => {
  const cwd = scratchFolder();
  const f1c = (line, env) =>
    runF1c(['episode', ...line.split(' '), '--store', backend.store], {cwd, env});
  const makeVideo = options => {
    const sources = '-v error -f lavfi -i testsrc=size=64x36 -f lavfi -i sine -t 2';
    execFileSync('ffmpeg', `${sources} ${options}`.split(' '), {cwd});
  };
  before(() => {
    makeVideo('-pix_fmt yuv420p own.mp4');
    makeVideo('-pix_fmt yuv444p deep.mp4');
    makeVideo('-pix_fmt yuv420p -c:a ac3 cinema.mp4');
    writeFileSync(join(cwd, 'china.JA.vtt'), `\uFEFF${CUE.replaceAll('\n', '\r\n')}`);
  });

  test('publish serves a video with its titles, poster and subtitles', async () => {
    const {stdout} = await f1c(
      'publish 2026-china --video own.mp4 --title Duel --title ja=決闘 --subtitles china.JA.vtt',
    );
    assert.equal(stdout, 'Published the episode of 2026-china-race (2 s)\n');
    const episode = Episode.parse(await episodeOf('2026-china-race'));
    assert.deepEqual(episode.title, {en: 'Duel', ja: '決闘'});
    const paths = [episode.videoUrl, episode.subtitleUrls.ja, episode.posterUrl];
    const files = await Promise.all(paths.map(path => backend.request(path)));
    assert.deepEqual(
      files.map(file => file.headers.get('Content-Type')),
      ['video/mp4', 'text/vtt; charset=utf-8', 'image/jpeg'],
    );
    assert.deepEqual(await bytesOf(files[0]), readFileSync(join(cwd, 'own.mp4')));
    assert.equal(await files[1].text(), CUE);
  });

  const PUBLISH = 'publish 2026-china --title Other --video';
  const REFUSALS = [
    [`${PUBLISH} deep.mp4`, /deep.mp4 would not play on every phone/],
    [`${PUBLISH} cinema.mp4`, /cinema.mp4 would not play on every phone/],
    [`${PUBLISH} china.JA.vtt`, /is not an MP4 video/],
    [`${PUBLISH} own.mp4 --subtitles ko=china.JA.vtt`, /one of en, fr/],
    ['publish 2026-china --title de=Duell --video own.mp4', /an English one is needed/],
    ['publish 2026-atlantis --title Other --video own.mp4', /2026-atlantis/],
    ['render 2026-china-q', /neither a race nor a sprint/],
    ['render 2026-china-race', /has no recording/],
    [`${PUBLISH} own.mp4`, /not installed.*apt install ffmpeg/, {PATH: cwd}],
  ];
  for (const [line, message, env] of REFUSALS) {
    test(`"${line}" fails with ${message} and changes nothing`, async () => {
      const episodes = await backend.get('/episodes');
      const {code, stderr} = await f1c(line, env);
      assert.match(stderr, message);
      assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1]);
      assert.deepEqual(await backend.get('/episodes'), episodes);
    });
  }
});

describe('media', () => {
  const id = '2026-australia-race';
  const video = randomBytes(400_000);
  const rest = {title: {en: 'Rain'}, durationS: 1, poster: randomBytes(9), subtitles: {}};
  const publish = async bytes => {
    await backend.operate('episode.publish', {id, video: bytes, ...rest});
    return (await episodeOf(id)).videoUrl;
  };
  let path;
  before(async () => (path = await publish(video)));
  const ask = range => backend.request(path, {headers: {Range: `bytes=${range}`}});

  test('any range gives exactly its bytes', async () => {
    const edge = fc.oneof(fc.nat(video.length - 1), fc.constantFrom(131_071, 131_072, 262_144));
    const property = fc.asyncProperty(edge, edge, async (...edges) => {
      const [start, end] = edges.sort((a, b) => a - b);
      const response = await ask(`${start}-${end}`);
      assert.equal(response.status, 206);
      assert.equal(response.headers.get('Content-Range'), `bytes ${start}-${end}/400000`);
      assert.ok((await bytesOf(response)).equals(video.subarray(start, end + 1)));
    });
    await fc.assert(property, {seed: 6, numRuns: 40});
  });

  test('a range may be open at either end, but not lie past the file', async () => {
    assert.deepEqual(await bytesOf(await ask('399990-')), video.subarray(-10));
    assert.deepEqual(await bytesOf(await ask('-5')), video.subarray(-5));
    const past = await ask('400000-');
    assert.deepEqual([past.status, past.headers.get('Content-Range')], [416, 'bytes */400000']);
  });

  test('an upload that is cut off before its last step shows fans nothing new', async () => {
    const episodes = await listEpisodes(backend.db);
    const db = {...backend.db, transaction: () => Promise.reject(new Error('Cut off'))};
    for (const race of [id, '2026-china-sprint']) {
      const episode = {...rest, id: race, title: {en: 'Sun'}, video: randomBytes(9)};
      await assert.rejects(publishEpisode({db}, episode), /Cut off/);
    }
    assert.deepEqual(await listEpisodes(backend.db), episodes);
    assert.ok((await bytesOf(await backend.request(path))).equals(video));
  });

  test('publishing again replaces the episode, under a new address', async () => {
    const shorter = video.subarray(1000);
    assert.ok((await bytesOf(await backend.request(await publish(shorter)))).equals(shorter));
    assert.equal((await backend.request(path)).status, 404);
  });
});
