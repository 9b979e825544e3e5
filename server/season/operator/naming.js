import {Refusal} from '../../errors.js';

/** Runs `read`, and puts `place` (a file's line, or a column) before the message of any failure. */
export const naming = (place, read) => {
  try {
    return read();
  } catch (cause) {
    throw new Refusal(`${place}: ${cause.message}`, {cause});
  }
};
