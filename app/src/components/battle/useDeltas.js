import {useEffect, useReducer} from 'react';
import {miniSectorDeltas} from '../../../../core/battle';
import {usePlayer} from '../../hooks/usePlayback';

// About two laps.
export const HISTORY_MS = 200_000;

/** A pair's recent `miniSectorDeltas` up to the playhead, from before the screen was opened too. */
export const useDeltas = ({t}, {ahead, chaser}) => {
  const buffer = usePlayer().buffer();
  const [, noteLoaded] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (buffer.lacks(t - HISTORY_MS, t)) buffer.load(t - HISTORY_MS, t).then(noteLoaded);
  }, [buffer, t]);

  return miniSectorDeltas(buffer.between(t - HISTORY_MS, t), ahead.number, chaser.number);
};
