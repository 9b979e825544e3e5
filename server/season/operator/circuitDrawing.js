import {fitToBox, pointAt, runsClockwise, svgPathOf, toScreen} from '../../../core/track.js';

const BOX = {width: 900, height: 900, padding: 40};
const MARKS = Array.from({length: 50}, (_, index) => index * 2);
const RUN_STEPS = [0, 0.25, 0.5, 0.75, 1, 1.25, 1.5];

/** The answer of 'circuit.show' as SVG: marked in per cent, with the line and the run from it in red. */
export const drawCircuit = ({outline, start, clockwise}) => {
  const fit = fitToBox(outline, BOX);
  const at = percent => pointAt({outline}, percent / 100);
  const forward = runsClockwise(outline) === clockwise ? 1 : -1;
  const run = RUN_STEPS.map(step => at((start ?? 0) + forward * step));
  const dot = (point, radius, fill) => {
    const {x, y} = toScreen(fit, point);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
  };
  const mark = percent => {
    const {x, y} = toScreen(fit, at(percent));
    return `${dot(at(percent), 3, 'black')}<text x="${x + 7}" y="${y - 7}">${percent}</text>`;
  };
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${BOX.width} ${BOX.height}" font-family="sans-serif" font-size="14">
<rect width="100%" height="100%" fill="white"/>
<path d="${svgPathOf(outline, fit, {closed: true})}" fill="none" stroke="silver" stroke-width="8"/>
<path d="${svgPathOf(run, fit)}" fill="none" stroke="red" stroke-width="6"/>
${dot(run[0], 8, 'red')}
${MARKS.map(mark).join('\n')}
</svg>
`;
};
