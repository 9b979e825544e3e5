import {showsTheEnd} from '../../../../core/horizon';
import {isRace} from '../../../../core/sessions';
import {store} from '../../store';
import {placeForgotten, sessionRevealed} from '../../store/watched';
import {steadyNow} from '../../utils/steadyNow';
import {trueNow} from '../clock';

// Each note is a write to the phone's storage.
const NOTE_EVERY_MS = 5000;

export const reveal = sessionId => store.dispatch(sessionRevealed({sessionId, at: trueNow()}));

/** Notes how far the fan has watched, with the action `reached(place)`, and when that is the end. */
export const createProgress = reached => {
  let unsaved = null;
  let savedAt = -Infinity;
  let endedId = null;

  const save = () => {
    if (unsaved) store.dispatch(reached({...unsaved, at: trueNow()}));
    unsaved = null;
    savedAt = steadyNow();
  };

  return {
    /** For when the fan leaves, since the app may never run again. */
    save,

    note: ({id: timelineId, sessionId, type}, frame, atEnd = false) => {
      const wasAtEnd = endedId === timelineId;
      endedId = atEnd || showsTheEnd(frame, isRace(type)) ? timelineId : null;
      const {t, lap, part, remainingMs} = frame;
      const isUnderWay = !endedId && frame.phase !== 'notStarted';
      unsaved = isUnderWay ? {sessionId, timelineId, t, lap, part, remainingMs} : null;
      if (endedId && !wasAtEnd) {
        reveal(sessionId);
        store.dispatch(placeForgotten(sessionId));
      }
      if (steadyNow() - savedAt >= NOTE_EVERY_MS) save();
    },
  };
};
