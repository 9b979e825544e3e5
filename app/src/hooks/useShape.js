import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

const TABLET_FROM = 600;
const SHORT_UNDER = 700;

/**
 * The room that the app has: its `width` between the notches, and whether it is `onSide` (wider
 * than tall), a `tablet`, or `short`, as a small phone is and any phone on its side.
 */
export const useShape = () => {
  const {width, height} = useSafeAreaFrame();
  const {left, right} = useSafeAreaInsets();
  return {
    width: width - left - right,
    onSide: width > height,
    tablet: Math.min(width, height) >= TABLET_FROM,
    short: height < SHORT_UNDER,
  };
};
