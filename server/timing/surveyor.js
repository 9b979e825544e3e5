import {createField} from './tower/field.js';
import {createLearner} from './track/learner.js';
import {createPositions} from './track/positions.js';

/** Follows the cars of a session's state round the track, and learns the track. It makes no frames. */
export const createSurveyor = ({track, state}) => {
  const session = state.session;
  const field = createField({state, onMark: (number, mark) => learner.add(number, mark)});
  const positions = createPositions(field.cars);
  const learner = createLearner({track, positions, layout: field.layout});

  return {
    session,
    field,
    positions,
    learner,

    push: (message, changes) => {
      if (message.topic === 'CarData') return;
      if (message.topic === 'Position') {
        positions.add(message);
        learner.catchUp();
      } else {
        field.push(message, changes);
      }
    },
  };
};
