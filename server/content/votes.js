import {createHmac} from 'node:crypto';
import {candidatesIn} from '../../core/polls.js';
import {notFound, Refusal} from '../errors.js';
import {describePoll, stateOf, storedPolls} from './polls.js';

const REFUSALS = {
  closed: ['Voting closed', {code: 'voting_closed', status: 403}],
  repeated: ['Already voted in this race', {code: 'already_voted', status: 409}],
  'too many': [
    'Too many votes have come from this network; try later, or from another',
    {code: 'too_many_votes', status: 429},
  ],
};

const requireOpenPoll = async (context, eventId) => {
  const poll = (await storedPolls(context)).find(each => each.eventId === eventId);
  if (poll && stateOf(poll) === 'open') return poll;
  const events = await context.remember('event ids', () =>
    context.db.query('select id from events'),
  );
  if (!events.some(event => event.id === eventId)) throw notFound(`event ${eventId}`);
  throw new Refusal(...REFUSALS.closed);
};

/** Counts a vote, and once it is committed gives the DotdPoll with it in. */
export const castVote = async (context, {eventId, driverId, installId}) => {
  const {caller, submitBallot} = context;
  const poll = await requireOpenPoll(context, eventId);
  const result = candidatesIn(poll.results).find(each => each.driverId === driverId);
  if (!result) throw new Refusal(`${driverId} did not race in ${eventId}`, {code: 'did_not_race'});

  const keyed = text => createHmac('sha256', poll.voterKey).update(text).digest();
  const {verdict, tallies} = await submitBallot({
    eventId,
    number: result.number,
    voter: keyed(installId.toLowerCase()).toString('base64url'),
    // A whole hash of an IPv4 address could be undone by trying them all. 65,536 share these bits.
    source: keyed(caller.network()).readUInt16BE(),
  });
  if (verdict === 'too many') caller.noteLimitMet();
  if (verdict !== 'counted') throw new Refusal(...REFUSALS[verdict]);
  return describePoll(poll, tallies);
};

/** The counts by source are needed only while votes can come. */
export const forgetVoteSources = db =>
  db.query(
    'delete from vote_sources where event_id in (select event_id from polls where closes_at < $1)',
    [new Date().toISOString()],
  );
