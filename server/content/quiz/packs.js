import {FALLBACK_LOCALE} from '../../../core/locales.js';
import {fillsRound, QUESTION_CATEGORIES, questionsIn} from '../../../core/quiz.js';
import {markChanged} from '../../db/meta.js';
import {insertRows} from '../../db/rows.js';
import {Refusal} from '../../errors.js';
import {LIMITS} from '../../limits.js';
import {opaqueId} from '../opaqueId.js';
import {phrase} from '../phrases/index.js';
import {imageUrlOf, knownOutlines} from './outlines.js';
import {scrambled, seasonQuestions} from './seasonQuestions.js';

const describeQuestion = ({id, category, locale, prompt, layoutId, correct, wrong}) => {
  const options = scrambled([correct, ...wrong], id);
  const imageUrl = layoutId ? imageUrlOf(layoutId) : null;
  return {id, category, locale, prompt, imageUrl, options, correctIndex: options.indexOf(correct)};
};

const newestLayoutOf = (circuitId, outlines) =>
  outlines.find(outline => outline.circuitId === circuitId)?.layoutId;

/** The operator's questions, but for any whose circuit the calendar has lost since. */
const readImported = async (db, locale, outlines) => {
  const rows = await db.query('select * from quiz_questions where locale = $1 order by id', [
    locale,
  ]);
  return rows
    .map(row => ({...row, layoutId: row.circuitId && newestLayoutOf(row.circuitId, outlines)}))
    .filter(({circuitId, layoutId}) => layoutId || !circuitId)
    .map(describeQuestion);
};

/** QuizQuestion[] in a language, with English ones for a category that would not fill a round. */
export const readPack = async (context, locale) => {
  const translate = question => {
    const prompt = phrase(locale, `${question.category}Question`, question.values);
    return describeQuestion({...question, locale, prompt});
  };
  const outlines = await knownOutlines(context);
  const pack = [
    ...(await seasonQuestions(context)).map(translate),
    ...(await readImported(context.db, locale, outlines)),
  ];
  const short = QUESTION_CATEGORIES.filter(category => !fillsRound(pack, category));
  if (short.length === 0 || locale === FALLBACK_LOCALE) return pack;
  const english = await readImported(context.db, FALLBACK_LOCALE, outlines);
  return [...pack, ...short.flatMap(category => questionsIn(english, category))];
};

const rowOf = ({category, locale, prompt, circuitId, correct, wrong, origin}, outlines) => {
  if (circuitId && !newestLayoutOf(circuitId, outlines)) {
    throw new Refusal(`${origin}: no outline is known of a circuit with the id "${circuitId}"`);
  }
  const id = opaqueId(category, locale, prompt, circuitId ?? '', correct, ...wrong.toSorted());
  return {id, category, locale, prompt, circuitId, correct, wrong};
};

const checkPackSize = async (tx, locale, outlines) => {
  const bytes = Buffer.byteLength(JSON.stringify(await readImported(tx, locale, outlines)));
  if (bytes <= LIMITS.quizBytesPerLanguage) return;
  throw new Refusal(
    `Too many questions in "${locale}" for phones to keep offline: ${bytes} bytes, and the limit is ${LIMITS.quizBytesPerLanguage}`,
  );
};

/** Adds the operator's questions, each once. With `replace`, those imported before are removed. */
export const importQuestions = async (context, {questions, replace}) => {
  const outlines = await knownOutlines(context);
  const all = questions.map(question => rowOf(question, outlines));
  const rows = [...new Map(all.map(row => [row.id, row])).values()];
  const locales = [...new Set(rows.map(row => row.locale))];
  await context.db.transaction(async tx => {
    if (replace) await tx.query('delete from quiz_questions');
    await insertRows(tx, 'quiz_questions', rows, {key: ['id']});
    for (const locale of locales) await checkPackSize(tx, locale, outlines);
    await markChanged(tx);
  });
  return {count: rows.length, locales};
};
