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

/** Two questions about one team's drivers differ only in their answers. */
const lookOf = ({prompt, imageUrl}) => `${prompt} ${imageUrl}`;

/** The questions in lists of those that look alike, longest list first. */
const byLook = questions => {
  const lists = new Map();
  for (const question of questions) {
    lists.set(lookOf(question), [...(lists.get(lookOf(question)) ?? []), question]);
  }
  return [...lists.values()].sort((a, b) => b.length - a.length);
};

/** In random order, but with no look coming again before every other has come. */
const freshFirst = questions =>
  shuffled(byLook(shuffled(questions)))
    .flatMap(alike => alike.map((question, repeat) => ({question, repeat})))
    .sort((a, b) => a.repeat - b.repeat)
    .map(({question}) => question);

/** Dealt into every other place, so that those which look alike are not neighbours. */
const spreadOut = questions => {
  const deck = byLook(shuffled(questions)).flat();
  const half = Math.ceil(deck.length / 2);
  return deck.map((_, place) => deck[(place % 2) * half + Math.floor(place / 2)]);
};

/**
 * A round from a pack. Questions in another language only fill a gap, and a mixed round takes from
 * each category in turn.
 */
export const drawRound = (pack, {category, locale}) => {
  const pool = freshFirst(questionsIn(pack, category));
  const drawn = QUESTION_CATEGORIES.flatMap(each =>
    questionsIn(pool, each).map((question, turn) => ({
      question,
      turn,
      foreign: question.locale !== locale,
    })),
  )
    .sort((a, b) => a.foreign - b.foreign || a.turn - b.turn)
    .slice(0, ROUND_LENGTH);
  return spreadOut(drawn.map(({question}) => question)).map(withOptionsShuffled);
};

/** For each answer so far, whether it is right. An answer is an option's index, or null if late. */
export const marksOf = (questions, answers) =>
  answers.map((answer, index) => answer === questions[index].correctIndex);

export const scoreOf = marks => marks.filter(Boolean).length;
