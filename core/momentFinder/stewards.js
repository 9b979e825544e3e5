/* The moments in race control's messages. */
import {readControlText} from './controlText.js';

const REPEAT_WITHIN_MS = 5 * 60_000;
const CORRECTION = /\b(CORRECTION|UPDATE)\b/i;

const isAbout = (moment, {kind, numbers}) =>
  moment.kind === kind && moment.numbers.join() === numbers.join();

/** A correction takes the place of the ruling that it corrects. A penalty is one car's. */
const rulingsIn = messages => {
  const moments = [];
  for (const message of messages) {
    const facts = readControlText(message);
    if (!facts) continue;
    const {t, lap, text} = message;
    const isPenalty = facts.kind === 'penalty' || facts.kind === 'served';
    for (const numbers of isPenalty ? facts.numbers.map(number => [number]) : [facts.numbers]) {
      const moment = {t, lap, ...facts, numbers};
      const corrected =
        facts.kind !== 'message' && CORRECTION.test(text)
          ? moments.findLastIndex(
              old =>
                isAbout(old, moment) && old.stage === moment.stage && t - old.t < REPEAT_WITHIN_MS,
            )
          : -1;
      if (corrected >= 0) moments.splice(corrected, 1);
      moments.push(moment);
    }
  }
  return moments;
};

/** A time penalty is served at the car's next stop, and the other two at one with no tyre change. */
const servingStop = (given, stops) =>
  stops.find(
    stop =>
      stop.numbers[0] === given.numbers[0] &&
      stop.fromT > given.t &&
      (given.penalty === 'time') === stop.changedTyres,
  );

/**
 * Race control says that a penalty was served minutes after the stop, and did not say so at all
 * before 2025. So each is served at its stop or at that message, whichever comes first.
 */
export const controlMoments = (messages, stops) => {
  const rulings = rulingsIn(messages);
  const announced = rulings.filter(({kind}) => kind === 'served');
  const served = rulings
    .filter(({kind, penalty}) => kind === 'penalty' && penalty !== 'other')
    .flatMap(given => {
      const index = announced.findIndex(
        said =>
          said.numbers[0] === given.numbers[0] &&
          said.penalty === given.penalty &&
          said.t > given.t,
      );
      const said = index >= 0 ? announced.splice(index, 1)[0] : undefined;
      const stop = servingStop(given, stops);
      const first = stop && !(said?.t < stop.t) ? stop : said;
      return first ? {...given, kind: 'served', t: first.t, lap: first.lap} : [];
    });
  return [...rulings.filter(({kind}) => kind !== 'served'), ...served, ...announced];
};
