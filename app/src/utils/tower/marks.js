import {SECOND_MS} from '../../constants/time';
import {colours, palettes} from '../../theme';

const {good, bad, link, muted, warning} = palettes.dark;
const {purple} = colours.sectors;
const PENALTY_MARKS = {driveThrough: 'DT', stopGo: 'SG'};

/** The colour of the place that a fast lap is heading for. */
export const headingColour = ({headingFor, position, headingOut}) => {
  if (headingFor === 1) return purple;
  if (headingOut) return bad;
  return headingFor < position ? good : muted;
};

/** The one mark beside a car's code, `{text, colour, filled, dashed, bare}`, or null. */
export const markOf = (row, t) => {
  if (row.penalty) {
    const text = PENALTY_MARKS[row.penalty] ?? `+${row.penaltyMs / SECOND_MS}s`;
    return {text, colour: warning, filled: true};
  }
  if (row.headingFor) return {text: `→${row.headingFor}`, colour: headingColour(row), bare: true};
  // Most incidents that are only noted come to nothing, and in qualifying half the field can be
  // called in afterwards for a slow out-lap.
  if (row.stage === 'investigating' || (row.race && row.stage === 'afterSession'))
    return {text: '!', colour: warning};
  if (row.closing) return {text: '↑', colour: link, dashed: true};
  if (row.race && row.fastest) return {text: t('tower.fastestMark'), colour: purple, bare: true};
  return null;
};
