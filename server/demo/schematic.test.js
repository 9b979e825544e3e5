import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Track} from '../../core/schemas/live.js';
import {lineLength, pointAt} from '../../core/track.js';
import {CIRCUITS} from './reference/index.js';
import {schematicTrack, turnAt} from './schematic.js';

// Whole turns to the left in a lap. Suzuka's two loops cancel out, and the others run clockwise.
const LEFT_TURNS = {austin: 1, interlagos: 1, suzuka: 0};

const sideOf = ([from, to], point) => Math.sign(turnAt(from, to, point));
const straddles = (line, [a, b]) => sideOf(line, a) !== sideOf(line, b);

const countCrossovers = outline => {
  const lines = outline.slice(1).map((point, index) => [outline[index], point]);
  const crosses = (a, b) => lineLength([a[0], b[0]]) < 30 && straddles(a, b) && straddles(b, a);
  return lines.flatMap((a, index) => lines.slice(index + 5, -5).filter(b => crosses(a, b))).length;
};

for (const circuit of CIRCUITS) {
  test(`${circuit.id} has its real length and direction, and a pit lane beside the line`, () => {
    const track = Track.parse(schematicTrack(circuit));
    const {outline} = track;
    assert.equal(Math.round(lineLength(outline, {closed: true})), circuit.lengthM);

    const radians = outline
      .map((point, index) => turnAt(outline.at(index - 2), outline.at(index - 1), point))
      .reduce((sum, turn) => sum + turn);
    assert.ok(Math.abs(radians / (2 * Math.PI) - (LEFT_TURNS[circuit.id] ?? -1)) < 0.001);
    assert.equal(countCrossovers(outline), circuit.id === 'suzuka' ? 1 : 0);
    assert.equal(Math.round(lineLength([pointAt(track, 0), pointAt(track, 0, 'pit')])), 26);
    assert.equal(track.sectorBounds.at(-1), 1);
  });
}
