import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {usePalette} from '../../../theme';
import {isRaceFrame} from '../../../utils/map/roles';
import {MapFrame} from './MapFrame';
import {MapPicture} from './MapPicture';
import {useMapGestures} from './useMapGestures';
import {useMapScene} from './useMapScene';
import {useMarkers} from './useMarkers';
import {useSteady} from './useSteady';

const TRACK_WIDTH = 6;
const FOLLOW_ZOOM = 2;

// A browser follows a touch with a click, which would land on whatever the tap has moved there.
const withoutClick = event => event.preventDefault();

/**
 * The whole field on the track. The `frame` at the playhead says who leads, has stopped or is on a
 * fast lap. Those cars, the fan's favourites and the `chosen` one stand out, and the last is kept in
 * view if `following`. A `ghost`, `{number, behindMs}`, is a hollow dot that far behind that car.
 */
export const TrackMap = ({
  track,
  foot,
  roster,
  frame,
  warning,
  chosen,
  following,
  ghost,
  onTap,
}) => (
  <SteadyMap
    {...{track, foot, warning, onTap}}
    markers={useMarkers({roster, frame, ghost, chosen: [chosen]})}
    followed={useSteady(following ? [chosen] : [])}
    ghost={useSteady(ghost)}
    showsStart={isRaceFrame(frame) && frame.lap <= 1}
  />
);

const SteadyMap = memo(({track, foot, ...rest}) => (
  <MapFrame track={track} foot={foot}>
    {stage => <Field stage={stage} {...rest} />}
  </MapFrame>
));

const Field = ({stage, markers, ghost, followed, showsStart, warning, onTap}) => {
  const shared = {stage, markers, trackWidth: TRACK_WIDTH};
  const map = useMapScene({...shared, ghost, followed, showsStart});
  // A followed car is seen from as close, however small the foot makes the overview.
  const zoom = followed.length > 0 ? (FOLLOW_ZOOM * stage.fullScale) / stage.overview.scale : 1;

  useEffect(() => map.zoom.set(zoom), [zoom, map]);

  return (
    <>
      <MapPicture {...shared} {...{map, warning}} ground={usePalette().page} />
      <Touches {...{stage, map, onTap}} />
    </>
  );
};

const Touches = memo(({stage, map, onTap}) => (
  <GestureDetector gesture={useMapGestures(stage, map, onTap)}>
    <View collapsable={false} onTouchEnd={withoutClick} style={StyleSheet.absoluteFill} />
  </GestureDetector>
));
