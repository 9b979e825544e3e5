/* What an episode shows, scene by scene. Every name, lap and place is from the stored race. */
import {decodeFrames} from '../../../core/frameCodec.js';
import {Refusal} from '../../errors.js';
import {mainPasses} from './passes.js';

const SECONDS = {title: 4, grid: 5, firstLap: 4, finish: 5, podium: 6.5};
const MIDDLE_SECONDS = 5.5;
const MIDDLE_SCENES = 5;
const CARS_IN_SHOT = 3;
const GRAVEST_FIRST = ['red', 'sc', 'vsc'];
const CHARGE_FROM_GRID = 5;

const castOf = ({results, drivers, teams}) =>
  new Map(
    results.map(({number, driverId, teamId}) => {
      const {code, lastName} = drivers.find(driver => driver.id === driverId);
      const {name: team, colour} = teams.find(({id}) => id === teamId);
      return [number, {number, code, name: lastName, team, colour}];
    }),
  );

const frontOf = cars => cars.slice(0, CARS_IN_SHOT).map(car => car.number);
const sceneAt = (kind, {t, lap, cars}) => ({kind, t, lap, numbers: frontOf(cars)});

const frameAt = (frames, t) => frames.findLast(frame => frame.t <= t) ?? frames[0];

/** `place` is where on the lap it happened, or null if the recording has no positions to say. */
const passesIn = (moments, frames) =>
  moments
    .filter(({kind, cause}) => kind === 'pass' || (kind === 'leadChange' && cause === 'pass'))
    .map(({t, fromT, lap, numbers, position = 1}) => {
      const {estimated, cars} = frameAt(frames, (fromT + t) / 2);
      const place = estimated ? null : cars.find(car => car.number === numbers[0]).place;
      return {t, lap, position, numbers, place};
    });

const gravestInterruption = ({moments, racing}) =>
  GRAVEST_FIRST.flatMap(flag => moments.find(moment => moment.flag === flag) ?? [])
    .slice(0, 1)
    .map(({flag, t}) => sceneAt(flag, frameAt(racing, t)));

/** The last change of leader, if no pass tells of it: many races are won in the pits. */
const leadWithoutPass = ({moments, racing}) => {
  const last = moments.findLast(({kind}) => kind === 'leadChange');
  if (!last || last.cause === 'pass') return [];
  return [{...sceneAt('lead', frameAt(racing, last.t)), lap: last.lap}];
};

/** The turning points and main passes. A quiet race is filled out with its order at even steps. */
const middleOf = race => {
  const {racing, passes} = race;
  const turns = [...gravestInterruption(race), ...leadWithoutPass(race)];
  const shown = mainPasses(passes, MIDDLE_SCENES - turns.length);
  const length = MIDDLE_SCENES - turns.length - shown.length;
  const orders = Array.from({length}, (_, index) =>
    sceneAt('order', racing[Math.floor((racing.length * (index + 1)) / (length + 1))]),
  );
  const scenes = [...turns, ...shown.map(pass => ({kind: 'pass', ...pass})), ...orders];
  return scenes.sort((a, b) => a.t - b.t);
};

const themeOf = ({winner, grid, firstLap, passes}) => {
  const startedAt = grid.findIndex(car => car.number === winner) + 1;
  if (startedAt >= CHARGE_FROM_GRID) return 'Charge';
  if (passes.some(pass => pass.position === 1)) return 'Fight';
  return startedAt === 1 && firstLap.cars[0].number === winner ? 'Plain' : 'Turn';
};

const onClock = scenes => {
  let toS = 0;
  return scenes.map(scene => {
    const fromS = toS;
    toS += SECONDS[scene.kind] ?? MIDDLE_SECONDS;
    return {...scene, fromS, toS};
  });
};

/**
 * The story of a record from `readRaceRecord`. Each scene is `{kind, fromS, toS, lap, cars}`, with
 * the cars in their order as it ends.
 */
export const tellRace = record => {
  const {id, type, event, track, simulated, results} = record;
  const cast = castOf(record);
  const frames = decodeFrames(record.frames)
    .map(frame => ({...frame, cars: frame.cars.filter(car => cast.has(car.number))}))
    .filter(frame => frame.cars.length >= CARS_IN_SHOT);
  const racing = frames.filter(({phase}) => phase === 'running' || phase === 'suspended');
  const ended = frames.filter(({phase}) => phase === 'finished' || phase === 'final');
  const opening = record.moments.find(({kind}) => kind === 'firstLap');
  if (!opening || ended.length === 0) {
    throw new Refusal(`The recording of ${id} does not run from the start to the flag`);
  }

  const [{number: winner, laps: totalLaps}] = results;
  const slotOf = car => results.find(({number}) => number === car.number).gridPosition ?? cast.size;
  const grid = racing[0].cars.toSorted((a, b) => slotOf(a) - slotOf(b));
  // The order on the road, before any penalty changes it.
  const atFlag = ended.find(({cars}) => cars[CARS_IN_SHOT - 1].state === 'finished') ?? ended[0];
  const firstLap = frameAt(racing, opening.t);
  const moments = record.moments.filter(
    ({t, numbers}) => t > opening.t && t <= atFlag.t && numbers.every(number => cast.has(number)),
  );
  const passes = passesIn(moments, frames);
  const scenes = [
    {kind: 'title', numbers: frontOf(grid)},
    {kind: 'grid', numbers: frontOf(grid), standing: grid[0].path === 'track'},
    {...sceneAt('firstLap', firstLap), lap: opening.lap},
    ...middleOf({racing, moments, passes}),
    {...sceneAt('finish', atFlag), lap: totalLaps},
    {kind: 'podium', numbers: frontOf(results)},
  ].map(({numbers, ...scene}) => ({...scene, cars: numbers.map(number => cast.get(number))}));

  return {
    type,
    event,
    track,
    simulated,
    totalLaps,
    winner: cast.get(winner),
    theme: themeOf({winner, grid, firstLap, passes}),
    scenes: onClock(scenes),
  };
};
