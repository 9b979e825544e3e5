import {AppState} from 'react-native';

// iOS passes through "inactive" for a glance at the notifications, which is not worth stopping for.
const isShown = state => state !== 'background';

/** Runs `start` while the app is on screen, and the function it returns when the app leaves. */
export const whileInForeground = start => {
  let stop = null;
  const follow = state => {
    if (isShown(state) === Boolean(stop)) return;
    stop?.();
    stop = isShown(state) ? start() : null;
  };
  const subscription = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  return () => {
    subscription.remove();
    follow('background');
  };
};
