import {createHmac} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {Mutex} from 'async-mutex';
import {candidatesIn} from '../../core/polls.js';
import {markStale} from '../db/meta.js';
import {notFound, Refusal} from '../errors.js';
import {describePoll, readTallies, stateOf, storedPolls} from './polls.js';

const GATHER_MS = 5;

// The lock keeps a vote from landing in a poll that is being published. Rows are taken in one
// order, so that two backends cannot deadlock over them.
const COUNT_BALLOTS = `
  with running as (
    select event_id from polls where not published and closes_at > $2 for share
  ), counted as (
    insert into votes
    select "eventId", voter, number
    from json_to_recordset($1::json) as ballot ("eventId" text, voter text, number int)
    where "eventId" in (select event_id from running)
    order by voter
    on conflict do nothing returning *
  ), tallied as (
    insert into tallies as old
    select event_id, number, count(*) from counted group by 1, 2 order by 1, 2
    on conflict (event_id, number) do update set votes = old.votes + excluded.votes
  )
  select (select json_agg(event_id) from running) as open_ids,
    (select json_agg(voter) from counted) as voters`;

/** Stores a map of ballots by voter. Gives the polls still open, the new ballots and the tallies. */
const countBallots = async (db, ballots) => {
  const list = [...ballots.values()];
  const now = new Date().toISOString();
  const [{openIds, voters}] = await db.query(COUNT_BALLOTS, [JSON.stringify(list), now]);
  if (voters) await markStale(db, '/polls');
  return {
    openIds: new Set(openIds),
    counted: new Set(voters?.map(voter => ballots.get(voter))),
    tallies: await readTallies(db, [...new Set(list.map(ballot => ballot.eventId))]),
  };
};

/** Ballots that arrive together share one commit, so a flood costs little more than a trickle. */
const createBallotBox = db => {
  const writing = new Mutex();
  let waiting = new Map();
  let outcome;
  const countWaiting = async () => {
    await sleep(GATHER_MS);
    const ballots = waiting;
    waiting = new Map();
    return countBallots(db, ballots);
  };
  return ballot => {
    if (waiting.size === 0) outcome = writing.runExclusive(countWaiting);
    if (!waiting.has(ballot.voter)) waiting.set(ballot.voter, ballot);
    return outcome;
  };
};

const ballotBoxes = new WeakMap();

const submit = (db, ballot) => {
  if (!ballotBoxes.has(db)) ballotBoxes.set(db, createBallotBox(db));
  return ballotBoxes.get(db)(ballot);
};

const votingClosed = () => new Refusal('Voting closed', {code: 'voting_closed', status: 403});

const requireOpenPoll = async (context, eventId) => {
  const poll = (await storedPolls(context)).find(each => each.eventId === eventId);
  if (poll && stateOf(poll) === 'open') return poll;
  const events = await context.remember('event ids', () =>
    context.db.query('select id from events'),
  );
  if (!events.some(event => event.id === eventId)) throw notFound(`event ${eventId}`);
  throw votingClosed();
};

/** Counts a vote, and once it is committed gives the DotdPoll with it in. */
export const castVote = async (context, {eventId, driverId, installId}) => {
  const poll = await requireOpenPoll(context, eventId);
  const result = candidatesIn(poll.results).find(each => each.driverId === driverId);
  if (!result) throw new Refusal(`${driverId} did not race in ${eventId}`, {code: 'did_not_race'});

  const voter = createHmac('sha256', poll.voterKey)
    .update(installId.toLowerCase())
    .digest('base64url');
  const ballot = {eventId, voter, number: result.number};
  const {openIds, counted, tallies} = await submit(context.db, ballot);
  if (!openIds.has(eventId)) throw votingClosed();
  if (!counted.has(ballot)) {
    throw new Refusal('Already voted in this race', {code: 'already_voted', status: 409});
  }
  return describePoll(poll, tallies);
};
