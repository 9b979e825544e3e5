import {z} from 'zod';
import {EpochMs, Id, Ms} from '../../../core/schemas/common';
import {createSavedSlice} from './saved';

// Over two months of sessions, and only the last week's are ever hidden.
const REMEMBERED_SESSIONS = 40;

// `t` is on the feed's clock, and `at` is when the fan was there.
const Place = z.object({
  sessionId: Id,
  timelineId: Id,
  t: EpochMs,
  lap: z.int().nullable(),
  part: z.int().nullable(),
  remainingMs: Ms.nullable(),
  at: EpochMs,
});

const withNewest = (byId, id, value) => {
  const others = Object.entries(byId).filter(([other]) => other !== id);
  return Object.fromEntries([...others, [id, value]].slice(-REMEMBERED_SESSIONS));
};

/** What the fan has watched. None of it leaves the phone. */
export const watchedSlice = createSavedSlice({
  name: 'watched',
  schema: z.object({
    revealed: z.record(Id, EpochMs).catch({}),
    // Where the fan left off in Watch, by session, and on Live.
    places: z.record(Id, Place).catch({}),
    livePlace: Place.nullable().catch(null),
    // The session that the fan chose to follow live, and when they last did.
    joined: z.object({sessionId: Id, at: EpochMs}).nullable().catch(null),
  }),
  reducers: {
    sessionRevealed: (state, {payload: {sessionId, at}}) => {
      state.revealed = withNewest(state.revealed, sessionId, at);
    },
    liveJoined: (state, {payload}) => {
      state.joined = payload;
    },
    liveReached: (state, {payload: place}) => {
      state.livePlace = place;
      if (state.joined?.sessionId === place.sessionId) state.joined.at = place.at;
    },
    placeReached: (state, {payload: place}) => {
      state.places = withNewest(state.places, place.sessionId, place);
    },
    placeForgotten: (state, {payload: sessionId}) => {
      delete state.places[sessionId];
      if (state.livePlace?.sessionId === sessionId) state.livePlace = null;
    },
  },
});

export const {sessionRevealed, liveJoined, liveReached, placeReached, placeForgotten} =
  watchedSlice.actions;

/**
 * Where Watch takes up a session. Leaving Live counts only for a fan who is keeping clear of
 * spoilers: any other has just looked in, and would not want to watch from there.
 */
export const selectPlace = ({watched: {places, livePlace}, settings}, sessionId) => {
  const left = settings.spoilerFree && livePlace?.sessionId === sessionId ? livePlace : undefined;
  return places[sessionId]?.at >= (left?.at ?? 0) ? places[sessionId] : left;
};

/** Every place that Watch would take up, the most recent first. */
export const selectLatestPlaces = state => {
  const {places, livePlace} = state.watched;
  return [...new Set([...Object.keys(places), livePlace?.sessionId])]
    .flatMap(sessionId => (sessionId && selectPlace(state, sessionId)) ?? [])
    .sort((a, b) => b.at - a.at);
};
