/* Moments in the fan's language. `t` is i18next's. */
import {FLAG_CAUSES, NOTICE_TOPICS, REASONS} from '../../../../core/schemas/moments';
import {isRace} from '../../../../core/sessions';
import {formatDuration} from '../../../../core/times';
import {SECOND_MS} from '../../constants/time';
import {spoken} from '../phrases';

const TACTICS = {earlier: 'moments.undercut', later: 'moments.overcut'};
const STAGES = {noted: 'stewards.noted', afterSession: 'stewards.afterSession'};

/** The time at a standstill or, where the feed has none, the time in the pit lane. */
export const stopTimeText = ({stationaryMs, pitLaneMs}, t) => {
  if (stationaryMs) return t('followed.stationary', {seconds: formatDuration(stationaryMs, 1)});
  return pitLaneMs ? t('followed.inLane', {seconds: (pitLaneMs / SECOND_MS).toFixed(1)}) : null;
};

export const penaltyText = ({penalty, penaltyMs}, t) => {
  if (penalty === 'time' && penaltyMs) return t('stewards.time', {seconds: penaltyMs / SECOND_MS});
  return t(['driveThrough', 'stopGo'].includes(penalty) ? `stewards.${penalty}` : 'stewards.other');
};

export const stageText = (stage, t) => t(STAGES[stage] ?? 'stewards.investigated');

const causeText = (cause, t) =>
  (REASONS.includes(cause) || FLAG_CAUSES.includes(cause)) && t(`cause.${cause}`);
const lapText = ({timeMs}) => timeMs && formatDuration(timeMs);

const tyresText = ({oldCompound, compound}, t) => {
  const [before, after] = [oldCompound, compound].map(name => name && t(`pits.${name}`));
  return before && after && before !== after ? `${before} → ${after}` : after;
};

/** For each kind, `[title, ...details]`. `about(what)` puts the cars' names before a phrase. */
const WORDINGS = {
  start: (moment, {t, type}) => [t(isRace(type) ? 'moments.lightsOut' : 'moments.start')],
  firstLap: ({gained, lap}, {t, name, other}) => [
    t('moments.firstLap', {name, lap}),
    other &&
      gained &&
      t('moments.about', {names: other, what: t('result.gained', {count: gained})}),
  ],
  pass: ({position}, {t, name, other}) => [t('moments.pass', {name, other, position})],
  leadChange: ({cause}, {t, name, other}) => [
    t('moments.lead', {name}),
    other && cause === 'pass' && t('moments.passed', {name: other}),
    other && cause === 'pit' && t('moments.pitStop', {name: other}),
  ],
  pitStop: (moment, {t, name}) => [
    t('moments.pitStop', {name}),
    tyresText(moment, t),
    moment.position && t('moments.rejoins', {position: moment.position}),
    stopTimeText(moment, t),
  ],
  notStarted: (moment, {t, about}) => [about(t('result.DNS'))],
  stopped: ({position, cause}, {t, name}) => [
    t('moments.stopped', {name}),
    cause === 'garage' && t('tower.garage'),
    position && t('moments.was', {position}),
  ],
  retired: ({position}, {t, name}) => [
    t('moments.retired', {name}),
    position && t('moments.was', {position}),
  ],
  stopOutcome: ({swapped, cause, gainedMs}, {t, name, other}) => [
    t(swapped ? 'moments.jumped' : 'moments.gainedOn', {name, other}),
    gainedMs && t('moments.gainedTime', {seconds: formatDuration(gainedMs, 1)}),
    TACTICS[cause] && t(TACTICS[cause]),
  ],
  fastestLap: (moment, {t, about}) => [about(t('tower.fastestLap')), lapText(moment)],
  flag: ({flag, cause}, {t, names}) => [
    t(`liveStatus.${flag}`, {defaultValue: flag}),
    causeText(cause, t),
    spoken(...names),
  ],
  rain: ({raining}, {t}) => [t(raining ? 'moments.raining' : 'moments.dry')],
  partStart: ({part}, {t, type}) => [t('moments.partStart', {part: `${type}${part}`})],
  partEnd: ({part, numbers}, {t, type, codeOf}) => [
    t('moments.partEnd', {part: `${type}${part}`}),
    numbers.length > 0 && t('moments.knockedOut', {names: spoken(...numbers.map(codeOf))}),
  ],
  finish: (moment, {t, type, name, names}) => [
    name ? t(isRace(type) ? 'moments.first' : 'moments.fastest', {name}) : t('liveStatus.finished'),
    ...names.slice(1).map((each, index) => `${t('home.position', {position: index + 2})} ${each}`),
  ],
  investigation: ({stage, reason}, {t, about}) => [
    about(stageText(stage, t)),
    causeText(reason, t),
  ],
  cleared: ({reason}, {t, about}) => [about(t('stewards.cleared')), causeText(reason, t)],
  penalty: (moment, {t, about}) => [
    about(penaltyText(moment, t)),
    causeText(moment.reason, t),
    moment.text,
  ],
  served: (moment, {t, about}) => [about(t('stewards.served')), penaltyText(moment, t)],
  lapDeleted: (moment, {t, about}) => [
    about(t('stewards.lapDeleted')),
    lapText(moment),
    causeText(moment.reason, t),
  ],
  lapReinstated: (moment, {t, about}) => [about(t('stewards.lapReinstated')), lapText(moment)],
  notice: ({topic, percent, reason}, {t, about}) => [
    about(t(`notice.${topic}`, {percent})),
    causeText(reason, t),
  ],
  message: ({text}) => [text],
};

/** Whether this version of the app has words for a moment. A later backend may have more kinds. */
export const isWorded = ({kind, topic}) =>
  kind in WORDINGS && (kind !== 'notice' || NOTICE_TOPICS.includes(topic));

/** A moment's `{title, details}`, in a session of that `type`. `nameOf` and `codeOf` take a car's number. */
export const momentText = (moment, {t, type, nameOf, codeOf}) => {
  const names = moment.numbers.map(nameOf);
  const about = what => (names.length ? t('moments.about', {names: spoken(...names), what}) : what);
  const [name, other] = names;
  const [title, ...details] = WORDINGS[moment.kind](moment, {
    t,
    type,
    names,
    name,
    other,
    about,
    codeOf,
  });
  return {title, details: details.filter(Boolean)};
};
