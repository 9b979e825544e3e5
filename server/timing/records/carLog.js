import {SECTOR_FIELDS} from '../../../core/laps.js';
import {countOf, durationOf} from './values.js';

/** How long after a car's lap count rises the last values of the finished lap may still come. */
export const LATE_MS = 10_000;

const blankEntry = lap => ({
  lap,
  times: {s1Ms: null, s2Ms: null, s3Ms: null, timeMs: null},
  arrivals: {},
  part: null,
  position: null,
  countedAt: null,
  leftPitAt: null,
  visit: null,
});

const sectorOf = (line, index) => durationOf(line.Sectors?.[index]?.Value);

/**
 * Files one car's timing updates under the laps that they belong to. Lap numbers come from the
 * feed's count alone, so repeated updates land where they did the first time.
 */
export class CarLog {
  #entries = new Map();
  #open = blankEntry(null);
  #countedAt = -Infinity;
  #isUnderWay = true;
  #visit = null;
  #lapsAhead;

  /** The lap that the car is on by the feed's count, or null before any count. */
  currentLap = null;

  /** The feed counts laps completed in a race, and laps begun in any other session. */
  constructor({race}) {
    this.#lapsAhead = race ? 1 : 0;
  }

  /** What is known of each lap up to the current one, in order. */
  entries() {
    return [...this.#entries.values()]
      .filter(({lap}) => lap >= 1 && lap <= this.currentLap)
      .sort((a, b) => a.lap - b.lap);
  }

  /** Takes a partial update. `line` is the car's whole state with that update merged in. */
  update(update, {line, time, part}) {
    if (update.InPit === true) this.#enterPit(time);
    if (countOf(update.NumberOfLaps) !== null) this.#count(line, time);
    if (update.InPit === false) this.#leavePit(time);
    if (update.Sectors) {
      SECTOR_FIELDS.forEach((field, index) => this.#setTime(field, sectorOf(update, index), time));
    }
    this.#setTime('timeMs', durationOf(update.LastLapTime?.Value), time);
    this.#open.part ??= part;
  }

  /** Takes a snapshot, which holds the latest times but not when they were set. */
  restore({line, part}) {
    if (countOf(line.NumberOfLaps) === null) return;
    this.#moveTo(this.#lapOf(line));
    this.#open.part ??= part;
    if (line.InPit !== true) this.#visit = null;

    const sectors = SECTOR_FIELDS.map((_, index) => sectorOf(line, index));
    const showsEndedLap = sectors[2] !== null;
    const isParked = line.InPit === true && this.#lapsAhead === 0;
    if (isParked) this.#open.visit ??= {inAt: null, outAt: null};

    const timeMs = durationOf(line.LastLapTime?.Value);
    const ended = isParked && showsEndedLap ? this.#open : this.#previous();
    const isFiled = timeMs === this.#entries.get(ended.lap - 1)?.times.timeMs;
    if (timeMs === null || isFiled) return;
    ended.times.timeMs = timeMs;
    ended.part ??= part;
    if (showsEndedLap) ended.position ??= countOf(line.Position);
    const {times} = showsEndedLap ? ended : this.#open;
    SECTOR_FIELDS.forEach((field, index) => (times[field] ??= sectors[index]));
  }

  #lapOf(line) {
    return countOf(line.NumberOfLaps) + this.#lapsAhead;
  }

  #entry(lap) {
    if (!this.#entries.has(lap)) this.#entries.set(lap, blankEntry(lap));
    return this.#entries.get(lap);
  }

  #previous() {
    return this.#entry(this.currentLap - 1);
  }

  #moveTo(lap) {
    this.currentLap = lap;
    this.#open = this.#entry(lap);
  }

  #count(line, time) {
    const lap = this.#lapOf(line);
    if (this.#open.lap === null && !this.#entries.has(lap - 1)) {
      this.#entries.set(lap - 1, {...this.#open, lap: lap - 1});
    }
    this.#moveTo(lap);
    this.#previous().countedAt ??= time;
    this.#previous().position ??= countOf(line.Position);
    this.#countedAt = time;
    this.#isUnderWay = false;
  }

  #hasJustCounted(time) {
    return !this.#isUnderWay && time - this.#countedAt < LATE_MS;
  }

  #setTime(field, ms, time) {
    if (ms === null) return;
    const endsLap = field === 's3Ms' || field === 'timeMs';
    const entry = endsLap ? this.#endingEntry(time) : this.#runningEntry(field, ms, time);
    if (entry.times[field] === ms) return;
    entry.times[field] = ms;
    entry.arrivals[field] = time;
  }

  #endingEntry(time) {
    return this.#hasJustCounted(time) ? this.#previous() : this.#open;
  }

  /** The lap that a first or second sector belongs to. */
  #runningEntry(field, ms, time) {
    const isLate = this.#hasJustCounted(time) && this.#open.leftPitAt === null;
    if (isLate && this.#previous().times[field] === null) return this.#previous();
    this.#isUnderWay = true;

    const {times, visit, countedAt} = this.#open;
    if (times.s2Ms !== null && times[field] !== null && times[field] !== ms) {
      // The car is round again and its count was lost. The next count numbers this lap.
      this.#open = blankEntry(null);
    } else if (visit?.outAt && countedAt === null) {
      // The lap went on after the pit lane, so it began there: on the way to the grid, say.
      Object.assign(this.#open, {visit: null, leftPitAt: visit.outAt});
    }
    return this.#open;
  }

  #enterPit(time) {
    const entry = this.#endingEntry(time);
    const isRepeat = entry.visit && (entry.countedAt !== null || entry.visit.outAt === null);
    if (!isRepeat) entry.visit = {inAt: time, outAt: null};
    this.#visit = entry.visit;
  }

  #leavePit(time) {
    if (this.#visit) this.#visit.outAt ??= time;
    if (!this.#open.visit) this.#open.leftPitAt ??= time;
  }
}
