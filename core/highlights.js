/* The stretches of a session that show its moments. A clip is `{fromT, toT}`. */

const LEAD_IN_MS = 5000;
const LEAD_OUT_MS = 5000;
// Some moments take minutes to be wholly known. What there is to see is at their beginning.
const LONGEST_ACTION_MS = 30_000;

export const clipOf = ({t, fromT}) => {
  const beganT = fromT ?? t;
  return {fromT: beganT - LEAD_IN_MS, toT: Math.min(t, beganT + LONGEST_ACTION_MS) + LEAD_OUT_MS};
};
