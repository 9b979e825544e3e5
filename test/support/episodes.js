import {withOperator} from '../../server/cli/operator.js';
import {tellRace} from '../../server/content/episodes/story.js';

/** The text of each one-line cue of a WebVTT file. */
export const cuesOf = webVtt => [...webVtt.matchAll(/-->.*\n(.*)/g)].map(([, text]) => text);

/** The story that `f1c episode render` would draw from a running backend's store. */
export const storyIn = async (store, id) =>
  tellRace(await withOperator({store}, operate => operate('episode.source', {id})));
