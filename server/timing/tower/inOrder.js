import {sum} from '../maths.js';

const NOSE_TO_TAIL_MS = 200;

/** The most rows that can be picked, in order, with gaps to the leader that never fall. */
const longestRising = rows => {
  const chains = [];
  for (const row of rows) {
    const length =
      chains.findLastIndex(chain => chain.at(-1).gapToLeaderMs <= row.gapToLeaderMs) + 1;
    if (row.gapToLeaderMs >= 0) chains[length] = [...(chains[length - 1] ?? []), row];
  }
  return chains.at(-1);
};

/**
 * Puts rows between the gaps of their neighbours, in proportion to their intervals. One whose gap was
 * too large goes just ahead of the next, so that it does not leap forward as it falls back.
 */
const spread = (rows, fromMs, next) => {
  const intervals = [...rows, next].map(row => Math.max(1, row?.gapToAheadMs ?? 0));
  const scale = next ? Math.min(1, (next.gapToLeaderMs - fromMs) / sum(intervals)) : 1;
  rows.forEach((row, index) => {
    const spreadMs = fromMs + Math.round(sum(intervals.slice(0, index + 1)) * scale);
    const mostMs = next ? next.gapToLeaderMs - (rows.length - index) * NOSE_TO_TAIL_MS : 0;
    const aheadMs = rows[index - 1]?.gapToLeaderMs ?? fromMs;
    row.gapToLeaderMs = Math.max(spreadMs, aheadMs, Math.min(row.gapToLeaderMs, mostMs));
  });
};

/** Gaps taken at different crossings run against the order for a moment, as around a stop. */
export const keepInOrder = rows => {
  if (!rows.some((row, index) => row.gapToLeaderMs < rows[index - 1]?.gapToLeaderMs)) return;
  // A car in the pit lane is losing time that no crossing shows yet, so its gap is the stale one.
  rows.forEach((row, index) => {
    const aheadMs = rows[index - 1]?.gapToLeaderMs;
    if (row.path !== 'track' && row.gapToLeaderMs < aheadMs) {
      row.gapToLeaderMs = aheadMs + NOSE_TO_TAIL_MS;
    }
  });
  let from = 0;
  for (const next of [...longestRising(rows).slice(1), null]) {
    const to = next ? rows.indexOf(next) : rows.length;
    if (to > from + 1) spread(rows.slice(from + 1, to), rows[from].gapToLeaderMs, next);
    from = to;
  }
};
