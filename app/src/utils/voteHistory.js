import {verdictOf} from '../../../core/polls';
import {seasonOf} from '../../../core/sessions';
import {i18n} from '../i18n';
import {sessionsOf} from './calendar';

const FIRST_OFFICIAL_VOTE = 2016;
const ONE_DECIMAL = {minimumFractionDigits: 1, maximumFractionDigits: 1};

export const isFinishedRace = ({type, state}) => type === 'Race' && state === 'finished';

/** A race's `poll`, if it had one, and its `verdict`, if there is one. */
const outcomeOf = ({eventId}, polls, fanVotes) => {
  const poll = polls.find(each => each.eventId === eventId);
  const official = fanVotes.filter(each => each.eventId === eventId);
  return {poll, verdict: verdictOf(poll, official)};
};

/**
 * A season's finished races, newest first, each as `{race, poll, verdict}`. Those whose result is
 * not in come last, so that they do not bury the winners.
 */
export const historyOf = (season, polls, fanVotes) =>
  sessionsOf(season)
    .filter(isFinishedRace)
    .reverse()
    .sort((a, b) => !a.resultSource - !b.resultSource)
    .map(race => ({race, ...outcomeOf(race, polls, fanVotes)}));

export const driverName = (season, driverId) =>
  season.drivers.find(({id}) => id === driverId)?.name ?? driverId;

/** Empty for an early official winner, whose share was never made public. */
export const percentageText = value =>
  value === null ? '' : i18n.t('vote.percentage', {value, formatParams: {value: ONE_DECIMAL}});

/** Why a race has no verdict. */
const absenceText = (race, poll) => {
  if (poll) return i18n.t('vote.noVotes');
  if (!race.resultSource) return i18n.t('agenda.awaited');
  return seasonOf(race.id) < FIRST_OFFICIAL_VOTE ? i18n.t('vote.none') : i18n.t('vote.notIn');
};

/** Whose figures a verdict's are or, without one, why there are none. */
export const sourceText = ({race, poll, verdict}) => {
  if (!verdict) return absenceText(race, poll);
  return verdict.source === 'poll'
    ? i18n.t('vote.votes', {count: verdict.total})
    : i18n.t('vote.official');
};
