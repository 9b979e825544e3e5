import {z} from 'zod';
import {Event} from '../../core/schemas/season.js';
import {parseOrRefuse} from '../errors.js';
import {Dataset} from './dataset.js';
import {importDataset} from './importDataset.js';
import {
  addSession,
  cancelSessions,
  listSessions,
  moveSession,
  restoreSessions,
} from './operator/calendar.js';
import {setCircuit, showCircuit} from './operator/circuit.js';
import {correctResults, removeCorrection} from './operator/correction.js';
import {overruleF1db} from './operator/disagreements.js';
import {checkGivenName} from './operator/givenName.js';
import * as inputs from './operator/inputs.js';
import {locateRecording} from './recordings.js';
import {readResults} from './results.js';
import {lockCalendar} from './sessionRows.js';

const Locate = z.object({
  info: z.looseObject({}).nullish(),
  sessionId: z.string().nullish(),
  at: z.number().min(0).max(1e14).nullish().describe('An instant in the recording'),
  pending: z
    .object({
      events: z.array(Event.omit({sessions: true}).extend({listed: z.boolean().default(true)})),
      layouts: Dataset.shape.layouts,
    })
    .nullish(),
});

const operation =
  (schema, run) =>
  ({db}, input) =>
    run(db, parseOrRefuse(schema, input));

const change = (schema, run) =>
  operation(schema, (db, input) =>
    db.transaction(async tx => {
      await lockCalendar(tx);
      return run(tx, input);
    }),
  );

export const seasonOperations = {
  'season.import': change(Dataset, importDataset),
  'season.locate': operation(Locate, async (db, input) => {
    await checkGivenName(db, input);
    return locateRecording(db, input);
  }),
  'session.list': operation(inputs.Scope, listSessions),
  'session.move': change(inputs.Move, moveSession),
  'session.cancel': change(inputs.Subject, cancelSessions),
  'session.restore': change(inputs.Restoral, restoreSessions),
  'session.add': change(inputs.Addition, addSession),
  'result.show': operation(inputs.Subject, (db, {id}) => readResults(db, id)),
  'result.correct': change(inputs.Correction, correctResults),
  'result.remove': change(inputs.Subject, removeCorrection),
  'result.keep': change(inputs.Subject, overruleF1db),
  'circuit.show': operation(inputs.CircuitChoice, showCircuit),
  'circuit.set': change(inputs.CircuitSetting, setCircuit),
};
