import {parseOrRefuse} from '../errors.js';
import {undoRecording} from './deletion.js';
import {appendToRecording, keepBookmark, readProgress} from './followed.js';
import {saveImport, saveRecording} from './imported.js';
import {
  AppendInput,
  BookmarkInput,
  ImportInput,
  OneRecording,
  RecordingInput,
  ReplayFramesInput,
  ReplayInput,
} from './inputs.js';
import {appendToReplay, beginReplay} from './replays.js';

const inTransaction = (schema, work) => (context, input) => {
  const parsed = parseOrRefuse(schema, input);
  return context.db.transaction(tx => work(tx, parsed, context));
};

export const recordingOperations = {
  /** Stores a whole recording in place of what its session had, unless that was fuller. */
  'recording.save': inTransaction(RecordingInput, saveRecording),
  /** Stores F1DB datasets and then recordings: all of them, or none. */
  'recording.import': inTransaction(ImportInput, saveImport),
  /** Adds what a follower has made since it last sent. Sending a part twice stores it once. */
  'recording.append': inTransaction(AppendInput, appendToRecording),
  /** What a follower needs to carry on from where a session's recording broke off. */
  'recording.progress': inTransaction(OneRecording, readProgress),
  /** Stores, if given, and returns the place in a followed file before which all is stored. */
  'recording.bookmark': inTransaction(BookmarkInput, keepBookmark),
  'recording.delete': inTransaction(OneRecording, undoRecording),
  'replay.begin': inTransaction(ReplayInput, beginReplay),
  'replay.append': inTransaction(ReplayFramesInput, appendToReplay),
};
