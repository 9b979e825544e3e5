/* F1DB's drawings begin anywhere on the lap and run either way, and mark no start line. */
import {runsClockwise} from '../../../core/track.js';
import {nearestShare} from '../outline.js';

// The timing line in each 500 by 500 drawing: where a real lap, laid over it, begins. Sepang's is
// model-estimated. docs/live-accuracy.md names the laps.
const START_LINES = new Map([
  ['austin-1', {x: 79, y: 411}],
  ['bahrain-1', {x: 290, y: 401}],
  ['baku-1', {x: 402, y: 125}],
  ['catalunya-6', {x: 382, y: 192}],
  ['hungaroring-3', {x: 230, y: 435}],
  ['imola-3', {x: 364, y: 155}],
  ['interlagos-2', {x: 126, y: 343}],
  ['jeddah-1', {x: 373, y: 183}],
  ['las-vegas-1', {x: 445, y: 162}],
  ['lusail-1', {x: 320, y: 403}],
  ['madring-1', {x: 51, y: 351}],
  ['marina-bay-4', {x: 479, y: 249}],
  ['melbourne-2', {x: 213, y: 367}],
  ['mexico-city-3', {x: 81, y: 77}],
  ['miami-1', {x: 213, y: 195}],
  ['monaco-6', {x: 73, y: 337}],
  ['montreal-6', {x: 313, y: 406}],
  ['monza-7', {x: 118, y: 378}],
  ['sepang-1', {x: 273, y: 237}],
  ['shanghai-1', {x: 133, y: 275}],
  ['silverstone-8', {x: 126, y: 337}],
  ['spa-francorchamps-4', {x: 207, y: 92}],
  ['spielberg-3', {x: 310, y: 459}],
  ['suzuka-2', {x: 385, y: 221}],
  ['yas-marina-2', {x: 214, y: 282}],
  ['zandvoort-5', {x: 87, y: 197}],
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
