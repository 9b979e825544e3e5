// Our own choice: near each livery, but far enough apart to tell as small dots on a dark page.
const TEAM_COLOURS = new Map([
  ['alfa-romeo', '#B8475F'],
  ['alphatauri', '#6E93AD'],
  ['alpine', '#FF87BC'],
  ['aston-martin', '#229971'],
  ['audi', '#C98F7A'],
  ['cadillac', '#E6C84F'],
  ['ferrari', '#F2293A'],
  ['force-india', '#F596C8'],
  ['haas', '#9CA3AB'],
  ['kick-sauber', '#52E252'],
  ['mclaren', '#FF8000'],
  ['mercedes', '#27F4D2'],
  ['racing-bulls', '#D5DCFF'],
  ['racing-point', '#F596C8'],
  ['rb', '#D5DCFF'],
  ['red-bull', '#5470FF'],
  ['renault', '#FFE433'],
  ['sauber', '#B8475F'],
  ['toro-rosso', '#6E93AD'],
  ['williams', '#3DB8FF'],
]);

const SPARE_COLOURS = ['#B388FF', '#C6E24A', '#E066E0', '#FFB86B', '#8FD6A0', '#D9C9A3'];
const DARKEST_LUMA = 70;

export const ownColourOf = teamId => TEAM_COLOURS.get(teamId) ?? null;

const showsOnDark = hex => {
  const [red, green, blue] = Buffer.from(hex, 'hex');
  return 0.299 * red + 0.587 * green + 0.114 * blue >= DARKEST_LUMA;
};

const spareColourOf = teamId => {
  const sum = Buffer.from(teamId).reduce((total, byte) => total + byte, 0);
  return SPARE_COLOURS[sum % SPARE_COLOURS.length];
};

/** Our colour for a team, or else the feed's (with or without its #), or else a spare one. */
export const colourOf = (teamId, feedColour) => {
  const hex = /^#?([0-9a-f]{6})$/i.exec(feedColour ?? '')?.[1];
  const fromFeed = hex && showsOnDark(hex) ? `#${hex.toUpperCase()}` : null;
  return ownColourOf(teamId) ?? fromFeed ?? spareColourOf(teamId);
};
