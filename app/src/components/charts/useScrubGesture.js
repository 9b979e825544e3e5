import {useContext, useEffect, useRef} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {hapticTick} from '../../services/haptics';
import {SwipeLock} from '../SwipeLock';
import {useSetScrubbedX} from './ScrubProvider';

// Sideways, the chart takes the finger before a pager would; up and down, it lets the page scroll.
const TAKES_OVER_AT = [-4, 4];
const GIVES_UP_AT = [-8, 8];
// More ticks than this across a chart would feel like one long buzz.
const MOST_TICKS = 80;

/** Follows a finger along `frame`'s axis from the moment it lands, in the axis's steps. */
export const useScrubGesture = frame => {
  const setX = useSetScrubbedX();
  const lockSwipe = useContext(SwipeLock);
  const lastTick = useRef(null);
  // A chart can go away under the finger, and then its gesture never ends.
  useEffect(() => () => lockSwipe(false), [lockSwipe]);

  const moveTo = position => {
    const {from, to, step} = frame.axis;
    const x = Math.min(to, Math.max(from, Math.round(frame.valueAt(position) / step) * step));
    const tick = Math.round(x / Math.max(step, (to - from) / MOST_TICKS));
    if (lastTick.current !== null && tick !== lastTick.current) hapticTick();
    lastTick.current = tick;
    setX(x);
  };

  return usePanGesture({
    runOnJS: true,
    activeOffsetX: TAKES_OVER_AT,
    failOffsetY: GIVES_UP_AT,
    onBegin: event => {
      lockSwipe(true);
      moveTo(event.x);
    },
    onUpdate: event => moveTo(event.x),
    onFinalize: () => {
      lockSwipe(false);
      lastTick.current = null;
      setX(null);
    },
  });
};
