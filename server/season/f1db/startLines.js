/* F1DB's drawings begin anywhere on the lap and run either way, and mark no start line. */
import {nearestShare, runsClockwise} from '../outline.js';

// Model-estimated place of the timing line in each 500 by 500 drawing.
const START_LINES = new Map([
  ['austin-1', {x: 79, y: 411}],
  ['bahrain-1', {x: 287, y: 401}],
  ['baku-1', {x: 435, y: 93}],
  ['catalunya-6', {x: 386, y: 185}],
  ['hungaroring-3', {x: 218, y: 426}],
  ['imola-3', {x: 335, y: 155}],
  ['interlagos-2', {x: 123, y: 334}],
  ['jeddah-1', {x: 370, y: 185}],
  ['las-vegas-1', {x: 444, y: 161}],
  ['lusail-1', {x: 308, y: 403}],
  ['madring-1', {x: 44, y: 306}],
  ['marina-bay-4', {x: 479, y: 246}],
  ['melbourne-2', {x: 215, y: 370}],
  ['mexico-city-3', {x: 104, y: 80}],
  ['miami-1', {x: 236, y: 208}],
  ['monaco-6', {x: 73, y: 333}],
  ['montreal-6', {x: 312, y: 401}],
  ['monza-7', {x: 118, y: 382}],
  ['sepang-1', {x: 273, y: 237}],
  ['shanghai-1', {x: 132, y: 265}],
  ['silverstone-8', {x: 123, y: 342}],
  ['spa-francorchamps-4', {x: 209, y: 95}],
  ['spielberg-3', {x: 310, y: 459}],
  ['suzuka-2', {x: 376, y: 209}],
  ['yas-marina-2', {x: 267, y: 275}],
  ['zandvoort-5', {x: 85, y: 204}],
]);
// Further from the path than this, the drawing is no longer the one that was estimated on.
const MOST_UNITS_OFF = 8;
const STRAIGHT_RADIANS = 0.05;

const estimatedShare = (id, points) => {
  const line = START_LINES.get(id);
  const isNear = ({x, y}) => Math.hypot(x - line.x, y - line.y) <= MOST_UNITS_OFF;
  return line && points.some(isNear) ? nearestShare(points, line) : null;
};

const middleOfLongestStraight = points => {
  const headings = points.map((point, index) => {
    const next = points[(index + 1) % points.length];
    return Math.atan2(next.y - point.y, next.x - point.x);
  });
  const lengths = headings.map((heading, from) =>
    headings.findIndex((_, steps) => {
      const turn = headings[(from + steps) % headings.length] - heading;
      return Math.cos(turn) < Math.cos(STRAIGHT_RADIANS);
    }),
  );
  const longest = Math.max(...lengths);
  return (lengths.indexOf(longest) + longest / 2) / points.length;
};

/** How `restartLoop` must turn a drawing's points so that they run as the cars do. */
export const findStartLine = (id, points, clockwise) => ({
  startShare: estimatedShare(id, points) ?? middleOfLongestStraight(points),
  // A drawing's y points down, which mirrors it.
  reversed: runsClockwise(points) === clockwise,
});
