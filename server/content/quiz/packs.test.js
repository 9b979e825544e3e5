import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {z} from 'zod';
import {grandPrixName} from '../../../core/grandPrixNames.js';
import {LOCALES} from '../../../core/locales.js';
import {QUESTION_CATEGORIES, questionsIn} from '../../../core/quiz.js';
import {QuizQuestion} from '../../../core/schemas/content.js';
import {runF1c, startTestBackend} from '../../../test/support/backend.js';
import {seasonWithResults} from '../../../test/support/content.js';
import {DATA, needs} from '../../../test/support/needs.js';

const answerOf = question => question.options[question.correctIndex];

/** What holds of the packs of any season. */
const testPacks = fill => {
  const on = {};
  before(async () => {
    Object.assign(on, await startTestBackend());
    await fill(on);
  });
  after(() => on.close());

  test('each language has 10 or more questions in each category, in its own words', async () => {
    const prompts = new Set();
    for (const locale of LOCALES) {
      const pack = z.array(QuizQuestion).parse(await on.get(`/quiz/${locale}`));
      assert.equal(new Set(pack.map(question => question.id)).size, pack.length);
      for (const question of pack) {
        assert.equal(question.locale, locale);
        assert.equal(new Set(question.options).size, 4);
        assert.doesNotMatch(question.prompt, /undefined|[{}]/);
      }
      for (const category of QUESTION_CATEGORIES) {
        assert.ok(questionsIn(pack, category).length >= 10, `${locale} ${category}`);
        prompts.add(questionsIn(pack, category)[0].prompt);
      }
      assert.equal(new Set(pack.map(question => question.correctIndex)).size, 4);
    }
    assert.equal(prompts.size, LOCALES.length * QUESTION_CATEGORIES.length);
  });

  test('exactly one of the four drivers drove for the team that year', async () => {
    const {drivers, teams, events} = await on.get('/seasons/2026');
    const seats = drivers.map(({id, teamId}) => ({driverId: id, teamId}));
    for (const {id} of events.flatMap(event => event.sessions)) {
      seats.push(...(await on.get(`/sessions/${id}/results`)));
    }
    for (const question of questionsIn(await on.get('/quiz/en'), 'driverTeam')) {
      const team = teams.find(({name}) => question.prompt.includes(name));
      const names = seats
        .filter(seat => seat.teamId === team.id)
        .map(seat => drivers.find(({id}) => id === seat.driverId).name);
      const right = question.options.filter(option => names.includes(option));
      assert.deepEqual(right, [answerOf(question)]);
    }
  });

  test('each circuit has a picture of its own, and neither it nor its address names it', async () => {
    const questions = questionsIn(await on.get('/quiz/en'), 'circuit');
    const {events} = await on.get('/seasons/2026');
    const pictures = new Set();
    for (const question of questions) {
      assert.match(question.id, /^[\da-f]{20}$/);
      assert.match(question.imageUrl, /^\/media\/quiz\/[\da-f]{20}\.svg$/);
      const response = await on.request(question.imageUrl);
      assert.match(response.headers.get('Content-Type'), /^image\/svg\+xml/);
      const svg = await response.text();
      const {circuitId} = events.find(event => event.circuitName === answerOf(question));
      assert.match(svg, /^<svg [^>]+><path d="M[\d. L]+Z" [^>]+\/><\/svg>$/);
      assert.ok(!svg.includes(circuitId));
      pictures.add(svg);
    }
    assert.equal(pictures.size, questions.length);
    assert.equal((await on.request('/media/quiz/monza.svg')).status, 404);
  });

  test("every Grand Prix's name is translated", async () => {
    for (const {year} of await on.get('/seasons')) {
      for (const event of (await on.get(`/seasons/${year}`)).events) {
        const untranslated = LOCALES.filter(locale => grandPrixName(event, locale) === event.name);
        assert.deepEqual(untranslated, ['en'], event.id);
      }
    }
  });
  return on;
};

describe("the demo's season, before any session has run", () => {
  const backend = testPacks(({operate}) => operate('season.import', seasonWithResults()));

  test('a regional tag gets its language, and an unknown language English', async () => {
    assert.deepEqual(await backend.get('/quiz/pt-BR'), await backend.get('/quiz/pt'));
    assert.deepEqual(await backend.get('/quiz/ko'), await backend.get('/quiz/en'));
  });
});

describe('F1DB, 2023 to 2026', needs('data'), () => {
  testPacks(({store}) => runF1c(['import', join(DATA, 'f1db'), '--store', store]));
});
