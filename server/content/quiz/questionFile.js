import {FALLBACK_LOCALE, LOCALES} from '../../../core/locales.js';
import {QUESTION_CATEGORIES} from '../../../core/quiz.js';
import {readCsv} from '../../csv.js';
import {parseOrRefuse, Refusal} from '../../errors.js';
import {ImportedQuestion} from '../inputs.js';
import {localeNamed} from '../languages.js';

const wrongColumn = number => ({required: true, aliases: [`wrong answer ${number}`]});

const COLUMNS = {
  category: {required: true},
  locale: {aliases: ['language', 'lang']},
  prompt: {required: true, aliases: ['question']},
  correct: {required: true, aliases: ['answer', 'correct answer', 'right answer']},
  wrong1: wrongColumn(1),
  wrong2: wrongColumn(2),
  wrong3: wrongColumn(3),
  circuit: {aliases: ['circuit id', 'image', 'image url', 'picture']},
};

// Each category's id, and its names in the app, as bare letters.
const CATEGORIES = new Map([
  ...['circuit', 'circuits', 'circuitlayout', 'circuitlayouts'].map(name => [name, 'circuit']),
  ...['driverteam', 'driverbyteam'].map(name => [name, 'driverTeam']),
]);

// Chinese and Japanese keyboards type full-width letters.
const folded = text => text.normalize('NFKC').toLowerCase();

// Text pasted from a page has line breaks, and no-break spaces at which a phone cannot wrap it.
const plain = text => text.replace(/\s+/g, ' ');

const unknown = (column, value, known) =>
  new Refusal(`${column}: "${value}" is none of ${known.join(', ')}`);

const questionOf = (row, origin) => {
  const category = CATEGORIES.get(folded(row.category).replace(/[^a-z]/g, ''));
  if (!category) throw unknown('category', row.category, QUESTION_CATEGORIES);
  const locale = localeNamed(row.locale || FALLBACK_LOCALE);
  if (!locale) throw unknown('locale', row.locale, LOCALES);
  const empty = Object.keys(COLUMNS).find(name => COLUMNS[name].required && !row[name]);
  if (empty) throw new Refusal(`${empty} is empty`);

  return parseOrRefuse(ImportedQuestion, {
    origin,
    category,
    locale,
    prompt: plain(row.prompt),
    circuitId: folded(row.circuit).replace(/[\s_]+/g, '-') || null,
    correct: plain(row.correct),
    wrong: [row.wrong1, row.wrong2, row.wrong3].map(plain),
  });
};

/** The questions in an operator's CSV file, as operation 'quiz.import' takes them. */
export const readQuestionFile = async path => {
  const rows = await readCsv(path, {columns: COLUMNS});
  if (rows.length === 0) throw new Refusal(`${path} has no questions under its header`);
  return rows.map(row => {
    const origin = `${path} line ${row.line}`;
    try {
      return questionOf(row, origin);
    } catch (cause) {
      throw new Refusal(`${origin}: ${cause.message}`, {cause});
    }
  });
};
