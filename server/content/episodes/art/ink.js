/* The palette and the pen. Everything is drawn on a sheet of WIDTH by HEIGHT, at any video size. */
export const WIDTH = 1280;
export const HEIGHT = 720;
export const TURN = 2 * Math.PI;

export const INK = '#12122B';
export const WHITE = '#FFFFFF';
export const BLUE = '#274DD3';
export const GOLD = '#FFD23F';
export const RED = '#F0323C';

const channelsOf = colour => [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));

export const mix = (from, to, share) => {
  const target = channelsOf(to);
  const hex = channelsOf(from).map((value, index) =>
    Math.round(value + (target[index] - value) * share)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hex.join('')}`;
};

// Cel painters shade towards violet, and never towards grey.
export const shaded = (colour, share = 0.38) => mix(colour, '#1C1450', share);
export const lit = (colour, share = 0.38) => mix(colour, WHITE, share);

/** The colour of stripes and numbers on a coat of paint. */
export const trimOn = colour => (Math.min(...channelsOf(colour)) > 150 ? INK : WHITE);

/** Adds a closed shape of `[x, y]` points to the path. */
export const trace = (pen, points) => {
  points.forEach(([x, y], index) => (index ? pen.lineTo(x, y) : pen.moveTo(x, y)));
  if (points.length > 0) pen.closePath();
};

/** Fills shapes as one, so that no seam shows between them. */
export const fillShapes = (pen, colour, shapes) => {
  pen.beginPath();
  for (const points of shapes) trace(pen, points);
  pen.fillStyle = colour;
  pen.fill();
};

/** Fills discs, each `[x, y, radius]`. */
export const fillDiscs = (pen, colour, discs) => {
  pen.fillStyle = colour;
  for (const [x, y, radius] of discs) {
    pen.beginPath();
    pen.arc(x, y, radius, 0, TURN);
    pen.fill();
  }
};

export const strokeLines = (pen, colour, width, lines) => {
  pen.beginPath();
  for (const points of lines) {
    points.forEach(([x, y], index) => (index ? pen.lineTo(x, y) : pen.moveTo(x, y)));
  }
  Object.assign(pen, {strokeStyle: colour, lineWidth: width}).stroke();
};

/** A filled shape with an ink line round it. */
export const inkShape = (pen, colour, points, width = 6) => {
  fillShapes(pen, colour, [points]);
  Object.assign(pen, {strokeStyle: INK, lineWidth: width}).stroke();
};

/** Runs `draw` with the origin moved, turned and scaled. */
export const placed = (pen, {x = 0, y = 0, angle = 0, scale = 1, flip = false}, draw) => {
  if (scale <= 0) return;
  pen.save();
  pen.translate(x, y);
  pen.rotate(angle);
  pen.scale(flip ? -scale : scale, scale);
  draw();
  pen.restore();
};
