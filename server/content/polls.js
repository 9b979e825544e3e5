import {countVotes, POLL_HOURS} from '../../core/polls.js';
import {eventIdOf, sessionIdOf} from '../../core/sessions.js';
import {markChanged} from '../db/meta.js';
import {notFound, Refusal} from '../errors.js';
import {bestClassifications, readResults, withDrivers} from '../season/results.js';
import {findSessionRow, sessionRowsOf} from '../season/sessionRows.js';
import {isCancelled} from '../season/sessionState.js';

const HOUR_MS = 3_600_000;

const raceOf = eventId => sessionIdOf(eventId, 'Race');
const inHours = hours => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** Opens the poll of a Grand Prix whose result has just come in. One that exists stays as it is. */
export const openPollForResult = async (tx, sessionId) => {
  const eventId = eventIdOf(sessionId);
  if (sessionId !== raceOf(eventId)) return;
  const opened = await tx.query(
    `insert into polls (event_id, opens_at, closes_at) values ($1, $2, $3)
     on conflict do nothing returning 1`,
    [eventId, inHours(0), inHours(POLL_HOURS)],
  );
  if (opened.length > 0) await markChanged(tx);
};

const votesIn = async (tx, eventId) =>
  countVotes((await readTallies(tx, [eventId])).get(eventId) ?? {});

/** Opens a poll for so many hours from now. One that was open before keeps its votes, unless void. */
export const openPoll = async (tx, {eventId, hours = POLL_HOURS}) => {
  const race = await findSessionRow(tx, raceOf(eventId));
  if (!race) throw notFound(`event ${eventId} with a race; ids are like 2026-china`);
  if (isCancelled(race)) throw new Refusal(`The race of ${eventId} is cancelled`);
  if ((await readResults(tx, raceOf(eventId))).length === 0) {
    throw new Refusal(`The race of ${eventId} has no result yet, so there is no one to vote for`);
  }
  await tx.query('delete from polls where event_id = $1 and voided', [eventId]);
  const [poll] = await tx.query(
    `insert into polls (event_id, opens_at, closes_at) values ($1, $2, $3)
     on conflict (event_id) do update set closes_at = $3, published = false
     returning closes_at`,
    [eventId, inHours(0), inHours(hours)],
  );
  await markChanged(tx);
  return {...poll, votes: await votesIn(tx, eventId)};
};

/** Ends the voting now, if it has not ended. With `publish`, the tallies are declared final. */
export const closePoll = async (tx, {eventId, publish = false}) => {
  const [poll] = await tx.query(
    `update polls set closes_at = least(closes_at, $2), published = published or $3
     where event_id = $1 and not voided returning published`,
    [eventId, inHours(0), publish],
  );
  if (!poll) throw notFound(`poll has been opened for ${eventId}`);
  await markChanged(tx);
  return {state: poll.published ? 'published' : 'closed', votes: await votesIn(tx, eventId)};
};

/** Discards a poll's votes and hides it. Its row stays, so that no later result opens it again. */
export const voidPoll = async (tx, {eventId}) => {
  const [poll] = await tx.query('update polls set voided = true where event_id = $1 returning 1', [
    eventId,
  ]);
  if (!poll) throw notFound(`poll has been opened for ${eventId}`);
  const votes = await votesIn(tx, eventId);
  for (const table of ['votes', 'tallies', 'vote_sources']) {
    await tx.query(`delete from ${table} where event_id = $1`, [eventId]);
  }
  await markChanged(tx);
  return {votes};
};

/** Removes an event's poll, if it has one, with its votes. */
export const deletePoll = async (tx, eventId) => {
  await tx.query('delete from polls where event_id = $1', [eventId]);
  await markChanged(tx);
};

const loadPolls = async db => {
  const polls = await db.query(
    `select p.* from polls p join events e on e.id = p.event_id
     where not voided order by e.race_date desc, e.id`,
  );
  const raceIds = polls.map(poll => raceOf(poll.eventId));
  const classifications = await bestClassifications(db, raceIds);
  const results = new Map(classifications.map(best => [best.sessionId, withDrivers(best)]));
  const cancelled = (await sessionRowsOf(db, raceIds))
    .filter(isCancelled)
    .map(race => race.eventId);
  return polls
    .filter(poll => !cancelled.includes(poll.eventId))
    .map(poll => ({...poll, results: results.get(raceOf(poll.eventId)) ?? []}));
};

/** The polls of races that stand, newest first, each with its `results`. Votes do not change them. */
export const storedPolls = ({db, remember}) => remember('stored polls', () => loadPolls(db));

/** A map from each of these events to its votes by car number. */
export const readTallies = async (db, eventIds) => {
  const rows = await db.query(
    `select event_id, json_object_agg(number, votes) as votes from tallies
     where event_id = any($1::text[]) group by event_id`,
    [eventIds],
  );
  return new Map(rows.map(row => [row.eventId, row.votes]));
};

export const stateOf = ({published, closesAt}) => {
  if (published) return 'published';
  return Date.now() < Date.parse(closesAt) ? 'open' : 'closed';
};

/** A stored poll as a DotdPoll, given the answer of `readTallies`. */
export const describePoll = (poll, allTallies) => {
  const {eventId, opensAt, closesAt, results} = poll;
  const votes = allTallies.get(eventId) ?? {};
  const tallies = results
    .filter(({number}) => votes[number])
    .map(({driverId, number}) => [driverId, votes[number]]);
  return {eventId, state: stateOf(poll), opensAt, closesAt, tallies: Object.fromEntries(tallies)};
};

export const listPolls = async context => {
  const polls = await storedPolls(context);
  const eventIds = polls.map(poll => poll.eventId);
  const tallies = await readTallies(context.db, eventIds);
  return polls.map(poll => describePoll(poll, tallies));
};
