/* The operator's classification of a session, which outranks F1DB's and the feed's. */
import {markChanged} from '../../db/meta.js';
import {notFound, Refusal} from '../../errors.js';
import {saveEntries} from '../entries.js';
import {dateFirstResults, readResults, saveClassification} from '../results.js';
import {requireSessionRow} from '../sessionRows.js';
import {overruleF1db} from './disagreements.js';
import {createCarFinder} from './resultCars.js';
import {resultsFrom} from './resultFigures.js';
import {naming} from './naming.js';

/** What a file corrects: F1DB's results, or else the feed's, or else the operator's last. */
const storedClassification = async (db, sessionId) => {
  const [stored] = await db.query(
    `select source::text, results from classifications where session_id = $1
     order by source = 'operator', source desc limit 1`,
    [sessionId],
  );
  return stored ?? {results: []};
};

const inOrder = rows => {
  const placed = rows.filter(row => row.position).sort((a, b) => a.position - b.position);
  if (placed.length === 0) throw new Refusal(`${rows[0].origin}: no car has position 1`);
  placed.forEach(({origin, position}, index) => {
    if (position <= index) throw new Refusal(`${origin}: position ${position} comes twice`);
    if (position > index + 1) {
      throw new Refusal(`${origin}: it has position ${position}, but no car has ${index + 1}`);
    }
  });
  return [...placed, ...rows.filter(row => !row.position)];
};

const checkOnceEach = (cars, rows) =>
  cars.forEach((car, index) => {
    const isSame = other => other.number === car.number || other.driverId === car.driverId;
    if (cars.findIndex(isSame) < index) {
      throw new Refusal(`${rows[index].origin}: ${car.said.name} (car ${car.number}) comes twice`);
    }
  });

/** A file that was cut short would otherwise take the missing drivers' points away. */
const checkWhole = (cars, stored) => {
  const missing = stored
    .map(({number}) => number)
    .filter(number => !cars.some(car => car.number === number));
  if (missing.length > 0) {
    throw new Refusal(
      `The file lacks car ${missing.join(', ')}; list every car, or add --drop-missing to leave them out`,
    );
  }
};

/** Stores the rows in place of any earlier correction, and gives the Result[] that now stands. */
export const correctResults = async (tx, {id, rows: typedRows, dropMissing}) => {
  const session = await requireSessionRow(tx, id);
  const stored = await storedClassification(tx, id);
  const [event] = await tx.query('select * from events where id = $1', [session.eventId]);
  const findCar = await createCarFinder(tx, session);
  const rows = inOrder(typedRows);
  const cars = rows.map(row => naming(row.origin, () => findCar(row)));
  checkOnceEach(cars, rows);
  if (!dropMissing) checkWhole(cars, stored.results);

  const numbered = cars.map(({number}, index) => ({
    ...rows[index],
    number,
    stored: stored.results.find(result => result.number === number) ?? {},
  }));
  const own = {sessionId: id, source: 'operator'};
  await saveEntries(tx, [{...own, cars}]);
  await saveClassification(tx, {...own, results: resultsFrom(numbered, {session, event, stored})});
  await overruleF1db(tx, {id});
  await dateFirstResults(tx, [session]);
  await markChanged(tx);
  return readResults(tx, id);
};

export const removeCorrection = async (tx, {id}) => {
  const removed = await tx.query(
    `delete from entries where session_id = $1 and source = 'operator' returning 1`,
    [id],
  );
  if (removed.length === 0) throw notFound(`classification of yours is stored for ${id}`);
  await markChanged(tx);
  return readResults(tx, id);
};
