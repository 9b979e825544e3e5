import {screen} from '@testing-library/react-native';
import {reply} from '../../test/fakeBackend';
import {press, renderApp, wait} from '../../test/renderApp';
import {
  eventOf,
  finishedAt,
  makeSeason,
  NOW,
  seasonOfEvents,
  seasonRoutes,
} from '../../test/season';
import {store} from '../store';

const inSeconds = seconds => new Date(NOW + seconds * 1000).toISOString();

const POLL = {
  eventId: '2026-china',
  state: 'open',
  opensAt: inSeconds(-5),
  closesAt: inSeconds(60),
  tallies: {'lando-norris': 2},
};
const COUNTED = {...POLL, tallies: {'lando-norris': 2, 'lewis-hamilton': 1}};

const openScreen = async (routes, settings) => {
  const backend = await renderApp({
    routes: {'/polls': [POLL], '/fan-votes': [], ...routes},
    settings,
  });
  await press(/^More, tab/);
  await press(/^Driver of the Day/);
  await wait(100);
  return backend;
};

const voteForHamilton = async () => {
  await press(/Lewis Hamilton/, 'radio');
  await press('Vote for Lewis Hamilton');
  await wait(100);
};

const keptVote = () => store.getState().votes.byEvent[POLL.eventId];

test('a vote is kept only once the backend has answered, and then shows the percentages', async () => {
  let answer;
  const backend = await openScreen({
    'POST /votes': () => new Promise(resolve => (answer = resolve)),
  });
  expect(screen.queryByText(/%/)).toBeNull();
  await voteForHamilton();
  expect(keptVote()).toBeUndefined();
  expect(backend.requests.find(({method}) => method === 'POST').body).toEqual({
    eventId: '2026-china',
    driverId: 'lewis-hamilton',
    installId: store.getState().settings.installId,
  });

  answer(reply(201, COUNTED));
  expect(await screen.findByLabelText('Lewis Hamilton, 33.3%, Your vote')).toBeVisible();
  expect(screen.getByLabelText('Lando Norris, 66.7%')).toBeVisible();
  expect(keptVote().driverId).toBe('lewis-hamilton');
});

test('a 409 ends the ballot, without claiming that this pick was the one counted', async () => {
  await openScreen({'/polls': [COUNTED], 'POST /votes': () => reply(409, {code: 'already_voted'})});
  await voteForHamilton();
  expect(screen.getByText('You have already voted in this race.')).toBeVisible();
  expect(screen.getByLabelText('Lewis Hamilton, 33.3%')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  [403, 'Voting closed'],
  [429, /wasn’t counted: too many have come from this network/],
  [503, 'Voting unavailable'],
])('a %i shows "%s" and keeps no vote', async (status, text) => {
  await openScreen({'POST /votes': () => reply(status, {code: 'refused'})});
  await voteForHamilton();
  expect(screen.getByText(text)).toBeVisible();
  expect(keptVote()).toBeUndefined();
});

test('"Clear my data" keeps the installId until the poll that it voted in has closed', async () => {
  const installId = () => store.getState().settings.installId;
  const backend = await openScreen({'POST /votes': () => reply(201, COUNTED)});
  await voteForHamilton();
  const voter = installId();
  await press('Back');
  await press(/^Settings/);
  backend.offline = true;
  for (let times = 0; times < 2; times++) {
    await press('Clear my data');
    await press('Clear everything');
    await wait(500);
    expect([keptVote(), installId()]).toEqual([undefined, voter]);
  }
  backend.offline = false;
  await wait(6000);
  expect(installId()).toBe(voter);

  backend.routes['/polls'] = [{...COUNTED, state: 'closed'}];
  backend.status.revision++;
  await wait(6000);
  expect(installId()).toEqual(expect.not.stringMatching(voter));
  expect(installId()).toHaveLength(voter.length);
});

test('offline, voting is unavailable, and the poll still closes on time', async () => {
  const backend = await openScreen();
  backend.offline = true;
  await wait(6000);
  expect(screen.getByText('Voting unavailable')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
  await wait(55_000);
  expect(screen.getByText('Voting closed')).toBeVisible();
});

test('on TV delay, the poll does not give away that the race is over', async () => {
  const season = makeSeason();
  Object.assign(season.events[0].sessions[2], {
    startUtc: inSeconds(-5400),
    resultsAt: inSeconds(0),
  });
  await openScreen({'/seasons/2026': season}, {tvDelayS: 40});
  expect(screen.queryByText('Voting open')).toBeNull();
  await wait(41_000);
  expect(await screen.findAllByRole('radio')).toHaveLength(4);
});

test("the history has our poll's winner, else the official one, else says what is missing", async () => {
  const raceOf = (name, index) => {
    const start = `2026-03-0${index + 1}T12:00:00Z`;
    const state = name === 'Pending' ? {state: 'finished'} : finishedAt(start);
    return eventOf({
      id: `2026-${name.toLowerCase()}`,
      round: index + 1,
      name: `${name} GP`,
      circuitId: 'suzuka',
      sessions: [['Race', start, state]],
    });
  };
  const official = eventId => [
    {eventId, driverId: 'oscar-piastri', percentage: 31},
    {eventId, driverId: 'charles-leclerc', percentage: 12.4},
  ];
  await openScreen({
    ...seasonRoutes(seasonOfEvents(['Neither', 'Official', 'Ours', 'Pending'].map(raceOf))),
    '/polls': [{...COUNTED, eventId: '2026-ours', state: 'published'}],
    '/fan-votes': ['2026-ours', '2026-official'].flatMap(official),
  });

  const [, ...rows] = screen.getAllByText(/ GP$/).map(text => text.props.children);
  expect(rows).toEqual(['Ours GP', 'Official GP', 'Neither GP', 'Pending GP']);
  expect(screen.getByTestId('winner-2026-ours')).toHaveTextContent(/Lando Norris3 votes.*66\.7%/);
  expect(screen.getByTestId('winner-2026-official')).toHaveTextContent(
    /Oscar PiastriOfficial fan vote31\.0%/,
  );
  expect(screen.getByText('Vote figures not available')).toBeVisible();
  expect(screen.getByText('Results not in yet')).toBeVisible();
  expect(screen.queryByText('No vote was held')).toBeNull();
  await press(/Official GP/);
  expect(await screen.findByLabelText('Charles Leclerc, 12.4%')).toBeVisible();
});
