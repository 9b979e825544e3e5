export const QUESTION_CATEGORIES = ['circuit', 'driverTeam'];
export const ROUND_CATEGORIES = [...QUESTION_CATEGORIES, 'mixed'];
export const ROUND_LENGTH = 10;
export const ANSWER_COUNT = 4;
export const QUESTION_SECONDS = 15;

const shuffled = list =>
  list
    .map(item => ({item, lot: Math.random()}))
    .sort((a, b) => a.lot - b.lot)
    .map(({item}) => item);

const withOptionsShuffled = question => {
  const options = shuffled(question.options);
  const correctIndex = options.indexOf(question.options[question.correctIndex]);
  return {...question, options, correctIndex};
};

export const questionsIn = (pack, category) =>
  pack.filter(question => category === 'mixed' || question.category === category);

export const fillsRound = (pack, category) => questionsIn(pack, category).length >= ROUND_LENGTH;

/**
 * A round from a pack. Questions in another language only fill a gap, and a mixed round takes from
 * each category in turn.
 */
export const drawRound = (pack, {category, locale}) => {
  const pool = shuffled(questionsIn(pack, category));
  const drawn = QUESTION_CATEGORIES.flatMap(each =>
    questionsIn(pool, each).map((question, turn) => ({
      question,
      turn,
      foreign: question.locale !== locale,
    })),
  )
    .sort((a, b) => a.foreign - b.foreign || a.turn - b.turn)
    .slice(0, ROUND_LENGTH);
  return shuffled(drawn).map(({question}) => withOptionsShuffled(question));
};

/** For each answer so far, whether it is right. An answer is an option's index, or null if late. */
export const marksOf = (questions, answers) =>
  answers.map((answer, index) => answer === questions[index].correctIndex);

export const scoreOf = marks => marks.filter(Boolean).length;
