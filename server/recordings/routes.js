import {z} from 'zod';
import {Id} from '../../core/schemas/common.js';
import {Lap, PitStop, Stint, TelemetrySample} from '../../core/schemas/timing.js';
import {readLaps, readPitStops, readStints, readTelemetry} from './queries.js';

const BySession = z.object({id: Id});

export const recordingRoutes = [
  {
    path: '/sessions/:id/laps',
    summary: "Every driver's laps; empty if the session was not recorded",
    params: BySession,
    response: z.array(Lap),
    handler: ({db, params}) => readLaps(db, params.id),
  },
  {
    path: '/sessions/:id/pit-stops',
    summary: "Pit stops: F1DB's when it has them, and otherwise the feed's",
    params: BySession,
    response: z.array(PitStop),
    handler: ({db, params}) => readPitStops(db, params.id),
  },
  {
    path: '/sessions/:id/stints',
    summary: "Every driver's runs on one set of tyres",
    params: BySession,
    response: z.array(Stint),
    handler: ({db, params}) => readStints(db, params.id),
  },
  {
    path: '/sessions/:id/telemetry/:driverId/:lap',
    summary: 'Speed, throttle, brake and gear over one lap, by distance',
    params: BySession.extend({driverId: Id, lap: z.coerce.number().int().min(1).max(9999)}),
    response: z.array(TelemetrySample),
    handler: ({db, params}) => readTelemetry(db, params.id, params.driverId, params.lap),
  },
];
