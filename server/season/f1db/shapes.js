/* The parts of F1DB's files that we read. */
import {z} from 'zod';
import {Id} from '../../../core/schemas/common.js';
import {parseDuration} from '../../../core/times.js';

const optional = schema => schema.nullable().default(null);

const Text = z.string();
const Whole = Text.regex(/^\d{1,6}$/, 'Expected a whole number').transform(Number);
const Decimal = Text.regex(/^\d{1,6}(\.\d+)?$/, 'Expected a number').transform(Number);
const Duration = Text.transform(parseDuration).pipe(z.int('Expected a time like 1:32.064'));
const Position = Text.regex(/^([1-9]\d?|[A-Z]{2,4})$/, 'Expected a position or a status like DNF');

export const Results = z.array(
  z.object({
    position: Position,
    driverNumber: Whole,
    driverId: Id,
    constructorId: Id,
    laps: optional(Whole),
    time: optional(Duration),
    timePenalty: optional(Text.transform(text => text.replace('+', '')).pipe(Duration)),
    gap: optional(Text),
    reasonRetired: optional(Text),
    points: optional(Decimal),
    gridPosition: optional(Text),
    q1: optional(Duration),
    q2: optional(Duration),
    q3: optional(Duration),
  }),
);

export const Grid = z.array(
  z.object({position: optional(Text), driverId: Id, gridPenalty: optional(Text)}),
);
export const FastestLaps = z.array(z.object({driverId: Id, time: optional(Duration)}));
export const PitStops = z.array(z.object({driverId: Id, lap: Whole, time: optional(Duration)}));
export const FanVotes = z.array(z.object({driverId: Id, percentage: optional(Decimal)}));

/** The prefixes of each session type's fields in race.yml, and of its file of results. */
export const SESSION_NAMES = {
  FP1: {date: 'freePractice1Date', time: 'freePractice1Time', file: 'free-practice-1'},
  FP2: {date: 'freePractice2Date', time: 'freePractice2Time', file: 'free-practice-2'},
  FP3: {date: 'freePractice3Date', time: 'freePractice3Time', file: 'free-practice-3'},
  SQ: {date: 'sprintQualifyingDate', time: 'sprintQualifyingTime', file: 'sprint-qualifying'},
  Sprint: {date: 'sprintRaceDate', time: 'sprintRaceTime', file: 'sprint-race'},
  Q: {date: 'qualifyingDate', time: 'qualifyingTime', file: 'qualifying'},
  Race: {date: 'date', time: 'time', file: 'race'},
};

const scheduleFields = Object.values(SESSION_NAMES).flatMap(({date, time}) => [
  [date, optional(z.iso.date())],
  [time, optional(z.iso.time())],
]);

export const Race = z.object({
  ...Object.fromEntries(scheduleFields),
  round: Whole,
  date: z.iso.date(),
  grandPrixId: Id,
  circuitId: Id,
  circuitLayoutId: optional(Id),
  direction: optional(Text),
  courseLength: Decimal,
  turns: optional(Whole),
  laps: optional(Whole),
  scheduledLaps: optional(Whole),
  sprintRaceLaps: optional(Whole),
  sprintRaceScheduledLaps: optional(Whole),
  sprintQualifyingFormat: optional(Text),
});

const Seats = z.object({
  constructorId: optional(Id),
  drivers: optional(
    z.array(z.object({driverId: Id, rounds: optional(Text), testDriver: optional(Text)})),
  ),
});
export const Entrants = z.array(Seats.extend({constructors: optional(z.array(Seats))}));

export const Driver = z.object({
  name: Text,
  lastName: Text,
  abbreviation: Text,
  permanentNumber: optional(Whole),
});
export const Constructor = z.object({name: Text});
export const GrandPrix = z.object({fullName: Text});
export const Circuit = z.object({name: Text, countryId: Id});
export const Country = z.object({name: Text, alpha2Code: optional(Text)});
