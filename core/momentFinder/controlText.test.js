import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {Moment, REASONS} from '../schemas/moments.js';
import {readControlText} from './controlText.js';

const read = text => readControlText({text, flag: null});
const inBrief = ({kind, topic, percent, stage, penalty, penaltyMs, timeMs, numbers, reason}) =>
  [kind, topic, percent, stage, penalty, penaltyMs, timeMs, `[${numbers}]`, reason]
    .filter(Boolean)
    .join(' ');

const WORDINGS = {
  'FIA STEWARDS: 5 SECOND TIME PENALTY FOR CAR 7 (ABC) - SPEEDING IN THE PIT LANE (15:34:00)':
    'penalty time 5000 [7] pitSpeeding',
  'FIA STEWARDS: 10 SECOND TIME PENALTY FOR CAR 7 (ABC) (15:23:42)': 'penalty time 10000 [7]',
  'FIA Stewards: 5 second penalty for car 7 – track limits': 'penalty time 5000 [7] trackLimits',
  'FIA STEWARDS: 10 SECOND STOP/GO PENALTY FOR CAR 7 (ABC) - UNSAFE CONDITION':
    'penalty stopGo 10000 [7] technical',
  'FIA STEWARDS: STOP-AND-GO PENALTY FOR CAR 7 (ABC) - STARTING PROCEDURE INFRINGEMENT':
    'penalty stopGo [7] start',
  'FIA STEWARDS: DRIVE THROUGH PENALTY FOR CAR 7 (ABC) - FALSE START - OUT OF POSITION':
    'penalty driveThrough [7] start',
  'FIA STEWARDS: 3 PLACE GRID PENALTY FOR CAR 7 (ABC) - IMPEDING': 'penalty other [7] impeding',
  'FIA STEWARDS: REPRIMAND (DRIVING) FOR CAR 7 (ABC) - SOMETHING NEW': 'penalty other [7]',
  'FIA STEWARDS: PENALTY SERVED - 10 SECOND TIME PENALTY FOR CAR 7 (ABC) - FAILING TO SERVE TIME PENALTY CORRECTLY':
    'served time 10000 [7] unservedPenalty',
  'INCIDENT INVOLVING CAR 7 (ABC) NOTED - FAILING TO SERVE TIME PENALTY CORRECTLY':
    'investigation noted [7] unservedPenalty',
  'LAP 1 TURN 4 INCIDENT INVOLVING CARS 7 (ABC), 8 (DEF) AND 9 (GHI) NOTED -SAFETY CAR INFRINGEMENT':
    'investigation noted [7,8,9] safetyCar',
  'FIA STEWARDS: TURN 1 INCIDENT INVOLVING CAR 7 (ABC) WILL BE INVESTIGATED AFTER THE SPRINT':
    'investigation afterSession [7]',
  'FIA STEWARDS: INCIDENT INVOLVING CARS 7 (ABC), 8 (DEF) REVIEWED NO FURTHER INVESTIGATION':
    'cleared [7,8]',
  'CAR 7 (ABC) TIME 1:18.964 DELETED - TRACK LIMITS AT TURN 4 LAP 3 16:12:10 (PIT)':
    'lapDeleted 78964 [7] trackLimits',
  'CAR 7 (ABC) TIME 1:18.964 WILL BE REINSTATED': 'lapReinstated 78964 [7]',
  'RISK OF RAIN FOR THE F1 RACE IS 60%': 'notice rainRisk 60 []',
  'BLACK AND WHITE FLAG FOR CAR 7 (ABC) - TRACK LIMITS': 'notice warning [7]',
  'SAFETY CAR IN THIS LAP': 'flag []',
};

test("the stewards' wordings are read, and a reason never decides the kind", () => {
  for (const [text, facts] of Object.entries(WORDINGS)) assert.equal(inBrief(read(text)), facts);
});

test('what is not understood is kept as text, and blue flags are left out', () => {
  for (const [text, numbers] of [
    ['LAP 1 TURN 1 INCIDENT NOTED', []],
    ['CAR 7 (ABC) SPUN AND CONTINUED AT TURN 2', [7]],
    ['FIA STEWARDS: 5 SECOND TIME PENALTY FOR CAR 7 (ABC) WITHDRAWN', [7]],
  ]) {
    assert.deepEqual(read(text), {kind: 'message', numbers, text});
  }
  assert.equal(readControlText({text: 'WAVED BLUE FLAG FOR CAR 7 (ABC)', flag: 'BLUE'}), null);
});

test('any jumble of those words gives a moment that fits the schema', () => {
  const words = fc.constantFrom(...Object.keys(WORDINGS).join(' ').split(' '));
  const property = fc.property(
    fc.array(fc.oneof(words, words, fc.string()), {maxLength: 15}),
    each => {
      const {reason} = Moment.parse({t: 0, lap: null, ...read(each.join(' '))});
      assert.ok(!reason || REASONS.includes(reason));
    },
  );
  fc.assert(property, {seed: 12, numRuns: 1000});
});
