import {createField} from './tower/field.js';
import {createSession} from './tower/session.js';
import {createLearner} from './track/learner.js';
import {createPositions} from './track/positions.js';

/** Reads messages into what is known of the session, its cars and its track. It makes no frames. */
export const createSurveyor = ({type, track, state}) => {
  const session = createSession({type, state});
  const field = createField({session, state, onMark: (number, mark) => learner.add(number, mark)});
  const positions = createPositions(field.cars);
  const learner = createLearner({track, positions, layout: field.layout});

  return {
    session,
    field,
    positions,
    learner,

    push: message => {
      if (message.topic === 'CarData') return;
      if (message.topic === 'Position') {
        positions.add(message);
        learner.catchUp();
      } else {
        session.push(message);
        field.push(message);
      }
    },
  };
};
