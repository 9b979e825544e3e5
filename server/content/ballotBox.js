/* Storing votes. A ballot is `{eventId, voter, number, source}`: see votes.js. */
import {setTimeout as sleep} from 'node:timers/promises';
import {Mutex} from 'async-mutex';
import {countVotes} from '../../core/polls.js';
import {markStale} from '../db/meta.js';
import {LIMITS} from '../limits.js';
import {readTallies} from './polls.js';

const GATHER_MS = 5;

// Backends take turns at a poll, and no vote lands in one that is being published. Rows are taken
// in one order, so that two backends cannot deadlock over them.
const LOCK_OPEN_POLLS = `
  select event_id from polls
  where event_id = any($1::text[]) and not published and not voided and closes_at > $2
  order by event_id for no key update`;

const BALLOTS = `
  select "eventId" as event_id, voter, number, source
  from json_to_recordset($1::json) as given ("eventId" text, voter text, number int, source int)`;

const READ_PAST = `
  with ballots as (${BALLOTS})
  select voter,
    exists (select from votes where (event_id, voter) = (b.event_id, b.voter)) as has_voted,
    (select votes from vote_sources where (event_id, source) = (b.event_id, b.source)) as from_source
  from ballots b`;

const STORE = `
  with ballots as (${BALLOTS}), stored as (
    insert into votes select event_id, voter, number from ballots
  ), tallied as (
    insert into tallies as old select event_id, number, count(*) from ballots group by 1, 2
    on conflict (event_id, number) do update set votes = old.votes + excluded.votes
  )
  insert into vote_sources as old select event_id, source, count(*) from ballots group by 1, 2
  on conflict (event_id, source) do update set votes = old.votes + excluded.votes`;

const isTooMany = (fromSource, inPoll) =>
  fromSource > LIMITS.votesPerAddress && fromSource * 100 > LIMITS.votePercentPerAddress * inPoll;

/** Returns `judge(ballot, past)`, which adds the ballots that count to `tallies`. */
const createJudge = (openIds, tallies) => {
  const fromSources = new Map();
  return ({eventId, number, source}, past) => {
    if (!openIds.includes(eventId)) return 'closed';
    if (past.hasVoted) return 'repeated';
    const votes = tallies.get(eventId) ?? {};
    const key = `${eventId} ${source}`;
    const fromSource = (fromSources.get(key) ?? past.fromSource ?? 0) + 1;
    if (isTooMany(fromSource, countVotes(votes) + 1)) return 'too many';
    fromSources.set(key, fromSource);
    tallies.set(eventId, {...votes, [number]: (votes[number] ?? 0) + 1});
    return 'counted';
  };
};

const countBallots = async (tx, ballots) => {
  const eventIds = [...new Set(ballots.map(ballot => ballot.eventId))];
  const open = await tx.query(LOCK_OPEN_POLLS, [eventIds, new Date().toISOString()]);
  const tallies = await readTallies(tx, eventIds);
  const rows = await tx.query(READ_PAST, [JSON.stringify(ballots)]);
  const pasts = new Map(rows.map(row => [row.voter, row]));
  const judge = createJudge(
    open.map(poll => poll.eventId),
    tallies,
  );
  const verdicts = new Map(ballots.map(ballot => [ballot, judge(ballot, pasts.get(ballot.voter))]));
  const counted = ballots.filter(ballot => verdicts.get(ballot) === 'counted');
  if (counted.length > 0) {
    await tx.query(STORE, [JSON.stringify(counted)]);
    await markStale(tx, '/polls');
  }
  return {verdicts, tallies};
};

/**
 * Returns `submit(ballot)`, which gives the `tallies` and a `verdict`: counted, repeated, closed or
 * too many. Ballots that arrive together share one commit, so a flood costs little more than a trickle.
 */
export const createBallotBox = db => {
  const writing = new Mutex();
  let waiting = new Map();
  let outcome;
  const countWaiting = async () => {
    await sleep(GATHER_MS);
    const ballots = [...waiting.values()];
    waiting = new Map();
    return db.transaction(tx => countBallots(tx, ballots));
  };
  return async ballot => {
    if (waiting.size === 0) outcome = writing.runExclusive(countWaiting);
    if (!waiting.has(ballot.voter)) waiting.set(ballot.voter, ballot);
    const first = waiting.get(ballot.voter);
    const {verdicts, tallies} = await outcome;
    const verdict = verdicts.get(first);
    return {tallies, verdict: verdict === 'counted' && first !== ballot ? 'repeated' : verdict};
  };
};
