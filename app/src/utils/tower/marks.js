import {colours, palettes} from '../../theme';

const {good, bad, muted} = palettes.dark;
const {purple} = colours.sectors;

/** The colour of the place that a fast lap is heading for. */
export const headingColour = ({headingFor, position, headingOut}) => {
  if (headingFor === 1) return purple;
  if (headingOut) return bad;
  return headingFor < position ? good : muted;
};

/** The one mark beside a car's code, `{text, colour, filled}`, or null. */
export const markOf = (row, t) => {
  if (row.headingFor) return {text: `→${row.headingFor}`, colour: headingColour(row), bare: true};
  if (row.race && row.fastest) return {text: t('tower.fastestMark'), colour: purple, bare: true};
  return null;
};
