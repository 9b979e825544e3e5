import {parseOrRefuse} from '../errors.js';
import {publishEpisode, readRaceRecord} from './episodes/library.js';
import {EpisodeSubject, NewEpisode, PollClosing, PollOpening, QuizImport} from './inputs.js';
import {closePoll, openPoll, voidPoll} from './polls.js';
import {importQuestions} from './quiz/packs.js';

const checked = (schema, work) => (context, input) => work(context, parseOrRefuse(schema, input));
const atomic = work => (context, input) => context.db.transaction(tx => work(tx, input));

export const contentOperations = {
  'quiz.import': checked(QuizImport, importQuestions),
  'poll.open': checked(PollOpening, atomic(openPoll)),
  'poll.close': checked(PollClosing, atomic(closePoll)),
  'poll.void': checked(PollClosing.pick({eventId: true}), atomic(voidPoll)),
  'episode.source': checked(EpisodeSubject, readRaceRecord),
  'episode.publish': checked(NewEpisode, publishEpisode),
};
