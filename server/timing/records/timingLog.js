import {isQualifying, isRace} from '../../../core/sessions.js';
import {CarLog} from './carLog.js';
import {byCar, countOf} from '../values.js';

const PARTS = [1, 2, 3];

/** Every car's log, fed from TimingData with the part of qualifying that is running. */
export const createTimingLog = ({type, state, course}) => {
  const cars = new Map();
  const gridPositions = new Map();
  let numbers = [];
  let part = null;
  let firstPart = null;

  const logOf = number => {
    if (!cars.has(number)) {
      cars.set(number, new CarLog({race: isRace(type)}));
      numbers = [...numbers, number].sort((a, b) => a - b);
    }
    return cars.get(number);
  };

  /** A car that timing stops listing before it has run was withdrawn, or given to a reserve. */
  const dropWithdrawn = () => {
    for (const [number, log] of cars) {
      if (log.currentLap === null && !state.TimingData?.Lines?.[number]) cars.delete(number);
    }
    numbers = numbers.filter(number => cars.has(number));
  };

  /** Without a snapshot, the part shows only in where best laps are filed, or when it changes. */
  const followPart = ({data, snapshot}) => {
    const announced = PARTS.find(each => each === countOf(data.SessionPart));
    if (announced) {
      part = announced;
      firstPart ??= snapshot ? announced : Math.max(1, announced - 1);
    } else if (part === null) {
      const updates = byCar(data.Lines).map(([, update]) => update);
      const hasBest = each => updates.some(update => update.BestLapTimes?.[each - 1]?.Value);
      part = PARTS.findLast(hasBest) ?? null;
      firstPart = part;
    }
  };

  const push = message => {
    const {topic, data, time, snapshot} = message;
    if (topic !== 'TimingData') return;
    if (isQualifying(type)) followPart(message);
    if (snapshot || data.Lines?._deleted) dropWithdrawn();
    for (const [number, update] of byCar(data.Lines)) {
      const line = state.TimingData?.Lines?.[number] ?? update;
      if (snapshot) logOf(number).restore({line, part});
      else logOf(number).update(update, {line, time, part});
      if (update.Position && course.isBeforeStart(time)) {
        gridPositions.set(number, countOf(update.Position));
      }
    }
  };

  return {
    push,
    numbers: () => numbers,
    logOf,
    firstPart: () => firstPart,
    positionAtStart: number => gridPositions.get(number) ?? null,
  };
};
