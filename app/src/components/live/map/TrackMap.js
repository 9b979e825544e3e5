import {memo, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {usePalette} from '../../../theme';
import {CarMarkers} from './CarMarkers';
import {MapFrame} from './MapFrame';
import {TrackLines} from './TrackLines';
import {useMapGestures} from './useMapGestures';
import {useMapScene} from './useMapScene';

const TRACK_WIDTH = 6;
const FOLLOW_ZOOM = 2.5;

// A browser follows a touch with a click, which would land on whatever the tap has moved there.
const withoutClick = event => event.preventDefault();

/** The whole field on the track. The `chosen` car stands out, and is kept in view if `following`. */
export const TrackMap = memo(({track, foot, ...rest}) => (
  <MapFrame track={track} foot={foot}>
    {stage => <Field stage={stage} {...rest} />}
  </MapFrame>
));

const Field = ({stage, roster, warning, chosen, following, onTap}) => {
  const palette = usePalette();
  const marked = useMemo(() => [chosen], [chosen]);
  const view = useMemo(
    () => ({...stage, followed: following ? marked : []}),
    [stage, following, marked],
  );
  const map = useMapScene(view);
  const gesture = useMapGestures(stage, map, onTap);

  useEffect(() => map.zoom.set(following ? FOLLOW_ZOOM : 1), [following, map]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onTouchEnd={withoutClick} style={StyleSheet.absoluteFill}>
        <TrackLines stage={stage} map={map} width={TRACK_WIDTH} colour={warning ?? palette.ghost} />
        <CarMarkers entries={roster} marked={marked} map={map} />
      </View>
    </GestureDetector>
  );
};
