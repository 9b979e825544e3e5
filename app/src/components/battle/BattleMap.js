import {memo} from 'react';
import {usePlayback} from '../../hooks/usePlayback';
import {usePalette} from '../../theme';
import {MapFrame} from '../live/map/MapFrame';
import {MapPicture} from '../live/map/MapPicture';
import {useMapScene} from '../live/map/useMapScene';
import {useMarkers} from '../live/map/useMarkers';
import {useSteady} from '../live/map/useSteady';

const TRACK_WIDTH = 26;

/** The track from close up, following the cars with these `numbers`. */
export const BattleMap = ({track, roster, numbers, warning}) => {
  const {frame} = usePlayback();
  const markers = useMarkers({roster, frame, chosen: numbers, closeUp: true});
  return <SteadyMap {...{track, markers, warning}} followed={useSteady(numbers)} />;
};

const SteadyMap = memo(({track, ...rest}) => (
  <MapFrame closeUp track={track}>
    {stage => <CloseUp stage={stage} {...rest} />}
  </MapFrame>
));

const CloseUp = ({stage, markers, followed, warning}) => {
  const shared = {stage, markers, trackWidth: TRACK_WIDTH};
  const map = useMapScene({...shared, followed});
  return <MapPicture {...shared} {...{map, warning}} ground={usePalette().surface} />;
};
