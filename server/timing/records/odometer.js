import {interpolate} from '../../../core/telemetry.js';

const UNITS_PER_METRE = 10;

const hasFix = entry =>
  Number.isFinite(entry?.X) && Number.isFinite(entry.Y) && (entry.X !== 0 || entry.Y !== 0);

/** Drops the items before an instant, but for the last of them, which is needed to reach it. */
export const dropBefore = (items, time) =>
  items.splice(
    0,
    items.findLastIndex(({at}) => at <= time),
  );

/** How far one car has gone by its positions. */
export const createOdometer = () => {
  const marks = [];
  let lastFix = null;

  const add = (entry, at) => {
    const last = marks.at(-1);
    if (!hasFix(entry) || at <= last?.at) return;
    const stepM = last ? Math.hypot(entry.X - lastFix.X, entry.Y - lastFix.Y) / UNITS_PER_METRE : 0;
    const distanceM = (last?.distanceM ?? 0) + stepM;
    if (marks.at(-2)?.distanceM === distanceM) marks.pop();
    marks.push({at, distanceM});
    lastFix = entry;
  };

  const readAt = time => interpolate(marks, 'at', time, 'distanceM');

  return {
    add,
    /** Null unless positions cover both instants. */
    metresBetween: (from, to) =>
      marks[0]?.at <= from && marks.at(-1).at >= to ? readAt(to) - readAt(from) : null,
    dropBefore: time => dropBefore(marks, time),
  };
};
