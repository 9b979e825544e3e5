import {relative} from 'node:path';

const stateOf = (type, {skip, todo, details}) => {
  if (skip || todo) return 'skipped';
  if (type === 'test:fail') return details.error.failureType === 'subtestsFailed' ? null : 'failed';
  return details.type === 'suite' ? null : 'passed';
};

/** A node:test reporter that writes the outcomes as JSON. A suite skipped whole counts as one. */
export default async function* reportOutcomes(events) {
  const outcomes = [];
  for await (const {type, data} of events) {
    const state = (type === 'test:pass' || type === 'test:fail') && stateOf(type, data);
    if (!state) continue;
    const reason = typeof data.skip === 'string' ? ` (${data.skip})` : '';
    const file = relative('.', data.file ?? '.');
    outcomes.push({
      state,
      name: `${file}: ${data.name}${reason}`,
      file,
      ms: data.details.duration_ms,
    });
  }
  yield JSON.stringify(outcomes);
}
