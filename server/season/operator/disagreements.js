/* Where the operator's classification hides something that F1DB has said since it was stored. */
import {isDeepStrictEqual} from 'node:util';
import {notFound} from '../../errors.js';

/** What a penalty or a correction changes of each car's result. */
export const verdictsOf = results =>
  results.map(({number, position, status, points, time}) => ({
    number,
    position,
    status,
    points,
    time,
  }));

/** Notes that the operator's classification stands against F1DB's as that is now. */
export const overruleF1db = async (tx, {id}) => {
  const noted = await tx.query(
    `update classifications
     set overruled = (select results from classifications where session_id = $1 and source = 'official')
     where session_id = $1 and source = 'operator' returning 1`,
    [id],
  );
  if (noted.length === 0) throw notFound(`classification of yours is stored for ${id}`);
};

const describeVerdict = ({position, status, points}) =>
  `${position ? `P${position}` : status}${points ? ` with ${points} points` : ''}`;

/** How the operator's verdict on a car differs from F1DB's, or null. */
const differenceOf = (official, own) => {
  const [theirs, yours] = [describeVerdict(official), own ? describeVerdict(own) : 'no such car'];
  if (theirs !== yours) return `car ${official.number} ${theirs} (yours: ${yours})`;
  const isRetimed = own.time && official.time && own.time !== official.time;
  return isRetimed ? `another time for car ${official.number}` : null;
};

const differencesIn = ({official, own, overruled}) => {
  const known = verdictsOf(overruled ?? []);
  return verdictsOf(official)
    .filter(verdict => !known.some(old => isDeepStrictEqual(old, verdict)))
    .map(verdict =>
      differenceOf(
        verdict,
        own.find(({number}) => number === verdict.number),
      ),
    )
    .filter(Boolean);
};

const describe = (sessionId, [first, ...others]) => {
  const more = others.length > 0 ? ` and differs on ${others.length} more` : '';
  return (
    `Your classification of ${sessionId} hides F1DB's, which has ${first}${more}. ` +
    `Take F1DB's with f1c session result ${sessionId} --remove, or keep yours with --keep`
  );
};

/** Each is `{sessionId, message}`, and the message says how to settle it. */
export const listDisagreements = async db => {
  const pairs = await db.query(
    `select session_id, yours.results as own, yours.overruled, theirs.results as official
     from classifications yours join classifications theirs using (session_id)
     where yours.source = 'operator' and theirs.source = 'official'
     order by session_id`,
  );
  return pairs.flatMap(({sessionId, ...pair}) => {
    const differences = differencesIn(pair);
    return differences.length > 0 ? [{sessionId, message: describe(sessionId, differences)}] : [];
  });
};
