import {clipOf} from '../../../../core/highlights';
import {steadyNow} from '../../utils/steadyNow';

/**
 * A `moment` being played again, from `fromT` to `toT`. The playhead left `leftT` for it at `rate`,
 * and the fan's TV has not waited, so `backT()` is where it would be by now.
 */
export const beginReplay = (moment, leftT, rate) => {
  const leftAt = steadyNow();
  return {moment, ...clipOf(moment), rate, backT: () => leftT + (steadyNow() - leftAt) * rate};
};
