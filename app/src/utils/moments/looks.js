import {colours} from '../../theme';

const LOOKS = {
  start: {icon: 'flag', colour: 'good'},
  partStart: {icon: 'flag', colour: 'good'},
  partEnd: {icon: 'flag', colour: 'text'},
  finish: {icon: 'trophy', colour: 'text'},
  firstLap: {icon: 'circuit', colour: 'text'},
  pass: {icon: 'swap', colour: 'link'},
  stopOutcome: {icon: 'swap', colour: 'link'},
  leadChange: {icon: 'star', colour: 'link'},
  stopped: {icon: 'close', colour: 'bad'},
  retired: {icon: 'close', colour: 'bad'},
  notStarted: {icon: 'close', colour: 'bad'},
  fastestLap: {icon: 'bolt', colour: colours.sectors.purple},
  rain: {icon: 'rain', colour: colours.tyres.wet},
  penalty: {icon: 'stopwatch', colour: 'warning'},
  investigation: {icon: 'info', colour: 'warning'},
  cleared: {icon: 'check', colour: 'muted'},
  served: {icon: 'check', colour: 'muted'},
  lapDeleted: {icon: 'minus', colour: 'warning'},
  lapReinstated: {icon: 'check', colour: 'muted'},
};

/** The `{icon, colour}` that stands before a moment. */
export const lookOf = ({kind, flag, compound}) => {
  if (kind === 'flag') return {icon: 'flag', colour: colours.flags[flag] ?? colours.flags.sc};
  if (kind === 'pitStop') return {icon: 'tyre', colour: colours.tyres[compound] ?? 'muted'};
  return LOOKS[kind] ?? {icon: 'message', colour: 'muted'};
};
