/* What the map draws, held against the frames and the track after each thing that can change it. */
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {boundsOf, laneBeside, lineLength, pointAt, resampleLoop} from '../../../core/track';
import {distanceBetween, distanceFrom, lineOf, pointOf, sizeMap} from '../../test/drawnMap';
import {makeFrame} from '../../test/madeUpRace';
import {goOnAir, openLive, waitInSteps} from '../../test/onAir';
import {press, wait} from '../../test/renderApp';
import {makeCircuit} from '../../test/season';

const UPRIGHT = {width: 220, height: 400};
const PLACES = {NOR: 3.45, LEC: 3.3, PIA: 3.15, HAM: 2.8};
const CODES = Object.keys(PLACES);

const trackThrough = (...corners) => {
  const points = corners.map(([x, y]) => ({x, y}));
  const outline = resampleLoop(points, 400);
  const lane = {entry: 0.94, exit: 0.06};
  return {
    ...makeCircuit('shanghai'),
    outline,
    lengthM: lineLength(points, {closed: true}),
    pitLane: {...lane, points: laneBeside({outline}, {...lane, side: 'left'})},
  };
};
const OBLONG = trackThrough([800, 0], [1600, 0], [1600, 600], [0, 600], [0, 0]);
const WEDGE = trackThrough([5500, 900], [6200, 900], [5000, 1900], [5000, 900]);

/** Cars that stand at PLACES, so that the picture can be held against them at any time. */
const standing =
  ({cars = {}, ...changes} = {}) =>
  second =>
    makeFrame(second, {
      cars: CODES.map((code, index) => ({place: PLACES[code], ...cars[code]})),
      ...changes,
    });

const openMap = async ({frameAt = standing(), settings} = {}) => {
  const scene = {frameAt};
  Object.assign(scene, await openLive({settings, frameAt: at => scene.frameAt(at)}));
  scene.revise = async track => {
    const {feed, backend} = scene;
    const path = `/timelines/${feed.id}`;
    const revision = (feed.head.revision = (feed.head.revision ?? 1) + 1);
    const header = backend.routes[path];
    backend.routes[path] = () => ({...header(), revision, trackRevision: revision});
    backend.routes[`${path}/track`] = track;
    await waitInSteps(5000);
  };
  await scene.revise(OBLONG);
  await sizeMap(UPRIGHT);
  await waitInSteps(1000);
  return scene;
};

/**
 * Throws unless the dots, the start line and the drawn line are the track's own, turned, moved and
 * scaled as one, and not mirrored. Returns that scale, in points a metre.
 */
const expectDrawn = (track, places = PLACES) => {
  const [first, second] = Object.entries(places).map(([code, place]) => ({
    real: pointAt(track, place),
    drawn: pointOf(`dot-${code}`),
  }));
  const real = {x: second.real.x - first.real.x, y: first.real.y - second.real.y};
  const drawn = {x: second.drawn.x - first.drawn.x, y: second.drawn.y - first.drawn.y};
  const squared = real.x ** 2 + real.y ** 2;
  const cos = (real.x * drawn.x + real.y * drawn.y) / squared;
  const sin = (real.x * drawn.y - real.y * drawn.x) / squared;
  const onScreen = point => {
    const [x, y] = [point.x - first.real.x, first.real.y - point.y];
    return {x: first.drawn.x + x * cos - y * sin, y: first.drawn.y + x * sin + y * cos};
  };

  for (const [code, place] of Object.entries(places)) {
    expect(distanceBetween(pointOf(`dot-${code}`), onScreen(pointAt(track, place)))).toBeLessThan(
      0.5,
    );
  }
  const line = lineOf('track');
  const wanted = track.outline.map(onScreen);
  expect(line.length).toBeGreaterThan(10);
  expect(Math.max(...line.map(point => distanceFrom(wanted, point)))).toBeLessThan(0.5);
  const middleOf = ([a, b]) => ({x: (a.x + b.x) / 2, y: (a.y + b.y) / 2});
  expect(distanceBetween(middleOf(lineOf('start-line')), wanted[0])).toBeLessThan(0.5);
  const sectorEnd = onScreen(pointAt(track, track.sectorBounds[0]));
  expect(distanceBetween(middleOf(lineOf('sector-ends')), sectorEnd)).toBeLessThan(0.5);
  return Math.hypot(cos, sin);
};

const expectToFill = ({width, height}) => {
  const {minX, maxX, minY, maxY} = boundsOf(lineOf('track'));
  expect(Math.min(minX, minY, width - maxX, height - maxY)).toBeGreaterThan(5);
  expect(Math.max((maxX - minX) / width, (maxY - minY) / height)).toBeGreaterThan(0.85);
};

describe('the map', () => {
  // The animation loop must end by itself, or it cannot start in the next test.
  afterEach(async () => {
    screen.unmount();
    await wait(100);
  });

  test('the drawing follows a change of size, of track and of session, playing or paused', async () => {
    const {revise, feed, backend} = await openMap();
    const upright = expectDrawn(OBLONG);
    expectToFill(UPRIGHT);

    const onSide = {width: UPRIGHT.height, height: UPRIGHT.width};
    await sizeMap(onSide);
    await waitInSteps(2000);
    expect(expectDrawn(OBLONG)).toBeCloseTo(upright);
    expectToFill(onSide);

    await press('Pause');
    await waitInSteps(5000);
    await revise(WEDGE);
    expectDrawn(WEDGE);
    expectToFill(onSide);
    await press('Back to live');

    feed.paused = true;
    const others = {NOR: 7.9, LEC: 7.6, PIA: 7.5, HAM: 7.1};
    const cars = Object.fromEntries(CODES.map(code => [code, {place: others[code]}]));
    const next = goOnAir(backend, {from: 500, frameAt: standing({cars})});
    backend.routes[`/timelines/${next.id}/track`] = OBLONG;
    await waitInSteps(3000);
    await sizeMap(UPRIGHT);
    await waitInSteps(2000);
    expectDrawn(OBLONG, others);
    expectToFill(UPRIGHT);
  });

  test('the drawing follows a pinch, a followed car, and that car leaving', async () => {
    const scene = await openMap();
    const whole = expectDrawn(OBLONG);

    const pinchBy = async scaleChange => {
      const pinch = createGestureController('map-pinch');
      act(() => {
        pinch.begin();
        pinch.activate();
        pinch.update({scale: scaleChange, focalX: 110, focalY: 200});
        pinch.end();
      });
      await waitInSteps(2000);
    };
    await pinchBy(1.5);
    expect(expectDrawn(OBLONG) / whole).toBeCloseTo(1.5);

    fireEvent.press(screen.getByTestId('row-PIA'));
    await waitInSteps(2000);
    expect(expectDrawn(OBLONG) / whole).toBeCloseTo(2);
    expect(distanceBetween(pointOf('dot-PIA'), {x: 110, y: 200})).toBeLessThan(1);

    scene.frameAt = standing({cars: {PIA: {place: null, path: 'garage', state: 'retired'}}});
    await waitInSteps(5000);
    const {PIA, ...rest} = PLACES;
    expect([pointOf('dot-PIA'), pointOf('label-PIA')]).toEqual([null, null]);
    expect(expectDrawn(OBLONG, rest)).toBeCloseTo(whole);
  });

  test('a car in the pits is in the lane, clear of the track, and the safety car is on the track', async () => {
    const cars = {HAM: {place: 3, path: 'pit'}, PIA: {state: 'stopped'}};
    await openMap({frameAt: standing({cars, flag: 'sc', safetyCarPlace: 3.5})});
    expect(distanceFrom(lineOf('pit-lane'), pointOf('dot-HAM'))).toBeLessThan(1);
    expect(distanceFrom(lineOf('track'), pointOf('dot-HAM'))).toBeGreaterThan(9);
    expect(distanceFrom(lineOf('track'), pointOf('safety-car'))).toBeLessThan(1);
    expect(distanceBetween(pointOf('label-SC'), pointOf('safety-car'))).toBeLessThan(30);
    expect(screen.getByTestId('dot-PIA')).toHaveTextContent('!');
    expect(
      distanceFrom(lineOf('pit-lane'), pointOf('sign-pit') ?? pointOf('label-HAM')),
    ).toBeLessThan(30);
  });

  test("the leader's and favourites' dots carry their positions, and a fast lap where it is heading", async () => {
    const scene = await openMap({settings: {favDriverId: 'oscar-piastri'}});
    const figures = () =>
      CODES.map(
        code => within(screen.getByTestId(`dot-${code}`)).queryByText(/\d/)?.props.children,
      );
    expect(figures()).toEqual([1, undefined, 3, undefined]);

    const heading = {lapMs: 60_500, position: 7, toBestMs: 500, toCutMs: -100};
    scene.frameAt = standing({lap: null, totalLaps: null, cars: {HAM: {onFastLap: true, heading}}});
    await waitInSteps(4000);
    expect(figures()).toEqual([undefined, undefined, 3, undefined]);
    expect(screen.getByTestId('label-HAM')).toHaveTextContent('HAM→7');
    expect(distanceBetween(pointOf('label-HAM'), pointOf('dot-HAM'))).toBeLessThan(40);
  });
});
