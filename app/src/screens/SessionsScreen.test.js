import {fireEvent, screen} from '@testing-library/react-native';
import {reply} from '../../test/fakeBackend';
import {region} from '../../test/fakeLocalize';
import {labels, openSession, show} from '../../test/openSession';
import {renderApp, wait} from '../../test/renderApp';
import {eventOf, makeSeason, seasonOfEvents, seasonRoutes} from '../../test/season';

const openSessions = async routes => {
  const backend = await renderApp({routes});
  await show(/^Sessions, tab/);
  return backend;
};

test('opens at the next weekend, and any other opens to its sessions and their states', async () => {
  const season = makeSeason();
  const [practice, qualifying] = season.events[0].sessions;
  Object.assign(practice, {resultSource: null, resultsAt: null});
  qualifying.resultSource = 'provisional';
  await openSessions(seasonRoutes(season));

  expect(screen.getByRole('button', {expanded: true})).toHaveTextContent(/Up nextJapanese/);
  expect(screen.getByTestId('2026-japan-race')).toHaveTextContent(/^RaceSun,? 29 Mar, 06:00$/);
  expect(screen.queryByTestId('2026-china-race')).toBeNull();
  await show(/^Round 1/);
  expect(screen.getByTestId('2026-china-fp1')).toHaveTextContent(/Results not in yet/);
  expect(screen.getByTestId('2026-china-q')).toHaveTextContent(/Provisional/);
  expect(screen.getByTestId('2026-china-race')).toHaveTextContent(/Results, replay/);
});

test("shows the season being run, not next year's calendar, until that is picked", async () => {
  const sessions = [['Race', '2027-06-06T13:00:00Z']];
  await openSessions({
    '/seasons': [2026, 2027].map(year => ({year, rounds: 2})),
    '/seasons/2027': seasonOfEvents([
      eventOf({
        id: '2027-monaco',
        round: 1,
        name: 'Monaco Grand Prix',
        circuitId: 'monaco',
        sessions,
      }),
    ]),
  });
  expect(screen.getByText('Japanese Grand Prix')).toBeVisible();
  await show('Season, 2026');
  await show('2027', 'radio');
  expect(screen.getByTestId('2027-monaco-race')).toBeVisible();
});

test.each([
  ['America/Los_Angeles', /19\sNov – 21\sNov/, /Sat,? 21 Nov/],
  ['Europe/Berlin', /20\sNov – 22\sNov/, /Sun,? 22 Nov/],
])("in %s, Las Vegas's days are those of its sessions", async (timeZone, days, raceDay) => {
  region.timeZone = timeZone;
  const sessions = [
    ['FP1', '2026-11-20T00:30:00Z'],
    ['Race', '2026-11-22T04:00:00Z'],
  ];
  const event = eventOf({
    id: '2026-las-vegas',
    round: 1,
    name: 'Las Vegas',
    circuitId: 'las-vegas',
    sessions,
  });
  await openSessions(
    seasonRoutes(seasonOfEvents([{...event, startDate: '2026-11-19', raceDate: '2026-11-21'}])),
  );
  expect(screen.getByRole('button', {expanded: true})).toHaveTextContent(days);
  expect(screen.getByTestId('2026-las-vegas-race')).toHaveTextContent(raceDay);
});

test('a failed calendar can be tried again, and an empty one says so', async () => {
  const backend = await openSessions({'/seasons': () => reply(500)});
  await wait(2000);
  expect(screen.getByText('That didn’t load')).toBeVisible();
  backend.routes['/seasons'] = [];
  await show('Try again');
  expect(screen.getByText('No season yet')).toBeVisible();
});

test('after a cancellation renumbers the rounds, saved results stay with their event', async () => {
  const season = makeSeason();
  const backend = await openSession('2026-china-race', {routes: seasonRoutes(season)});
  const before = labels(/^P\d, /);
  await show('Back');

  const [china, japan] = season.events;
  china.round = 2;
  japan.round = null;
  japan.sessions.forEach(session => (session.state = 'cancelled'));
  backend.status.revision++;
  await wait(6000);
  backend.offline = true;
  await wait(6000);

  expect(screen.getByRole('button', {name: /Chinese/})).toHaveTextContent(/^Round 2/);
  fireEvent.press(screen.getByTestId('2026-china-race'));
  expect(before).toHaveLength(4);
  expect(labels(/^P\d, /)).toEqual(before);
  await show('Back');
  fireEvent.press(screen.getByTestId('2026-japan-race'));
  expect(screen.getByText('Session cancelled')).toBeVisible();
});
