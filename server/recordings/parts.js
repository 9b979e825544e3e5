/* The parts of a recording, which an import and a follower store alike. */
import {openPollForResult} from '../content/polls.js';
import {saveFrames, saveTimeline} from '../live/timelines.js';
import {attachRecording, cancelFromFeed, saveProvisionalResult} from '../season/recordings.js';
import {saveCars, saveJournalPage, saveTelemetry} from './storage.js';

export const attach = (tx, {header: {roster, startT}, ...head}) =>
  attachRecording(tx, {...head, roster, startT});

export const saveHead = async (tx, head) => {
  const {header, track} = head;
  const {sessionId: id, layoutId, type, eventName, roster} = await attach(tx, head);
  const timeline = {...header, id, sessionId: id, layoutId, type, eventName, roster, track};
  return {id, revision: await saveTimeline(tx, timeline)};
};

export const saveBody = async (tx, id, {frames, cars, telemetry, journal, isPoorer}) => {
  await saveFrames(tx, id, frames);
  await saveCars(tx, id, cars);
  await saveTelemetry(tx, id, telemetry, {keep: isPoorer});
  if (journal) await saveJournalPage(tx, id, journal);
};

export const saveOutcome = async (tx, id, {classification, totalLaps, cancelled}, {live}) => {
  if (cancelled) return cancelFromFeed(tx, id);
  if (!classification?.length) return;
  await saveProvisionalResult(tx, id, classification, {live, totalLaps});
  if (live) await openPollForResult(tx, id);
};
