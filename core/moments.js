/* What a list of moments adds up to: which of them matter most, and where the stewards stand. */

const FAVOURITE_WEIGHT = 25;
const FLAG_WEIGHTS = {red: 95, sc: 88, vsc: 76, scEnding: 45, green: 40, vscEnding: 30, yellow: 18};
const STAGE_WEIGHTS = {noted: 20, investigating: 32, afterSession: 26};

/** From `most` at the front, falling by `step` for each place further back, to `least`. */
const byPosition = (most, step, least) => moment =>
  Math.max(least, most - step * ((moment.position ?? Infinity) - 1));

const WEIGHTS = {
  start: () => 90,
  finish: () => 100,
  firstLap: () => 70,
  leadChange: ({cause}) => (cause === 'pit' ? 62 : 92),
  pass: byPosition(76, 4, 16),
  // Outside races a stop has no position, and says nothing.
  pitStop: moment => (moment.position ? byPosition(56, 3, 18)(moment) : 4),
  stopped: moment => (moment.cause === 'garage' ? 50 : byPosition(82, 1.5, 58)(moment)),
  stopOutcome: moment => byPosition(moment.swapped ? 70 : 40, 4, 14)(moment),
  retired: () => 56,
  notStarted: () => 56,
  // Outside races it is provisional pole, or the top of the times.
  fastestLap: ({lap, part}) => (lap ? 22 : part === 3 ? 72 : 42),
  flag: ({flag}) => FLAG_WEIGHTS[flag] ?? 0,
  rain: ({raining}) => (raining ? 74 : 44),
  partStart: () => 50,
  partEnd: () => 85,
  penalty: () => 72,
  served: () => 24,
  investigation: ({stage}) => STAGE_WEIGHTS[stage] ?? 0,
  cleared: () => 22,
  lapDeleted: ({lap, timeMs}) => (lap || !timeMs ? 6 : 40),
  lapReinstated: ({lap}) => (lap ? 6 : 40),
  notice: ({topic}) => (topic === 'pitEntryClosed' ? 40 : 12),
  message: () => 10,
};

/**
 * How much a moment matters, up to 100, and more if it is about one of the car numbers in
 * `favourites`. From 50 up a fan would be sorry to miss it. A kind that is not known weighs 0.
 */
export const weightOf = (moment, favourites = []) => {
  const weight = WEIGHTS[moment.kind]?.(moment) ?? 0;
  const isFavoured = weight > 0 && moment.numbers.some(number => favourites.includes(number));
  return isFavoured ? weight + FAVOURITE_WEIGHT : weight;
};

/** The `count` moments that matter most, in time order. Of equals, the later is kept. */
export const weightiest = (moments, count, favourites = []) =>
  moments
    .map((moment, index) => ({index, weight: weightOf(moment, favourites)}))
    .filter(({weight}) => weight > 0)
    .sort((a, b) => b.weight - a.weight || b.index - a.index)
    .slice(0, count)
    .sort((a, b) => a.index - b.index)
    .map(({index}) => moments[index]);

/** How well a ruling fits an open incident; 0 if they share no car. */
const fitOf = (incident, {numbers, reason}) => {
  const shared = numbers.filter(number => incident.numbers.includes(number)).length;
  if (shared === 0) return 0;
  const isSameCars = shared === numbers.length && shared === incident.numbers.length;
  return 1 + (reason === incident.reason ? 2 : 0) + (isSameCars ? 1.5 : 0);
};

/** Takes the incident that a ruling is about, the oldest of equals, out of `open`. */
const close = (open, ruling) => {
  const fits = open.map(incident => fitOf(incident, ruling));
  const best = Math.max(0, ...fits);
  if (best > 0) open.splice(fits.indexOf(best), 1);
};

const NO_CASE = {stage: null, penalties: [], penaltyMs: 0};

/**
 * Where each car stands with the stewards after these moments: a map from its number to `{stage,
 * penalties, penaltyMs}`. `stage` is that of its newest open incident, or null. `penalties` are
 * the moments of those that it has yet to serve, and `penaltyMs` is the sum of its time penalties
 * among them. A car with neither is not in the map.
 */
export const stewardsAt = moments => {
  const open = [];
  const unserved = [];
  for (const moment of moments) {
    const {kind, stage, numbers, penalty} = moment;
    const isRuling = kind === 'cleared' || kind === 'penalty';
    if (isRuling || (kind === 'investigation' && stage !== 'noted')) close(open, moment);
    if (kind === 'investigation') open.push(moment);
    if (kind === 'penalty' && penalty !== 'other') unserved.push(moment);
    if (kind === 'served') {
      const index = unserved.findIndex(
        given =>
          given.numbers[0] === numbers[0] &&
          given.penalty === penalty &&
          given.penaltyMs === moment.penaltyMs,
      );
      if (index >= 0) unserved.splice(index, 1);
    }
  }

  const cases = new Map();
  const amend = (number, change) => {
    const known = cases.get(number) ?? NO_CASE;
    cases.set(number, {...known, ...change(known)});
  };
  for (const {numbers, stage} of open) numbers.forEach(number => amend(number, () => ({stage})));
  for (const given of unserved) {
    amend(given.numbers[0], ({penalties, penaltyMs}) => ({
      penalties: [...penalties, given],
      penaltyMs: penaltyMs + (given.penalty === 'time' ? (given.penaltyMs ?? 0) : 0),
    }));
  }
  return cases;
};
