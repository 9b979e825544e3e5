/* Which cars the map singles out, and so how large each one's dot and label are. */

import {colours} from '../../theme';
import {GHOST, SAFETY_CAR} from './movement';

export const LABEL_HEIGHT = 14;

const PADDING = 7;
// Codes are set in capitals of 10 points, which are at most this wide.
const NARROW_LETTER = 4;
const LETTER = 7.3;
const WIDE_LETTER = 10;

/** By importance, the most first. A label gives way to those of the roles before its own. */
const ROLES = [
  'chosen',
  'ghost',
  'stopped',
  'ourDriver',
  'leader',
  'ourTeam',
  'safetyCar',
  'fastLap',
  'plain',
  'idle',
];
const DOT_SIZES = {
  chosen: 18,
  ghost: 18,
  stopped: 15,
  ourDriver: 16,
  leader: 15,
  ourTeam: 15,
  safetyCar: 13,
  fastLap: 12,
  plain: 10,
  idle: 7,
};
const CLOSE_UP_GROWTH = 1.3;

const widthOf = text =>
  [...text].reduce((width, letter) => {
    if ('I1 '.includes(letter)) return width + NARROW_LETTER;
    // Past the Latin letters come the arrow, and Chinese and Japanese.
    return width + ('MW'.includes(letter) || letter > '\u2000' ? WIDE_LETTER : LETTER);
  }, PADDING);

/** Where a fast lap is heading: to the `top`, `through` to the next part, `out`, or null. */
const outlookOf = ({heading}, {cutoff}) => {
  if (!heading?.position) return null;
  if (heading.position === 1) return 'top';
  if (cutoff === null) return null;
  return heading.position <= cutoff ? 'through' : 'out';
};

export const isRaceFrame = frame => frame.lap !== null || frame.totalLaps !== null;

const markerOf = (role, {number, code, colour, heading = ''}, growth) => ({
  number,
  code,
  colour,
  role,
  heading,
  isKey: ROLES.indexOf(role) < ROLES.indexOf('fastLap'),
  position: null,
  layer: ROLES.length - ROLES.indexOf(role),
  size: Math.round(DOT_SIZES[role] * growth),
  width: Math.ceil(widthOf(code + heading)),
});

/**
 * What is drawn for each car of the roster that is in the frame, for the safety car, whose code is
 * `safetyCar`, and for any `ghost` of a car. `chosen` are numbers, and `favourites` is `{driver, team}`.
 * A car that `isKey` is always named and has its position in its dot; the others are named where there
 * is room. A higher `layer` is drawn on top.
 */
export const markersOf = ({
  roster,
  frame,
  chosen,
  favourites,
  safetyCar,
  ghost,
  closeUp = false,
}) => {
  const growth = closeUp ? CLOSE_UP_GROWTH : 1;
  const hasFastLaps = frame.cars.some(car => car.onFastLap);
  const roleOf = ({number, state, onFastLap}, index) => {
    if (chosen.includes(number)) return 'chosen';
    if (state === 'stopped') return 'stopped';
    if (number === favourites.driver) return 'ourDriver';
    if (index === 0 && isRaceFrame(frame)) return 'leader';
    if (favourites.team.includes(number)) return 'ourTeam';
    if (onFastLap) return 'fastLap';
    return hasFastLaps ? 'idle' : 'plain';
  };

  const cars = roster.flatMap(entry => {
    const index = frame.cars.findIndex(car => car.number === entry.number);
    if (index < 0) return [];
    const car = frame.cars[index];
    const heading = car.onFastLap && car.heading?.position ? `→${car.heading.position}` : '';
    const marker = markerOf(roleOf(car, index), {...entry, heading}, growth);
    return {
      ...marker,
      position: marker.isKey ? index + 1 : null,
      isStopped: car.state === 'stopped',
      onFastLap: car.onFastLap,
      outlook: outlookOf(car, frame),
    };
  });
  const own = ghost && roster.find(({number}) => number === ghost.number);
  const others = [
    own && ['ghost', {...own, number: GHOST, code: `≈${own.code}`}],
    frame.flag === 'sc' && [
      'safetyCar',
      {number: SAFETY_CAR, code: safetyCar, colour: colours.flags.sc},
    ],
  ];
  return [...cars, ...others.filter(Boolean).map(([role, entry]) => markerOf(role, entry, growth))];
};

/** What the scene needs of the markers to place their labels, by car number. */
export const needsOf = markers =>
  Object.fromEntries(
    markers.map(({number, role, isKey, layer, size, width}) => [
      number,
      {isKey, insists: role === 'fastLap', layer, size, width},
    ]),
  );
