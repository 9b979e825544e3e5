/* What the screen said as each car entered the pit lane, beside where it came out. */
import {timelineUntil} from '../../core/horizonCuts.js';
import {canForecast, forecastField, isNeutralised, rejoinOf} from '../../core/pitWall.js';

/** The frame at `t`, with the timeline as a phone has it then and the forecast made from that. */
export const pitWallAt = ({frames, timeline}, t, earlierPitLaneMs) => {
  const frame = frames.findLast(each => each.t <= t);
  const seen = timelineUntil(timeline, frame.t);
  const field = canForecast(frame, seen) ? forecastField(seen, frame, earlierPitLaneMs) : null;
  return {frame, field};
};

/**
 * For each stop: whether the race `isNeutralised`, and `placesOff`, which is null if nothing was
 * said. The screen assumes that no other car stops, so `isAlone` is whether none came in after it.
 */
export const rejoinsOf = race => {
  const stops = race.timeline.moments.filter(({kind, position}) => kind === 'pitStop' && position);
  return stops.map(stop => {
    const {frame, field} = pitWallAt(race, stop.fromT - 1000);
    const said = field && rejoinOf(frame, field, stop.numbers[0]);
    return {
      isNeutralised: isNeutralised(frame.flag),
      isAlone: !stops.some(
        other => other !== stop && other.fromT >= stop.fromT && other.fromT < stop.t,
      ),
      placesOff: said && Math.abs(said.position - stop.position),
    };
  });
};
