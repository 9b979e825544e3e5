import {z} from 'zod';
import {Id, Instant} from '../../../core/schemas/common';
import {createSavedSlice} from './saved';

const LocalVote = z.object({
  eventId: Id,
  driverId: Id,
  votedAt: Instant,
  // The backend had a vote from this install already, which may have been for another driver.
  repeated: z.boolean(),
});

export const votesSlice = createSavedSlice({
  name: 'votes',
  schema: z.object({byEvent: z.record(Id, LocalVote).catch({})}),
  reducers: {
    voteAcknowledged: (state, {payload}) => {
      state.byEvent[payload.eventId] ??= payload;
    },
  },
});

export const {voteAcknowledged} = votesSlice.actions;
export const selectVote = eventId => state => state.votes.byEvent[eventId];
