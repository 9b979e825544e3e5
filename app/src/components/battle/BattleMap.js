import {memo, useMemo} from 'react';
import {colours, tint} from '../../theme';
import {CarMarkers} from '../live/map/CarMarkers';
import {MapFrame} from '../live/map/MapFrame';
import {TrackLines} from '../live/map/TrackLines';
import {useMapScene} from '../live/map/useMapScene';

const TRACK_WIDTH = 22;

/** The track from close up, following the cars with these `numbers`. */
export const BattleMap = memo(({track, ...rest}) => (
  <MapFrame track={track}>{stage => <CloseUp stage={stage} {...rest} />}</MapFrame>
));

const CloseUp = ({stage, roster, numbers, warning}) => {
  const view = useMemo(() => ({...stage, followed: numbers, closeUp: true}), [stage, numbers]);
  const map = useMapScene(view);
  return (
    <>
      <TrackLines
        stage={stage}
        map={map}
        width={TRACK_WIDTH}
        colour={warning ? tint(warning, 0.5) : colours.sectors.none}
      />
      <CarMarkers entries={roster} marked={numbers} map={map} />
    </>
  );
};
