/* Which moments each part of the screen shows. `favourites` are car numbers. */
import {weightiest, weightOf} from '../../../../core/moments';
import {isWorded} from './text';

// A moment's claim to the news line halves in this time, so a weighty one holds it for longer.
const HALF_LIFE_MS = 30_000;
const NEWS_FROM_WEIGHT = 16;
const LISTED_FROM_WEIGHT = 10;
const MISSED_FROM_WEIGHT = 50;
const MOST_MISSED = 4;
// Of each of these only the latest is still true.
const STATES = ['flag', 'rain', 'leadChange', 'fastestLap'];

const isCurrent = (moment, index, moments) =>
  !STATES.includes(moment.kind) ||
  moments.findLastIndex(({kind}) => kind === moment.kind) === index;

/** The moment for the news line: the weightiest, allowing for age, or else the latest of any weight. */
export const headlineOf = (moments, favourites) => {
  const worded = moments.filter(isWorded);
  const claimOf = moment => Math.log2(weightOf(moment, favourites)) + moment.t / HALF_LIFE_MS;
  const news = worded.filter(moment => weightOf(moment) >= NEWS_FROM_WEIGHT).filter(isCurrent);
  if (news.length === 0) return worded.at(-1);
  return news.reduce((best, moment) => (claimOf(moment) >= claimOf(best) ? moment : best));
};

/** Newest first: all the moments of the car with that `number` or, with null, all but the slightest. */
export const listedMoments = (moments, number = null) =>
  moments
    .filter(isWorded)
    .filter(moment =>
      number === null ? weightOf(moment) >= LISTED_FROM_WEIGHT : moment.numbers.includes(number),
    )
    .reverse();

/** The few moments of a span that a fan would be sorry to have missed, in time order. */
export const missedMoments = (moments, {fromT, toT}, favourites) => {
  const isMissed = moment =>
    moment.t > fromT && moment.t <= toT && weightOf(moment, favourites) >= MISSED_FROM_WEIGHT;
  return weightiest(moments.filter(isWorded).filter(isMissed), MOST_MISSED, favourites);
};
