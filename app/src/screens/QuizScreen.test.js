import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {press, renderApp, wait} from '../../test/renderApp';
import {store} from '../store';
import {settingsChanged} from '../store/settings';

const PICTURE = '/media/quiz/loop.svg';

const questionsOf = (count, category, locale = 'en') =>
  Array.from({length: count}, (_, n) => ({
    id: `${category.toLowerCase()}-${locale}-${n}`,
    category,
    locale,
    prompt: `${locale} question ${n}`,
    imageUrl: category === 'circuit' ? PICTURE : null,
    options: ['Miss 1', 'Hit', 'Miss 2', 'Miss 3'],
    correctIndex: 1,
  }));

const FULL_PACK = [...questionsOf(10, 'circuit'), ...questionsOf(10, 'driverTeam')];
const picture = () => new Response('<svg viewBox="0 0 9 9"><path d="M0 0L9 9L0 9Z"/></svg>');

const openQuiz = async routes => {
  const backend = await renderApp({routes: {'/quiz/en': FULL_PACK, [PICTURE]: picture, ...routes}});
  await press(/^Quiz, tab/);
  await wait(100);
  return backend;
};

const playScoring = async score => {
  await wait(500);
  for (let number = 1; number <= 10; number++) {
    await press(number <= score ? 'Hit' : 'Miss 2');
    await press(number < 10 ? 'Next' : 'See score');
  }
};

test('a round shows its score, and a worse one leaves the best score standing', async () => {
  await openQuiz();
  await press(/Driver by team/);
  await playScoring(7);
  expect(screen.getByLabelText('Your score, 7 out of 10')).toBeVisible();
  expect(screen.getByText('New best')).toBeVisible();

  // The second tap of a double tap on "See score" falls on this button.
  await press('Done');
  await wait(500);
  await press('Play again');
  await playScoring(4);
  expect(screen.getByLabelText('Your score, 4 out of 10')).toBeVisible();
  expect(screen.queryByText('New best')).toBeNull();

  await wait(500);
  await press('Done');
  const card = within(screen.getByTestId('quiz-driverTeam'));
  expect(card.getByLabelText('Best score, 7 out of 10')).toBeVisible();
  expect(card.getByLabelText('Last round, 4 out of 10')).toBeVisible();
  expect(screen.getAllByText('Not played yet')).toHaveLength(2);
});

test('after 15 s a question takes no answer, and the next has its own 15 s', async () => {
  await openQuiz();
  await press(/Circuit layouts/);
  await wait(14_900);
  expect(screen.getByRole('button', {name: 'Hit'})).toBeEnabled();
  await wait(100);
  expect(screen.getByText('Time’s up')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Hit'})).toBeNull();

  await press('Next');
  expect(screen.getByLabelText('15 seconds left')).toBeVisible();
  await press('Hit');
  await wait(16_000);
  expect(screen.getByText('Correct')).toBeVisible();
});

test('a category with fewer than 10 questions cannot be started', async () => {
  await openQuiz({'/quiz/en': FULL_PACK.slice(1)});
  expect(screen.getByRole('button', {name: /Circuit layouts/})).toBeDisabled();
  expect(screen.getByRole('button', {name: /Mixed/})).toBeEnabled();
});

test('a backend with no questions says when they come', async () => {
  await openQuiz({'/quiz/en': []});
  expect(screen.getByText(/The quiz arrives with the season/)).toBeVisible();
});

test('a pack is not offered until its pictures have come too', async () => {
  const backend = await openQuiz({[PICTURE]: undefined});
  expect(screen.queryByText('Circuit layouts')).toBeNull();
  backend.routes[PICTURE] = picture;
  await press('Try again');
  await press(/Circuit layouts/);
  expect(screen.getByLabelText('Outline of a circuit')).toBeVisible();
});

test('the quiz plays offline, though its tab was never opened', async () => {
  const backend = await renderApp({routes: {'/quiz/en': FULL_PACK, [PICTURE]: picture}});
  await wait(4000);
  backend.offline = true;
  await press(/^Quiz, tab/);
  await press(/Circuit layouts/);
  expect(screen.getByLabelText('Outline of a circuit')).toBeVisible();
});

test('offline, the English pack stands in for a language that was never downloaded', async () => {
  const backend = await openQuiz();
  backend.offline = true;
  await act(async () => store.dispatch(settingsChanged({locale: 'ja'})));
  await wait(5000);
  fireEvent.press(screen.getByTestId('quiz-mixed'));
  expect(await screen.findByText(/^en question/)).toBeVisible();
});
