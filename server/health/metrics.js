import {collectDefaultMetrics, Gauge, Registry} from 'prom-client';

const PARTS = ['database', 'disk', 'feed', 'proxies'];

const seconds = ms => (ms == null ? null : ms / 1000);
const byPart = findings =>
  PARTS.map(part => [{part}, findings.filter(each => each.part === part).length]);
const bySource = (followers, valueOf) =>
  followers
    .filter(follower => follower.condition !== 'stopped')
    .map(follower => [{source: follower.source}, valueOf(follower)]);

// Each is `[help, read]`. `read` gives a number or `[labels, number]` pairs; null is unknown.
const GAUGES = {
  ready: ['1 if /ready gives 200', ({problems}) => Number(problems.length === 0)],
  problems: ['What makes the backend not ready', ({problems}) => byPart(problems)],
  warnings: ['What needs a look', ({warnings}) => byPart(warnings)],
  feed_lag_seconds: [
    "How old the feed's last message was when it was read",
    ({followers}) => bySource(followers, each => seconds(each.lagMs)),
  ],
  feed_silence_seconds: [
    "Since the feed's last message",
    ({followers}) => bySource(followers, each => seconds(each.silentMs)),
  ],
  feed_skipped_lines: [
    'Unreadable lines since the follower started',
    ({followers}) => bySource(followers, each => each.skipped),
  ],
  last_frame_age_seconds: ['Since a frame went out', ({lastFrameAgeMs}) => seconds(lastFrameAgeMs)],
  sockets: ['Open sockets', ({traffic}) => traffic.sockets],
  phones: ['Open apps, by their polls or sockets', ({traffic}) => traffic.phones],
  waiting_jobs: ['Answers waiting for their turn', ({traffic}) => traffic.waiting],
  database_up: ['1 if the database answers', ({database}) => Number(database.ok)],
  database_answer_seconds: ['How long it last took', ({database}) => seconds(database.answerMs)],
  disk_free_bytes: ["On the embedded database's disk", ({database}) => database.freeBytes],
};

let processMetrics;
const ofProcess = () => {
  if (!processMetrics) collectDefaultMetrics({register: (processMetrics = new Registry())});
  return processMetrics;
};

/** The backend's metrics in Prometheus's text format, as `{contentType, text}`. */
export const readMetrics = async ({health, traffic}) => {
  const status = {...health.describe(), traffic: traffic()};
  const ours = new Registry();
  for (const [name, [help, read]] of Object.entries(GAUGES)) {
    const value = read(status);
    const samples = (Array.isArray(value) ? value : [[{}, value]]).filter(([, n]) => n !== null);
    if (samples.length === 0) continue;
    const labelNames = Object.keys(samples[0][0]);
    const gauge = new Gauge({name: `f1c_${name}`, help, labelNames, registers: [ours]});
    for (const [labels, number] of samples) gauge.set(labels, number);
  }
  const all = Registry.merge([ours, ofProcess()]);
  return {contentType: all.contentType, text: await all.metrics()};
};
