/* What an episode shows, scene by scene. Every name, lap and place is read from the stored race. */
import {decodeFrames} from '../../../core/frameCodec.js';
import {Refusal} from '../../errors.js';
import {findPasses, HELD_FRAMES, mainPasses, REPORT_DELAY_FRAMES} from './passes.js';

const SECONDS = {title: 4, grid: 5, firstLap: 4, finish: 5, podium: 6.5};
const MIDDLE_SECONDS = 5.5;
const MIDDLE_SCENES = 5;
const CARS_IN_SHOT = 3;
const GRAVEST_FIRST = ['red', 'sc', 'vsc'];
const CHARGE_FROM_GRID = 5;
const START_CALLED = /^(STANDING|ROLLING) START/;
// A start that is called any later is a restart.
const MOST_FORMATION_LAPS = 8;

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

/** The first frame that has the order at the end of a lap: the front cars have all finished it. */
const afterLap = (frames, lap) =>
  frames.find(({cars}) => cars.slice(0, CARS_IN_SHOT).every(car => car.lap > lap));

/** Laps behind the safety car count, so a wet race's start may come on a later lap than the first. */
const startLapOf = ({t, cars}, messages) => {
  if (cars[0].path === 'track') return 1;
  const called = messages.find(message => message.t > t && START_CALLED.test(message.text));
  return called?.lap <= MOST_FORMATION_LAPS ? called.lap + 1 : 1;
};

const gravestInterruption = racing =>
  GRAVEST_FIRST.flatMap(flag => racing.find(frame => frame.flag === flag) ?? [])
    .slice(0, 1)
    .map(frame => sceneAt(frame.flag, frame));

/** The last change of leader, if no pass tells of it: many races are won in the pits. */
const leadWithoutPass = ({racing, firstLap, atFlag, passes}) => {
  const otherLeads = ({cars}) => cars[0].number !== atFlag.cars[0].number;
  const heldUntil = last =>
    racing.slice(Math.max(0, last + 1 - HELD_FRAMES), last + 1).every(otherLeads);
  const index = racing.findLastIndex((_, last) => heldUntil(last)) + 1;
  const frame = racing[index] ?? atFlag;
  const told =
    frame.t <= firstLap.t || passes.some(pass => pass.position === 1 && pass.t === frame.t);
  return told ? [] : [{...sceneAt('lead', frame), lap: racing[index - REPORT_DELAY_FRAMES].lap}];
};

/** The turning points and main passes. A quiet race is filled out with its order at even steps. */
const middleOf = race => {
  const {racing, passes} = race;
  const turns = [...gravestInterruption(racing), ...leadWithoutPass(race)];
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
  const {id, type, event, track, simulated, results, messages} = record;
  const cast = castOf(record);
  const frames = decodeFrames(record.frames)
    .map(frame => ({...frame, cars: frame.cars.filter(car => cast.has(car.number))}))
    .filter(frame => frame.cars.length >= CARS_IN_SHOT);
  const racing = frames.filter(({phase}) => phase === 'running' || phase === 'suspended');
  const ended = frames.filter(({phase}) => phase === 'finished' || phase === 'final');
  const startLap = racing.length > 0 && startLapOf(racing[0], messages);
  const firstLap = afterLap(racing, startLap);
  if (!firstLap || racing[0].cars[0].lap > 1 || ended.length === 0) {
    throw new Refusal(`The recording of ${id} does not run from the start to the flag`);
  }

  const [{number: winner, laps: totalLaps}] = results;
  const slotOf = car => results.find(({number}) => number === car.number).gridPosition ?? cast.size;
  const grid = racing[0].cars.toSorted((a, b) => slotOf(a) - slotOf(b));
  // The order on the road, before any penalty changes it.
  const atFlag = ended.find(({cars}) => cars[CARS_IN_SHOT - 1].state === 'finished') ?? ended[0];
  const passes = findPasses(racing).filter(pass => pass.lap > startLap);
  const scenes = [
    {kind: 'title', numbers: frontOf(grid)},
    {kind: 'grid', numbers: frontOf(grid), standing: grid[0].path === 'track'},
    {...sceneAt('firstLap', firstLap), lap: startLap},
    ...middleOf({racing, firstLap, atFlag, passes}),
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
