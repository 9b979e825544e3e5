/* What the tower says of each car. Rows are flat, so one that has not changed is not drawn again. */
import {findBattles} from '../../../../core/battle';
import {isRace} from '../../../../core/sessions';
import {palettes} from '../../theme';

/** A car's roster entry. The feed can time a car before it has named it. */
export const entryOf = (timeline, number) =>
  timeline.roster.find(entry => entry.number === number) ?? {
    number,
    code: String(number),
    name: `#${number}`,
    colour: palettes.dark.muted,
  };

/** A car's state or, for one that is running, `pit` or null. */
const statusOf = ({state, path}) => {
  if (state !== 'running') return state;
  return path === 'track' ? null : 'pit';
};

/** The whole laps in a car's interval. The leader may lap one of two cars that are close. */
const lapsBetween = (ahead, car) =>
  ahead?.bestLapMs
    ? Math.min(car.lapsDown - ahead.lapsDown, Math.floor(car.gapToAheadMs / ahead.bestLapMs))
    : 0;

export const towerRows = (frame, timeline) => {
  const race = isRace(timeline.type);
  const fighting = race ? findBattles(frame).flatMap(train => train.slice(1)) : [];
  const fastestMs = Math.min(...frame.cars.map(car => car.bestLapMs ?? Infinity));

  return frame.cars.map((car, index) => {
    const {code, name, colour, gridPosition} = entryOf(timeline, car.number);
    const position = index + 1;
    const out = car.state !== 'running' && car.state !== 'finished';
    const hasRaced = race && frame.phase !== 'notStarted' && !out;
    return {
      race,
      number: car.number,
      position,
      code,
      name,
      colour,
      status: statusOf(car),
      out,
      leads: hasRaced && index === 0,
      gapToAheadMs: car.gapToAheadMs,
      gapToLeaderMs: car.gapToLeaderMs,
      lapsDown: car.lapsDown,
      lapsToAhead: lapsBetween(frame.cars[index - 1], car),
      laps: car.lap,
      lastLapMs: car.lastLapMs,
      bestLapMs: car.bestLapMs,
      fastest: car.bestLapMs === fastestMs,
      compound: car.compound,
      tyreAge: car.tyreAge,
      stops: car.stops,
      gained: hasRaced && gridPosition ? gridPosition - position : 0,
      attacking: fighting.includes(car.number),
      belowCut: frame.cutoff !== null && position > frame.cutoff && car.state !== 'knockedOut',
      fastLap: car.onFastLap ? car.segments.join() : null,
    };
  });
};
