/* A story in words: its title and its subtitles, in every language. */
import {grandPrixName} from '../../../core/grandPrixNames.js';
import {inEveryLanguage, phrase} from '../phrases/index.js';
import {writeWebVtt} from './webVtt.js';

// A cue keeps clear of the wipes between scenes.
const MARGIN_S = 0.2;

const passKeyOf = ({position, cars: [passer], fromS}, scenes) => {
  if (position > 1) return 'overtake';
  const hasLed = scenes.some(
    scene => scene.fromS < fromS && (scene.position ?? 1) === 1 && scene.cars[0] === passer,
  );
  return hasLed ? 'overtakeToRegainLead' : 'overtakeForLead';
};

const phraseKeyOf = (scene, {type, winner, scenes}) => {
  const {kind, cars} = scene;
  if (kind === 'title') return `intro${type}`;
  if (kind === 'pass') return passKeyOf(scene, scenes);
  return kind === 'finish' && cars[0] !== winner ? 'finishOverturned' : kind;
};

const cueOf = (scene, story, locale) => {
  const [first, second, third] = scene.cars.map(car => car.name);
  const text = phrase(locale, phraseKeyOf(scene, story), {
    first,
    second,
    third,
    lap: scene.lap,
    position: scene.position,
    winner: story.winner.name,
    team: story.winner.team,
    grandPrix: grandPrixName(story.event, locale),
    year: story.event.season,
  });
  return {fromS: scene.fromS + MARGIN_S, toS: scene.toS - MARGIN_S, text};
};

export const scriptOf = story => ({
  title: inEveryLanguage(locale => phrase(locale, `title${story.theme}`)),
  subtitles: inEveryLanguage(locale =>
    writeWebVtt(story.scenes.map(scene => cueOf(scene, story, locale))),
  ),
});
