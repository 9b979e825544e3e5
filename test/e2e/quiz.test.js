import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {eventually} from '../support/backend.js';
import {openTab} from '../support/browser.js';
import {needs} from '../support/needs.js';
import {seasonScene} from '../support/seasonScene.js';

const KANA = /\p{Script=Katakana}/u;

// By its place, as its name changes with the language.
const openQuizTab = page => page.getByRole('tablist').last().getByRole('tab').nth(3).click();

describe('the quiz', needs('chromium'), () => {
  const {backend, openApp} = seasonScene();

  /** The backend's questions, each with its right answer and the path that its picture draws. */
  const solutionsIn = async locale => {
    const solve = async ({prompt, imageUrl, options, correctIndex}) => {
      const svg = imageUrl && (await (await backend.request(imageUrl)).text());
      return {prompt, path: svg?.match(/ d="(.+?)"/)[1], right: options[correctIndex]};
    };
    return Promise.all((await backend.get(`/quiz/${locale}`)).map(solve));
  };

  /** Plays by what is on screen, with the first `score` answers right. Gives what was asked. */
  const play = async (page, {locale, category, score}) => {
    const solutions = await solutionsIn(locale);
    const answers = page.getByTestId('quiz-answer').and(page.getByRole('button'));
    const paths = page.getByTestId('quiz-picture').locator('path');
    const asked = [];
    await page.getByTestId(`quiz-${category}`).click();
    while (asked.length < 10) {
      await answers.nth(3).waitFor();
      const options = await answers.allTextContents();
      const prompt = await page.getByTestId('quiz-prompt').textContent();
      const [path] = await paths.evaluateAll(all => all.map(each => each.getAttribute('d')));
      const solution = solutions.find(
        each => each.prompt === prompt && each.path === path && options.includes(each.right),
      );
      assert.ok(solution, `${prompt} ${options}`);
      const miss = asked.push(solution) > score ? 1 : 0;
      await answers.nth((options.indexOf(solution.right) + miss) % 4).click();
      await page.getByTestId('quiz-next').click();
    }
    return asked;
  };

  test('Acceptance 8: in Japanese, a round has 10 Japanese questions and its score is saved', async () => {
    const page = await openApp();
    await openTab(page, 'More');
    await page.getByRole('button', {name: /^Settings/}).click();
    await page.getByTestId('language').click();
    await page.getByRole('radio', {name: '日本語'}).click();
    await openQuizTab(page);

    const asked = await play(page, {locale: 'ja', category: 'mixed', score: 7});
    assert.equal(new Set(asked).size, 10);
    for (const {prompt} of asked) assert.match(prompt, KANA);
    assert.match(await page.getByTestId('quiz-score').textContent(), /7 \/ 10$/);

    await page.reload();
    await openQuizTab(page);
    assert.match(await page.getByTestId('quiz-mixed').textContent(), /7 \/ 10.+7 \/ 10/);
    assert.deepEqual(page.faults, []);
  });

  test('a downloaded pack plays with its pictures after a restart with no network', async () => {
    const page = await openApp();
    await openQuizTab(page);
    await eventually(() =>
      page.evaluate(() => Object.values(localStorage).join().includes('<svg')),
    );

    // The preview's own files stand for the installed app.
    await page.route(
      ({pathname}) => !pathname.startsWith('/preview/'),
      route => route.abort(),
    );
    await page.reload();
    await openQuizTab(page);
    await page
      .getByText(/^Offline/)
      .last()
      .waitFor();
    const asked = await play(page, {locale: 'en', category: 'circuit', score: 10});
    assert.equal(new Set(asked.map(({path}) => path)).size, 10);
    assert.match(await page.getByTestId('quiz-score').textContent(), /10 \/ 10$/);
    assert.deepEqual(page.faults, []);
  });
});
