import {isRace} from '../../../core/sessions';
import {colours} from '../theme';

/** What the status pill says: `{name, colour}`, the flag while cars run and otherwise the phase. */
export const statusOf = ({phase, flag, remainingMs, lap, ledOut}) => {
  if (ledOut && flag !== 'red') return {name: 'sc', colour: colours.flags.sc};
  // Outside races, laps that were begun in time are finished under the chequered flag.
  const isTimeUp = phase === 'running' && flag === 'green' && lap === null && remainingMs === 0;
  if (isTimeUp) return {name: 'finished', colour: colours.white};
  if (phase === 'running' || (phase === 'suspended' && flag === 'red')) {
    return {name: flag, colour: colours.flags[flag]};
  }
  return {name: phase, colour: phase === 'suspended' ? colours.flags.red : colours.white};
};

/** The colour that tints the track and the tower, or null when there is nothing to warn of. */
export const warningOf = frame => {
  const {colour} = statusOf(frame);
  return colour === colours.white || colour === colours.flags.green ? null : colour;
};

/** "Q2" or "SQ2"; null outside qualifying. */
export const partName = (timeline, frame) => frame.part && `${timeline.type}${frame.part}`;

/** Whether the tower shows the order at the flag, which the stewards can still change. */
export const isProvisional = (timeline, {phase}) =>
  isRace(timeline.type) && (phase === 'finished' || phase === 'final');
