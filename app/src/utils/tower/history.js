/* A car's race so far, from the moments and the lap log that its timeline already holds. */
import {crossingsOf} from '../../../../core/lapLog';

export const stopsOf = (moments, number) =>
  moments.filter(({kind, numbers}) => kind === 'pitStop' && numbers[0] === number);

/**
 * `{compound, fromLap, toLap}` for each stint of a tower row. Tyres can also be changed under a red
 * flag, which is no stop: a compound that no stop names is then null.
 */
export const stintsOf = (moments, {number, compound, laps}) => {
  const reds = moments.filter(({kind, flag}) => kind === 'flag' && flag === 'red');
  const breaks = [...stopsOf(moments, number), ...reds]
    .filter(({lap}) => lap > 0 && lap < laps)
    .sort((a, b) => a.t - b.t);

  const stints = [];
  [...breaks, {lap: laps, oldCompound: compound}].forEach((end, index) => {
    const fitted = breaks[index - 1]?.compound;
    const last = stints.at(-1);
    const stint = {
      compound: fitted ?? end.oldCompound ?? null,
      fromLap: (last?.toLap ?? 0) + 1,
      toLap: end.lap,
    };
    if (stint.toLap < stint.fromLap) return;
    if (!fitted && last?.compound === stint.compound) last.toLap = stint.toLap;
    else stints.push(stint);
  });
  return stints;
};

/** For each of these car `numbers`, its laps: `{lap, timeMs, pit}`, with `pit` on in- and out-laps. */
export const raceLapsOf = ({lapLog, moments}, numbers) => {
  const crossings = crossingsOf(lapLog);
  return numbers.map(number => {
    const stops = stopsOf(moments, number);
    return (crossings.get(number) ?? []).flatMap((endMs, index, all) => {
      const [lap, startMs] = [index + 1, index === 0 ? 0 : all[index - 1]];
      if (endMs === null || startMs === null) return [];
      const pit = stops.some(stop => stop.lap === lap || stop.lap === lap - 1);
      return {lap, timeMs: endMs - startMs, pit};
    });
  });
};
