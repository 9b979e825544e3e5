import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse} from 'csv-parse/sync';
import yaml from 'js-yaml';
import {ControlMessage, FlagPeriod} from '../../core/schemas/live.js';
import {Result} from '../../core/schemas/season.js';
import {Lap, PitStop, Stint} from '../../core/schemas/timing.js';
import {formatDuration} from '../../core/times.js';
import {createRecorder} from '../../server/timing/engine.js';
import {readRecording} from './feed.js';
import {DATA} from './needs.js';

/** A session's records from the engine, without frames. `feed` pushes more messages. */
export const recordsOf = (type, messages = []) => {
  const {state, records, push, advance, finish} = createRecorder(type);
  const feed = more => {
    for (const message of more) {
      // Made-up messages are far apart, with no heartbeat between them to move the clock on.
      advance(message.time);
      push(message);
    }
  };
  feed(messages);
  return {...records, feed, finish, topics: state.topics};
};

export const finishedRecordsOf = (type, messages) => {
  const records = recordsOf(type, messages);
  records.finish();
  return records;
};

/** Throws unless every record fits its schema, given the fields that are added on reading. */
export const assertFitsSchemas = records => {
  const ids = {sessionId: 's', driverId: 'd', teamId: 't'};
  const added = {...ids, points: 0, provisional: true, hasTelemetry: false};
  const check = (schema, rows) => rows.forEach(row => schema.parse({...added, ...row}));
  check(Lap, records.laps());
  check(Stint, records.stints());
  check(PitStop, records.pitStops());
  check(Result, records.classification() ?? []);
  check(FlagPeriod, records.header().flags);
  check(ControlMessage, records.header().messages);
};

export const recordedMessages = async path => (await readRecording(join(DATA, path))).messages;

/** A list from F1DB with every value as text, as in `officialRows('2026-china', 'pit-stops')`. */
export const officialRows = (eventId, name) => {
  const races = join(DATA, 'f1db/src/data/seasons', eventId.slice(0, 4), 'races');
  const folder = readdirSync(races).find(each => each.slice(3) === eventId.slice(5));
  const text = readFileSync(join(races, folder, `${name}.yml`), 'utf8');
  return yaml.load(text, {schema: yaml.FAILSAFE_SCHEMA});
};

export const trueLaps = recording =>
  parse(readFileSync(join(DATA, 'truth', `${recording}-laps.csv`)), {
    columns: true,
    cast: (text, {header}) => (header ? text : JSON.parse(text || 'null')),
  });

/* Made-up messages, timed in seconds. */

export const instant = seconds => Date.UTC(2030, 0, 1) + Math.round(seconds * 1000);

export const sent = (seconds, topic, data) => ({topic, data, time: instant(seconds)});

export const status = (seconds, Status) => sent(seconds, 'SessionStatus', {Status});

export const timing = (seconds, update, number = 1) =>
  sent(seconds, 'TimingData', {Lines: {[number]: update}});

export const said = (seconds, Message) =>
  sent(seconds, 'RaceControlMessages', {
    Messages: {[seconds]: {Utc: new Date(instant(seconds)).toISOString().slice(0, 19), Message}},
  });

export const shown = seconds => ({Value: formatDuration(seconds * 1000)});

/** A lap from `start` as the feed sends it. `count` is the `NumberOfLaps` sent at its end. */
export const driven = ({start, sectors: [s1, s2, s3] = [30, 30, 30], count, number, atLine}) => [
  timing(start + s1, {Sectors: {0: shown(s1), 1: {Value: ''}, 2: {Value: ''}}}, number),
  timing(start + s1 + s2, {Sectors: {1: shown(s2)}}, number),
  timing(
    start + s1 + s2 + s3,
    {NumberOfLaps: count, Sectors: {2: shown(s3)}, LastLapTime: shown(s1 + s2 + s3), ...atLine},
    number,
  ),
];

/** The finished records of made-up messages, given in any order and nesting. */
export const played = (type, ...messages) =>
  finishedRecordsOf(
    type,
    messages.flat(Infinity).sort((a, b) => a.time - b.time),
  );

/** The named fields of each row, as lists. */
export const columns = (rows, ...fields) => rows.map(row => fields.map(field => row[field]));
