import {z} from 'zod';
import {EpochMs, Ms} from './common.js';

export const MOMENT_KINDS = [
  ...['start', 'firstLap', 'pass', 'leadChange', 'pitStop', 'stopped', 'retired', 'notStarted'],
  ...['fastestLap', 'stopOutcome', 'flag', 'rain', 'partStart', 'partEnd', 'finish'],
  ...[
    'investigation',
    'cleared',
    'penalty',
    'served',
    'lapDeleted',
    'lapReinstated',
    'notice',
    'message',
  ],
];
export const PENALTIES = ['time', 'driveThrough', 'stopGo', 'other'];
export const INVESTIGATION_STAGES = ['noted', 'investigating', 'afterSession'];
export const LEAD_CAUSES = ['pass', 'pit', 'other'];
export const FLAG_CAUSES = ['stopped', 'debris', 'weather'];
export const NOTICE_TOPICS = [
  ...[
    'drsOn',
    'drsOff',
    'overtakeOn',
    'overtakeOff',
    'lowGrip',
    'normalGrip',
    'slippery',
    'rainRisk',
  ],
  ...['marshals', 'recovery', 'pitEntryClosed', 'pitEntryOpen', 'pitExitClosed', 'warning'],
];
export const REASONS = [
  ...['collision', 'forcingOff', 'leavingTrack', 'trackLimits', 'unsafeRejoin', 'dangerousDriving'],
  ...['impeding', 'drivingSlowly', 'flags', 'safetyCar', 'start', 'pitSpeeding', 'unsafeRelease'],
  ...['pitLane', 'unservedPenalty', 'instructions', 'technical'],
];

// Not enums, so that an app can still read a list to which a later backend has added.
const nameFrom = (names, use) => z.string().describe(`${use}: ${names.join(', ')}`);

const whereKnown = fields =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.nullish()]));

/** Something that happened, as facts for the app to put into words. */
export const Moment = z.object({
  t: EpochMs.describe('When all of it was known'),
  lap: z.int().nullable().describe('In a race'),
  kind: nameFrom(MOMENT_KINDS, 'What happened'),
  numbers: z
    .array(z.int())
    .describe(
      'Cars, the one that acts first. firstLap: the leader, then the car that gained most. ' +
        'flag: those that caused it. partEnd: those knocked out. finish: the first car home, ' +
        'or outside races the first three',
    ),
  ...whereKnown({
    fromT: EpochMs.describe('When it began, if that was earlier'),
    position: z.int().describe('The place won by a pass, rejoined in, or held when a car stopped'),
    gained: z.int().describe('firstLap: the places that the second car gained'),
    cause: z
      .string()
      .describe(
        `leadChange: ${LEAD_CAUSES.join(', ')}. flag: ${FLAG_CAUSES.join(', ')}. stopped: garage, or null on track. ` +
          'stopOutcome: whether the car that gained stopped earlier, later or on the sameLap',
      ),
    gainedMs: Ms.describe('stopOutcome: null if a safety car closed the gaps'),
    swapped: z.boolean().describe('stopOutcome: whether the two changed places'),
    flag: z.string().describe("As a frame's, or scEnding"),
    compound: z.string().describe('pitStop: the tyres fitted, or null if unknown or unchanged'),
    oldCompound: z.string(),
    pitLaneMs: Ms,
    stationaryMs: Ms,
    timeMs: Ms.describe('Of a fastest, deleted or reinstated lap'),
    raining: z.boolean(),
    part: z.int().describe('Of qualifying'),
    stage: nameFrom(INVESTIGATION_STAGES, 'Of an investigation'),
    penalty: nameFrom(PENALTIES, 'Given or served'),
    penaltyMs: Ms.describe('Of a time or stop-and-go penalty'),
    reason: nameFrom(REASONS, "The stewards', or null if it is none of"),
    topic: nameFrom(NOTICE_TOPICS, 'Of a notice from race control'),
    percent: z.int().describe('The risk of rain'),
    text: z.string().describe("Race control's own words, for a message or an `other` penalty"),
  }),
});
