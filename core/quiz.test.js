import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {drawRound, marksOf, questionsIn, ROUND_CATEGORIES, scoreOf} from './quiz.js';

const questionsOf = (count, category, locale) =>
  Array.from({length: count}, (_, n) => ({
    id: `${category}-${locale}-${n}`,
    category,
    locale,
    prompt: `${category} ${locale} ${n}`,
    options: ['a', 'b', 'c'].toSpliced(n % 4, 0, 'right'),
    correctIndex: n % 4,
  }));

test('a round has 10 different questions, keeps their answers, and takes English last', () => {
  const few = fc.nat(12);
  const isFair = (circuits, drivers, category) => {
    const own = [
      ...questionsOf(circuits, 'circuit', 'ja'),
      ...questionsOf(drivers, 'driverTeam', 'ja'),
    ];
    const english = [...questionsOf(10, 'circuit', 'en'), ...questionsOf(10, 'driverTeam', 'en')];
    const round = drawRound([...english, ...own], {category, locale: 'ja'});
    assert.equal(new Set(questionsIn(round, category).map(({id}) => id)).size, 10);
    assert.ok(round.every(({options, correctIndex}) => options[correctIndex] === 'right'));
    assert.equal(
      round.filter(({locale}) => locale === 'ja').length,
      Math.min(10, questionsIn(own, category).length),
    );
  };
  fc.assert(fc.property(few, few, fc.constantFrom(...ROUND_CATEGORIES), isFair), {seed: 8});
});

test('a mixed round takes five from each category, however uneven the pack', () => {
  const pack = [...questionsOf(200, 'circuit', 'en'), ...questionsOf(6, 'driverTeam', 'en')];
  assert.equal(
    questionsIn(drawRound(pack, {category: 'mixed', locale: 'en'}), 'circuit').length,
    5,
  );
});

test('a prompt comes twice only when the pack has too few, and then not twice running', () => {
  const isVaried = teams => {
    const pack = questionsOf(2 * teams, 'driverTeam', 'en').map((question, n) => ({
      ...question,
      prompt: `Who drives for team ${n % teams}?`,
    }));
    const prompts = drawRound(pack, {category: 'driverTeam', locale: 'en'}).map(
      each => each.prompt,
    );
    assert.equal(new Set(prompts).size, Math.min(10, teams));
    assert.ok(prompts.every((prompt, place) => prompt !== prompts[place - 1]));
  };
  fc.assert(fc.property(fc.integer({min: 5, max: 11}), isVaried), {seed: 8});
});

test('a timeout is wrong, also when the first option is the right one', () => {
  const marks = marksOf(questionsOf(3, 'circuit', 'en'), [null, 1, 0]);
  assert.deepEqual(marks, [false, true, false]);
  assert.equal(scoreOf(marks), 1);
});
