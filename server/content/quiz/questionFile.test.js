import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {fileWith} from '../../../test/support/feed.js';
import {readQuestionFile} from './questionFile.js';

const HEADER = 'category,locale,prompt,correct,wrong1,wrong2,wrong3,circuit';

const SPA = {
  category: 'circuit',
  locale: 'de',
  prompt: 'Wie lang ist die Runde?',
  circuitId: 'spa-francorchamps',
  correct: '7,004',
  wrong: ['5,793', '3,337', '06,0'],
};

const read = async text =>
  (await readQuestionFile(fileWith(text, 'quiz.csv'))).map(({origin, ...question}) => question);

test('a file gives the same questions however it was saved or typed', async () => {
  const answers = '"7,004","5,793","3,337","06,0"';
  for (const text of [
    `${HEADER}\ncircuit,de,Wie lang ist die Runde?,${answers},spa-francorchamps`,
    `${HEADER}\nｃｉｒｃｕｉｔ,ｄｅ,"Wie\u00A0lang  ist\ndie Runde?",${answers},Ｓｐａ－Francorchamps`,
    [
      '\uFEFFMein Quiz;;;',
      'Picture;Question;Answer;Wrong answer 1;WRONG 2;wrong_3;Language;Category;Notes',
      ';;;;;;;;',
      'Spa Francorchamps;Wie lang ist die Runde? ;7,004;5,793;3,337;06,0;Deutsch;Circuit layouts;ok',
    ].join('\r\n'),
  ]) {
    assert.deepEqual(await read(text), [SPA]);
  }
});

test('without those columns, a question is in English and has no picture', async () => {
  const [question] = await read(
    'category,prompt,correct,wrong1,wrong2,wrong3\nDriver by team,Who?,A,B,C,D',
  );
  assert.deepEqual(
    [question.category, question.locale, question.circuitId],
    ['driverTeam', 'en', null],
  );
});

test('a prompt keeps its separators, quotes and markup as text', async () => {
  const words = fc.string({unit: fc.constantFrom(...'a1é鈴,;|"\'<>={}'), minLength: 1});
  const isKept = async list => {
    const prompt = list.join(' ');
    const [question] = await read(
      `${HEADER}\ncircuit,en,"${prompt.replaceAll('"', '""')}",A,B,C,D,`,
    );
    assert.equal(question.prompt, prompt);
  };
  await fc.assert(fc.asyncProperty(fc.array(words, {minLength: 1}), isKept), {seed: 6});
});

test('a faulty row is refused with its line and cause', async () => {
  for (const [row, cause] of [
    ['mixed,en,Who?,A,B,C,D,', /line 2: category: "mixed" is none of circuit, driverTeam/],
    ['circuit,ko,Who?,A,B,C,D,', /line 2: locale: "ko" is none of en, /],
    ['circuit,en,,A,B,C,D,', /line 2: prompt is empty/],
    [`circuit,en,${'x'.repeat(301)},A,B,C,D,`, /line 2: prompt: over 300 characters/],
    ['circuit,en,Who?,Lando Norris,B,lando\u00A0norris,D,', /line 2: two of the four answers/],
    ['', /has no questions/],
  ]) {
    await assert.rejects(read(`${HEADER}\n${row}`), cause);
  }
});
