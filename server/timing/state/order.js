const bestOf = (car, qSegment) =>
  car.sheet.read().bests.find(best => best.qSegment === qSegment)?.timeMs ?? Infinity;

const latestBest = car => car.sheet.read().bests.findLast(best => best.timeMs);

const byProgress = (a, b) =>
  b.laps - a.laps || a.lineAt - b.lineAt || a.gap.ms - b.gap.ms || b.tookStart - a.tookStart;

const SLOW_LAP_MS = 200_000;
/** The leader is sent no gap until it crosses the line, and a car that is out is sent nothing. */
const behindMs = ({gap, line}) => gap.ms ?? (line.Sectors ? gap.laps * SLOW_LAP_MS : Infinity);
const byGap = (a, b) => behindMs(a) - behindMs(b);

/** Until every car that has a gap has crossed the line, laps would put the first to do so on top. */
const raceMeritOf = cars =>
  cars.some(car => car.laps === null && car.gap.ms !== null && !car.position) ? byGap : byProgress;

const byLatestBest = (a, b) => {
  const [first, second] = [a, b].map(latestBest);
  if (!first || !second) return Number(!first) - Number(!second);
  return (
    (second.qSegment ?? '').localeCompare(first.qSegment ?? '') || first.timeMs - second.timeMs
  );
};

/** Moves a car past those that it beats with a reinstated lap, of which timing knows nothing. */
const applyReinstated = (order, from) => {
  const car = order[from];
  const best = car.sheet.read().bests.at(-1);
  if (!best?.isReinstated) return;
  const beats = other =>
    other.sheet.read().bests.at(-1)?.qSegment === best.qSegment &&
    best.timeMs < bestOf(other, best.qSegment);
  for (let index = from; index > 0 && beats(order[index - 1]); index--) {
    order[index] = order[index - 1];
    order[index - 1] = car;
  }
};

/**
 * Timing's order, which knows of ties, penalties and cars reordered under a red flag. It sends a
 * position only when that changes, so without a snapshot some cars have none: they fill the free
 * positions on merit.
 */
export const inTimingOrder = (cars, {isRace}) => {
  const byMerit = isRace ? raceMeritOf(cars) : byLatestBest;
  const placed = [];
  const unplaced = [];
  for (const car of cars) (car.position ? placed : unplaced).push(car);
  unplaced.sort(byMerit);
  const order = [];
  for (const car of placed.sort((a, b) => a.position - b.position || byMerit(a, b))) {
    while (unplaced.length > 0 && order.length + 1 < car.position) order.push(unplaced.shift());
    order.push(car);
  }
  order.push(...unplaced);
  if (!isRace) order.forEach((_, index) => applyReinstated(order, index));
  return order;
};
