import {InvalidArgumentError} from 'commander';
import {POLL_HOURS} from '../../../core/polls.js';
import {storeCommand, withOperator} from '../operator.js';

const EVENT = ['<eventId>', 'such as 2026-china'];

/** An action of one argument that works with or without a backend, and prints what `work` gives. */
const action = work => async (argument, options) => {
  const run = operate => work(operate, argument, options);
  console.log(await withOperator(options, run, {offline: true}));
};

const collect = (value, values = []) => [...values, value];
const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const parseHours = text => {
  if (!(Number(text) > 0)) throw new InvalidArgumentError('Give a number above 0, such as 1.5.');
  return Number(text);
};

const importQuiz = async (operate, path, {replace}) => {
  const {readQuestionFile} = await import('../../content/quiz/questionFile.js');
  const questions = await readQuestionFile(path);
  const {count, locales} = await operate('quiz.import', {questions, replace});
  return `Imported ${counted(count, 'question')} in ${locales.join(', ')}`;
};

const openPoll = async (operate, eventId, {hours}) => {
  const {closesAt} = await operate('poll.open', {eventId, hours});
  return `The poll of ${eventId} is open until ${closesAt}`;
};

const endPoll = options => async (operate, eventId) => {
  const {state, votes} = await operate('poll.close', {eventId, ...options});
  return `The poll of ${eventId} is ${state}, with ${counted(votes, 'vote')}`;
};

const voidPoll = async (operate, eventId) => {
  const {votes} = await operate('poll.void', {eventId});
  return `The poll of ${eventId} is void, and ${counted(votes, 'vote')} discarded`;
};

const publish = async (operate, episode) => {
  const {id, replaced} = await operate('episode.publish', episode);
  return `${replaced ? 'Replaced' : 'Published'} the episode of ${id} (${episode.durationS} s)`;
};

const publishEpisode = async (operate, id, options) => {
  const {readOwnEpisode} = await import('../../content/episodes/ownFiles.js');
  return publish(operate, {id, ...(await readOwnEpisode(options))});
};

const renderEpisode = async (operate, id, {out, small}) => {
  const {render} = await import('../../content/episodes/render.js');
  const record = await operate('episode.source', {id});
  console.log(`Drawing ${id}; this takes about a minute`);
  const episode = {id, ...(await render(record, {small}))};
  if (!out) return publish(operate, episode);
  const {writeEpisodeFolder} = await import('../../content/episodes/folder.js');
  writeEpisodeFolder(out, episode);
  return `Wrote the episode of ${id} (${episode.durationS} s) to ${out}`;
};

const addQuizCommands = quiz => {
  storeCommand(quiz, 'import', 'add your own questions from a CSV file')
    .argument(
      '<file>',
      'columns: category, locale, prompt, correct, wrong1, wrong2, wrong3, circuit',
    )
    .option('--replace', 'remove all the questions imported before')
    .action(action(importQuiz));
};

const addPollCommands = poll => {
  storeCommand(poll, 'open', "open a race's poll, or open it again with its votes")
    .argument(...EVENT)
    .option('--hours <n>', 'how long it stays open', parseHours, POLL_HOURS)
    .action(action(openPoll));
  storeCommand(poll, 'close', 'end the voting now')
    .argument(...EVENT)
    .action(action(endPoll({publish: false})));
  storeCommand(poll, 'publish', 'end the voting and declare the result final')
    .argument(...EVENT)
    .action(action(endPoll({publish: true})));
  storeCommand(poll, 'void', 'discard its votes and hide it; open starts it afresh')
    .argument(...EVENT)
    .action(action(voidPoll));
};

const addEpisodeCommands = episode => {
  storeCommand(episode, 'publish', "publish your own video as a Grand Prix's episode")
    .argument(...EVENT)
    .requiredOption('--video <file>', 'an H.264 MP4')
    .requiredOption(
      '--title <[lang=]text>',
      'once in English, and again for other languages',
      collect,
    )
    .option('--subtitles <[lang=]file>', 'a WebVTT file, such as ja.vtt; repeat for more', collect)
    .action(action(publishEpisode));
  storeCommand(episode, 'render', "draw an episode from a race's stored data, and publish it")
    .argument('<sessionId>', 'a recorded race or sprint, such as 2026-china-race')
    .option('--out <dir>', 'write its files to this folder, and publish nothing')
    .option('--small', 'a lower resolution and frame rate, for a file under 1 MB')
    .action(action(renderEpisode));
};

export const addContentCommands = program => {
  addQuizCommands(program.command('quiz').description('manage quiz questions'));
  addPollCommands(program.command('poll').description('manage Driver of the Day polls'));
  addEpisodeCommands(program.command('episode').description('make and publish episodes'));
};
