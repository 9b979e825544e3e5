/* What one of race control's messages says, as the facts of a moment. */

// The first that fits is taken, so the narrow come before the broad.
const REASON_PATTERNS = Object.entries({
  unservedPenalty: /FAILING TO SERVE/,
  pitSpeeding: /SPEEDING/,
  unsafeRelease: /UNSAFE RELEASE/,
  collision: /COLLISION/,
  forcingOff: /FORCING/,
  trackLimits: /TRACK LIMITS|MULTIPLE TIMES|JUSTIFIABLE REASON/,
  leavingTrack: /LEAVING THE TRACK/,
  unsafeRejoin: /REJOIN/,
  impeding: /IMPEDING/,
  drivingSlowly: /SLOWLY|DELTA TIME/,
  dangerousDriving: /DANGEROUS|ERRATIC|UNDER BRAKING|CHANGE OF DIRECTION|WEAVING/,
  safetyCar: /SAFETY CAR|VSC/,
  flags: /FLAG|YELLOW/,
  instructions: /INSTRUCTIONS/,
  start: /START|GRID/,
  pitLane: /PIT (LANE|ENTRY|EXIT)/,
  technical: /UNSAFE CONDITION|TECHNICAL|TYRE|WEIGH/,
});

const STAGE_PATTERNS = Object.entries({
  afterSession: /INVESTIGATED AFTER/,
  investigating: /UNDER INVESTIGATION/,
  noted: /\bNOTED\b/,
});

const PENALTY_PATTERNS = Object.entries({
  stopGo: /STOP\W*(AND\W*)?GO\b/,
  driveThrough: /DRIVE\W?THROUGH/,
  time: /\d+ ?(SECONDS?|SEC|S) (TIME )?PENALTY/,
  other: /PENALTY|REPRIMAND|DISQUALIF/,
});

const NOTICE_PATTERNS = Object.entries({
  drsOn: /^DRS ENABLED$/,
  drsOff: /^DRS DISABLED$/,
  overtakeOn: /^OVERTAKE ENABLED$/,
  overtakeOff: /^OVERTAKE DISABLED$/,
  lowGrip: /^LOW GRIP CONDITIONS$/,
  normalGrip: /^NORMAL GRIP CONDITIONS$/,
  slippery: /^TRACK SURFACE SLIPPERY/,
  rainRisk: /^RISK OF RAIN .* IS \d+ ?%$/,
  marshals: /^MARSHALS ON TRACK/,
  recovery: /^RECOVERY VEHICLE ON TRACK/,
  pitEntryClosed: /^PIT (LANE )?ENTRY CLOSED$/,
  pitEntryOpen: /^PIT (LANE )?ENTRY OPEN$/,
  pitExitClosed: /^PIT EXIT CLOSED$/,
  warning: /^BLACK AND WHITE FLAG FOR CAR/,
});

const CAR_LIST = /\bCARS? ((?:\d+(?: \(\w+\))?(?:,? AND |, | & )?)+)/;
const WITHDRAWN = /WITHDRAWN|RESCINDED|CANCELLED|NO PENALTY/;
// The frames and the flag periods tell of these, or they are no news.
const ROUTINE_FLAGS = ['BLUE', 'CLEAR', 'GREEN', 'YELLOW', 'DOUBLE YELLOW', 'RED', 'CHEQUERED'];
const ROUTINE_TEXT = /^((VIRTUAL )?SAFETY CAR|VSC) (DEPLOYED|ENDING)$/;

const firstThatFits = (patterns, text) =>
  patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;

const numbersIn = text =>
  CAR_LIST.exec(text)?.[1]
    .match(/\b\d+\b/g)
    .map(Number) ?? [];

const lapTimeIn = text => {
  const [, minutes, seconds, ms] = /\b(\d+):(\d\d)\.(\d{3})/.exec(text) ?? [];
  return ms ? (minutes * 60 + Number(seconds)) * 1000 + Number(ms) : null;
};

const penaltyIn = (verdict, text) => {
  const penalty = WITHDRAWN.test(verdict) ? null : firstThatFits(PENALTY_PATTERNS, verdict);
  if (!penalty) return null;
  const seconds = /(\d+) ?(SECONDS?|SEC|S)\b/.exec(verdict)?.[1];
  return {
    kind: /\bSERVED\b/.test(verdict) ? 'served' : 'penalty',
    penalty,
    ...(seconds && penalty !== 'other' && {penaltyMs: seconds * 1000}),
    ...(penalty === 'other' && {text}),
  };
};

const rulingIn = (verdict, text) => {
  if (/NO FURTHER (ACTION|INVESTIGATION)|NO INVESTIGATION/.test(verdict)) return {kind: 'cleared'};
  const stage = firstThatFits(STAGE_PATTERNS, verdict);
  if (stage) return {kind: 'investigation', stage};
  if (/REINSTATED/.test(verdict)) return {kind: 'lapReinstated', timeMs: lapTimeIn(verdict)};
  if (/DELETED/.test(verdict)) return {kind: 'lapDeleted', timeMs: lapTimeIn(verdict)};
  return penaltyIn(verdict, text);
};

/**
 * Null for a routine message, and of kind `message` for one that is not understood. A ruling reads
 * "… CAR 44 (HAM) … - REASON", and only what comes before the reason says what was decided: the
 * reason may itself be "FAILING TO SERVE TIME PENALTY".
 */
export const readControlText = ({text, flag}) => {
  const words = text.toUpperCase().replace(/\s+/g, ' ').trim();
  if (ROUTINE_FLAGS.includes(flag) || ROUTINE_TEXT.test(words)) return null;
  if (words === 'SAFETY CAR IN THIS LAP') return {kind: 'flag', flag: 'scEnding', numbers: []};

  const numbers = numbersIn(words);
  const topic = firstThatFits(NOTICE_PATTERNS, words);
  if (topic) {
    const percent = /(\d+) ?%/.exec(words)?.[1];
    return {kind: 'notice', numbers, topic, ...(percent && {percent: Number(percent)})};
  }
  const [, verdict, grounds = ''] = /^(.*?\bCARS? \d.*?)(?: [-–] ?(.*))?$/.exec(words) ?? [];
  const ruling = verdict && rulingIn(verdict, text);
  if (!ruling) return {kind: 'message', numbers, text};
  return {...ruling, numbers, reason: firstThatFits(REASON_PATTERNS, grounds)};
};
