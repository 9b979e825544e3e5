/* A moment for each flag, with its cause where the data shows one. */

// From when a car last moved to the flag that it brings out.
const FLAG_FOLLOWS_WITHIN_MS = 150_000;
const FLAG_LEADS_WITHIN_MS = 30_000;
const TOLD_WITHIN_MS = 60_000;
const TOLD_CAUSES = Object.entries({debris: /DEBRIS/, weather: /WEATHER|HEAVY RAIN|VISIBILITY/});
const NEUTRALISING = ['sc', 'vsc', 'vscEnding', 'red'];

const causeOf = ({flag, from}, {halts, messages}) => {
  if (flag === 'vscEnding') return {numbers: [], cause: null};
  const numbers = halts
    .filter(
      ({fromT}) => fromT > from - FLAG_FOLLOWS_WITHIN_MS && fromT < from + FLAG_LEADS_WITHIN_MS,
    )
    .map(halt => halt.numbers[0]);
  if (numbers.length > 0) return {numbers, cause: 'stopped'};
  const told = messages.filter(({t}) => Math.abs(t - from) < TOLD_WITHIN_MS);
  const [cause = null] =
    TOLD_CAUSES.find(([, words]) => told.some(({text}) => words.test(text))) ?? [];
  return {numbers, cause};
};

/**
 * `halts` are the moments of cars stopped on track. A yellow is told only while the session is
 * `{fromT, toT}`, and the green only after a safety car or VSC. A red flag is cleared some time
 * before the session resumes, so the frames tell of that.
 */
export const flagMoments = (periods, {fromT, toT, ...evidence}) =>
  periods.flatMap((period, index) => {
    const {flag, from, to, fromLap, toLap} = period;
    const holdsField = NEUTRALISING.includes(flag);
    if (flag === 'green' || (!holdsField && !(from >= fromT && from <= toT))) return [];
    const shown = {kind: 'flag', t: from, lap: fromLap, flag, ...causeOf(period, evidence)};
    const next = periods[index + 1];
    const isLifted =
      holdsField &&
      flag !== 'red' &&
      to !== null &&
      !(next?.from <= to && NEUTRALISING.includes(next.flag));
    if (!isLifted || to < fromT || to > toT) return shown;
    return [shown, {kind: 'flag', t: to, lap: toLap, flag: 'green', numbers: [], cause: null}];
  });
