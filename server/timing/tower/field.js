import {createCar, moveCar, startRace} from './car.js';
import {createPace} from './pace.js';
import {createRestart} from './restart.js';
import {createLayout} from './segments.js';

/**
 * Where every car of the session's state is on the lap, with the lap's mini-sectors and the pace
 * through them. `onMark(number, mark)` hears of each timing mark.
 */
export const createField = ({state, onMark}) => {
  const {session} = state;
  const cars = new Map();
  const field = {
    state,
    session,
    cars,
    onMark,
    layout: createLayout(),
    pace: createPace(0),
    /** When any car last completed a mini-sector on the track. */
    movedAt: -Infinity,
    restart: createRestart(),
  };
  let hasStarted = false;

  const carOf = facts => {
    let car = cars.get(facts.number);
    if (!car) {
      car = createCar(facts);
      cars.set(facts.number, car);
      if (hasStarted) startRace(car, field);
    }
    // A number that was withdrawn may be listed again.
    car.facts = facts;
    return car;
  };

  const changeLayout = () => {
    field.pace = createPace(field.layout.count);
    for (const car of cars.values()) {
      car.countsLaps &&= car.way.passed === null && !car.facts.laps;
      car.statuses = [];
      car.way.restartAt(null);
    }
  };

  field.push = (message, changes) => {
    if (!hasStarted && session.lightsOutAt !== null) {
      hasStarted = true;
      for (const car of cars.values()) startRace(car, field);
    }
    for (const change of changes) {
      const car = carOf(change.car);
      const {Sectors} = change.update;
      if (Sectors && field.layout.observe(Sectors)) changeLayout();
      moveCar(car, change, message, field);
    }
  };
  return field;
};
