import {z} from 'zod';
import {Id, Instant} from '../../../core/schemas/common';
import {createSavedSlice} from './saved';

const LocalVote = z.object({
  eventId: Id,
  driverId: Id,
  votedAt: Instant,
  // Tells a race's poll from an earlier one under the same id, such as the demo's.
  pollOpensAt: Instant,
  // The backend had a vote from this install already, which may have been for another driver.
  repeated: z.boolean(),
});

export const votesSlice = createSavedSlice({
  name: 'votes',
  schema: z.object({
    byEvent: z.record(Id, LocalVote).catch({}),
    // Events whose votes were cleared while their polls were open.
    installIdKeptFor: z.array(Id).catch([]),
  }),
  reducers: {
    installIdKept: (state, {payload}) => ({...state, installIdKeptFor: payload}),
    voteAcknowledged: (state, {payload}) => {
      const known = state.byEvent[payload.eventId];
      if (known?.pollOpensAt === payload.pollOpensAt && payload.repeated) return;
      state.byEvent[payload.eventId] = payload;
    },
  },
});

export const {installIdKept, voteAcknowledged} = votesSlice.actions;

/** This install's vote in a poll, if it has cast one. */
export const selectVote = poll => state => {
  const vote = state.votes.byEvent[poll?.eventId];
  return vote?.pollOpensAt === poll?.opensAt ? vote : undefined;
};
