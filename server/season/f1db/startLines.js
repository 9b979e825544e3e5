/* F1DB's drawings begin anywhere on the lap and run either way, and mark no start line. */

// Model-estimated [x, y] of the timing line in each 500 by 500 drawing.
const START_LINES = new Map([]);
// Further from the path than this, the drawing is no longer the one that was estimated on.
const MOST_UNITS_OFF = 8;
const STRAIGHT_RADIANS = 0.05;

/** By the sign of its area, with y pointing down. */
const runsClockwise = points =>
  points.reduce((area, point, index) => {
    const before = points.at(index - 1);
    return area + before.x * point.y - point.x * before.y;
  }, 0) > 0;

const estimatedIndex = (id, points) => {
  if (!START_LINES.has(id)) return null;
  const [x, y] = START_LINES.get(id);
  const distances = points.map(point => Math.hypot(point.x - x, point.y - y));
  const least = Math.min(...distances);
  return least <= MOST_UNITS_OFF ? distances.indexOf(least) : null;
};

const middleOfLongestStraight = points => {
  const headings = points.map((point, index) => {
    const before = points.at(index - 1);
    return Math.atan2(point.y - before.y, point.x - before.x);
  });
  const lengths = headings.map((heading, from) =>
    headings.findIndex((_, steps) => {
      const turn = headings[(from + steps) % headings.length] - heading;
      return Math.cos(turn) < Math.cos(STRAIGHT_RADIANS);
    }),
  );
  const longest = Math.max(...lengths);
  return lengths.indexOf(longest) + longest / 2;
};

/** How `restartLoop` must turn a drawing's points so that they run as the cars do. */
export const findStartLine = (id, points, clockwise) => ({
  startShare: (estimatedIndex(id, points) ?? middleOfLongestStraight(points)) / points.length,
  reversed: runsClockwise(points) !== clockwise,
});
