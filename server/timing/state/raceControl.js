import {countOf, durationOf, itemsOf, parseUtc, textOf} from '../values.js';

const PROMPT_MS = 5000;
const RULING = /^CAR (\d+) .*\b(DELETED|REINSTATED)\b/;
const CANCELLATION =
  /^(THE |THIS )?(SESSION|RACE|SPRINT|(SPRINT )?QUALIFYING|(FREE )?PRACTICE( \d)?|FP\d)( SESSION)? ((IS |HAS BEEN )?CANCELLED|WILL NOT TAKE PLACE)/;

/** What a message such as "CAR 5 (BOR) TIME 1:18.964 DELETED - … LAP 3" decides, or null. */
const rulingOf = text => {
  const [, number, verdict] = RULING.exec(text) ?? [];
  if (!verdict) return null;
  return {
    number: Number(number),
    deleted: verdict === 'DELETED',
    timeMs: durationOf(/\b\d+:\d\d\.\d{3}/.exec(text)?.[0]),
    lap: countOf(/\bLAP (\d+)(?![\d:])/.exec(text)?.[1]),
  };
};

/** A message's own date is cut to the second, which would show it before the flag it announces. */
const instantOf = (item, arrival) => {
  const dated = parseUtc(item.Utc);
  return arrival - dated > PROMPT_MS ? dated : Math.round(arrival);
};

/** Race control's messages, each kept once, and what they decide. */
export const createRaceControl = () => {
  const messages = new Map();
  const rulings = [];
  let calledOff = false;
  let decisions = 0;
  let inOrder = null;

  const add = (item, time) => {
    const text = textOf(item?.Message);
    const key = `${textOf(item?.Utc)} ${text}`;
    if (!text || messages.has(key)) return;
    messages.set(key, {
      t: instantOf(item, time),
      lap: countOf(item.Lap),
      category: textOf(item.Category) ?? 'Other',
      flag: textOf(item.Flag),
      text,
    });
    inOrder = null;
    const ruling = rulingOf(text);
    if (ruling) rulings.push(ruling);
    if (ruling || /SAFETY CAR|PIT ?LANE|STRAIGHT/.test(text)) decisions++;
    calledOff ||= CANCELLATION.test(text);
  };

  return {
    push: ({topic, data, time}) => {
      if (topic === 'RaceControlMessages') itemsOf(data.Messages).forEach(item => add(item, time));
    },
    /** `{t, lap, category, flag, text}`; a new list whenever one is added. */
    messages: () => (inOrder ??= [...messages.values()].sort((a, b) => a.t - b.t)),
    rulingsFor: number => rulings.filter(ruling => ruling.number === number),
    /** Rises with each message that rules on a lap or on the safety car's route. */
    decisions: () => decisions,
    isCalledOff: () => calledOff,
  };
};
