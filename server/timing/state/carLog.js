import {countOf, entriesOf} from '../values.js';
import {adopt, beginInPit, blankEntry, fillIn, isOfLaterLap} from './lapEntry.js';
import {positionIn, snapshotTimes, speedsIn, timesIn} from './shownTimes.js';

/** How long after the event a time may still come. */
export const LATE_MS = 10_000;

/**
 * Files one car's timing updates under the laps that they belong to. Lap numbers come from the
 * feed's count alone, so repeated updates land where they did the first time.
 */
export class CarLog {
  #race;
  #entries = [];
  #open = blankEntry(null);
  #countedAt = null;
  #isUnderWay = true;
  #visit = null;
  #changedFrom = Infinity;
  #visitsKnownTo = 0;

  /** The lap that the car is on by the feed's count, or null before any count. */
  currentLap = null;

  /** The feed's `BestLapTimes`, which it sometimes wipes by mistake between qualifying's parts. */
  segmentBests = {};

  constructor({race}) {
    this.#race = race;
  }

  /** What is known of each lap from `from` to the current one, in order. */
  entries(from = 1) {
    return this.#entries.slice(Math.max(1, from), this.currentLap + 1).filter(Boolean);
  }

  /** The times so far of the lap that the car is on. */
  openTimes() {
    return this.#open.times;
  }

  /** The first lap that has changed since this was last asked; Infinity for none. */
  takeChangedFrom() {
    const lap = this.#changedFrom;
    this.#changedFrom = Infinity;
    return lap;
  }

  /**
   * The laps on which tyres can be new: `outLaps`, and `unseenLaps`, before which a stop may have
   * been missed. It `hasGaps` if the start of any lap, or the end of any visit, was not seen.
   */
  lapStarts() {
    const starts = {outLaps: [], unseenLaps: [], hasGaps: false};
    for (let lap = 2; lap <= this.currentLap; lap++) {
      const before = this.#entries[lap - 1];
      starts.hasGaps ||= !before?.countedAt || before.visit?.outAt === null;
      if (before?.visit || this.#entries[lap]?.leftPitAt) starts.outLaps.push(lap);
      else if (!before?.countedAt && lap > this.#visitsKnownTo) starts.unseenLaps.push(lap);
    }
    return starts;
  }

  /** Takes a partial update. `line` is the car's whole state with that update merged in. */
  update(update, {line, time, part}) {
    if (update.InPit === true) this.#enterPit(time);
    if (countOf(update.NumberOfLaps) !== null) this.#count(line, time);
    if (update.InPit === false) this.#leavePit(time);
    const times = (update.Sectors || update.LastLapTime) && timesIn(update);
    for (const field in times) {
      if (times[field] !== null) this.#setTime(field, times[field], time);
    }
    if (update.Speeds) this.#setSpeeds(speedsIn(update), time);
    if (update.BestLapTimes) this.#keepBests(update, line, update.LastLapTime?.Value === '');
    this.#open.part ??= part;
  }

  /** Takes a snapshot, which holds the latest times but not when they were set. */
  restore({line, part}) {
    this.#keepBests(line, line);
    this.#touch(1);
    if (countOf(line.NumberOfLaps) === null) return;
    if (this.#lapOf(line) !== this.#open.lap) {
      this.#moveTo(this.#lapOf(line), null);
      this.#previous().part ??= part;
    }
    const visits = this.entries().filter(({visit}) => visit?.inAt).length;
    if (this.#race && countOf(line.NumberOfPitStops) <= visits)
      this.#visitsKnownTo = this.currentLap;
    if (line.InPit !== true) this.#visit = null;
    else if (!this.#race) this.#open.visit ??= {inAt: null, outAt: null};

    const {current, previous} = snapshotTimes(line, {race: this.#race});
    // A first sector stays on show until the next one is set.
    const isStale = current.s1Ms && current.s1Ms === this.#previous().times.s1Ms;
    if (!isStale) fillIn(this.#open.times, current);
    fillIn(this.#previous().times, previous);
  }

  /** A race has started, so any time in the pits until now was no part of its first lap. */
  startRace() {
    if (this.currentLap === null && this.#open.visit) beginInPit(this.#open);
  }

  #touch(lap) {
    this.#changedFrom = Math.min(this.#changedFrom, lap ?? Infinity);
  }

  #setSpeeds(speeds, time) {
    for (const trap in speeds) {
      if (speeds[trap] === null) continue;
      const entry = trap === 'fl' && this.#hasJustCounted(time) ? this.#previous() : this.#open;
      entry.speeds = {...entry.speeds, [trap]: speeds[trap]};
      this.#touch(entry.lap);
    }
  }

  #keepBests(update, line, isWipe = false) {
    for (const [index] of entriesOf(update.BestLapTimes)) {
      if (isWipe && this.segmentBests[index]) continue;
      this.segmentBests[index] = {...line.BestLapTimes?.[index]};
    }
  }

  /** The feed counts laps completed in a race, and laps begun in any other session. */
  #lapOf(line) {
    return countOf(line.NumberOfLaps) + (this.#race ? 1 : 0);
  }

  #entry(lap) {
    return lap < 1 ? blankEntry(lap) : (this.#entries[lap] ??= blankEntry(lap));
  }

  #previous() {
    return this.#entry(this.currentLap - 1);
  }

  #moveTo(lap, time) {
    this.#touch(Math.min(this.currentLap, lap) - 1);
    this.currentLap = lap;
    this.#open = this.#entry(lap);
    this.#countedAt = time;
    this.#isUnderWay = time === null;
  }

  #count(line, time) {
    const unnumbered = this.#open.lap === null ? this.#open : null;
    this.#moveTo(this.#lapOf(line), time);
    const ended = this.#previous();
    if (unnumbered) adopt(ended, unnumbered);
    fillIn(ended, {countedAt: time, position: positionIn(line)});
  }

  #hasJustCounted(time) {
    return !this.#isUnderWay && time - this.#countedAt < LATE_MS;
  }

  #setTime(field, ms, time) {
    const entry = this.#isLate(field, time) ? this.#previous() : this.#openFor(field, ms, time);
    if (entry.times[field] === ms) return;
    entry.times[field] = ms;
    entry.arrivals[field] = time;
    this.#touch(entry.lap);
  }

  #isLate(field, time) {
    return field !== 's1Ms' && this.#hasJustCounted(time);
  }

  #openFor(field, ms, time) {
    this.#isUnderWay = true;
    const {visit, countedAt} = this.#open;
    if (isOfLaterLap(this.#open, {field, ms, time, lapBeganAt: this.#countedAt})) {
      // A count was lost, so this lap has no number until the next one.
      this.#open = blankEntry(null);
      this.#countedAt = null;
    } else if (visit?.outAt && countedAt === null && (field === 's1Ms' || field === 's2Ms')) {
      beginInPit(this.#open);
      this.#touch(this.currentLap - 1);
    }
    return this.#open;
  }

  #enterPit(time) {
    const entry = this.#hasJustCounted(time) ? this.#previous() : this.#open;
    const isRepeat = entry.visit && (entry.countedAt !== null || entry.visit.outAt === null);
    if (!isRepeat) entry.visit = {inAt: time, outAt: null};
    this.#visit = entry.visit;
    this.#touch(this.currentLap - 1);
  }

  #leavePit(time) {
    if (this.#visit) this.#visit.outAt ??= time;
    if (!this.#open.visit) this.#open.leftPitAt ??= time;
    this.#touch(this.currentLap - 1);
  }
}
