import {Refusal} from '../../errors.js';
import {sessionTypeOf} from '../../season/sessionInfo.js';
import {localDateOf} from '../../season/sessionStart.js';

/** Whether a feed's `SessionInfo` is enough to find its session by. */
export const namesItself = info =>
  Boolean(info?.Meeting?.Name && localDateOf(info) && sessionTypeOf(info));

export const nameless = name =>
  new Refusal(`${name} does not say which session it is; name it with --session`);

/**
 * Asks the backend which session a recording is. `sessionId` serves one that does not say, and is
 * refused if that session is far from `at`, an instant in the recording.
 */
export const locate = async (operate, {name, info, sessionId, at, pending}) => {
  if (!namesItself(info) && !sessionId) throw nameless(name);
  const identity = namesItself(info) ? {info} : {info: null, sessionId, at};
  try {
    return {...(await operate('season.locate', {...identity, pending})), info: identity.info};
  } catch (cause) {
    if (cause.status !== 400 && cause.status !== 404) throw cause;
    throw new Refusal(`${name}: ${cause.message}`, {code: cause.code, status: cause.status, cause});
  }
};

export const notThatSession = (sessionId, name, found) =>
  new Refusal(`${name} holds ${found.map(each => each.sessionId).join(', ')}, not ${sessionId}`);
