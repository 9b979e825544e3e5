// By then a car that left the pits has joined the racing line.
const CROSSINGS_AFTER_EXIT = 4;
// The pit lane leaves the track within this many mini-sectors before timing sees a car in it.
const CROSSINGS_BEFORE_ENTRY = 3;

/**
 * Finds in one car's timing marks its laps from line to line that stayed on the track (`onLap`),
 * and its passes through the pit lane (`onPitPass`).
 */
export const createRuns = ({onLap, onPitPass}) => {
  let lap = null;
  let pass = null;
  let approach = [];

  const enterPits = ({at}) => {
    const [first] = approach;
    pass = first
      ? {from: first.at, firstMiniSector: first.miniSector, inAt: at, crossings: 0}
      : null;
    lap = null;
    approach = [];
  };

  const cross = mark => {
    if (approach.push(mark) > CROSSINGS_BEFORE_ENTRY) approach.shift();
    if (pass?.outAt && ++pass.crossings === CROSSINGS_AFTER_EXIT) {
      onPitPass({...pass, to: mark.at, lastMiniSector: mark.miniSector});
    }
    if (mark.kind === 'crossing') return lap?.crossings.push(mark);
    if (lap) onLap({...lap, to: mark.at});
    lap = {from: mark.at, crossings: []};
  };

  return mark => {
    if (mark.kind === 'pitIn') enterPits(mark);
    else if (mark.kind === 'pitOut') pass &&= {...pass, outAt: mark.at};
    else if (!mark.inPit) cross(mark);
  };
};
