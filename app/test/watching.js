/* A stored race on the Watch screen. */
import {fireEvent, screen} from '@testing-library/react-native';
import {LAP_S, timeAt, timelineRoutes} from './madeUpRace';
import {press, renderApp, wait} from './renderApp';
import {makeLaps, NORRIS, timingRoutes} from './timing';

export const RACE = '2026-china-race';

/** The leader's 50 laps, as `makeFrame` runs them. */
const LAPS = makeLaps(
  RACE,
  Array.from({length: 50}, (_, index) => [
    NORRIS,
    index + 1,
    [20_000, 20_000, 20_000],
    {position: 1, endedAt: timeAt((index + 1) * LAP_S)},
  ]),
);

/** The routes of the race, with changes to its `header`, and its `stops`. */
export const stored = ({stops, ...header} = {}) => ({
  ...timingRoutes(RACE, {laps: LAPS, stops}),
  ...timelineRoutes({id: RACE, lastSecond: () => 50 * LAP_S, ...header}),
});

export const settle = async () => {
  await wait(50);
  await wait(50);
};

/** Starts the app, and opens the race from the Live tab. */
export const watch = async ({offline = false, ...options}) => {
  const backend = await renderApp(options);
  await press(/^Live, tab/);
  await screen.findByText('No session running');
  backend.offline = offline;
  await press('Watch the latest session');
  await settle();
  return backend;
};

export const scrubTo = async seconds => {
  fireEvent(screen.getByTestId('slider'), 'slidingComplete', seconds);
  await wait(50);
};
