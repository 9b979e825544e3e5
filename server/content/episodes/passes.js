/* Which of a race's passes an episode shows. */

const MOST_OF_ONE_PAIR = 2;
// A pass that was later answered matters like one made this many places further back.
const ANSWERED_PLACES = 2.5;

const pairOf = ({numbers}) => numbers.toSorted().join();

/** The `count` passes that mattered most: near the front, and the last word between two cars. */
export const mainPasses = (passes, count) => {
  const lastOfPair = new Map(passes.map(pass => [pairOf(pass), pass]));
  const rankOf = pass =>
    pass.position + (lastOfPair.get(pairOf(pass)) === pass ? 0 : ANSWERED_PLACES);
  const ranked = passes.toSorted((a, b) => rankOf(a) - rankOf(b) || b.t - a.t);
  const isFresh = (pass, index) =>
    ranked.slice(0, index).filter(other => pairOf(other) === pairOf(pass)).length <
    MOST_OF_ONE_PAIR;
  return ranked.filter(isFresh).slice(0, count);
};
