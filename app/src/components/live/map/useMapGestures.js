import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {zoomedView} from '../../../utils/map/camera';
import {carNear} from '../../../utils/map/scene';

const MOST_ZOOM = 10;

/** Pinch to zoom, drag to look around, and tap for `onTap(number)`: a car's, or null. */
export const useMapGestures = ({overview, box}, {scene, zoom, centre}, onTap) => {
  /** Moves the middle of the view by points on screen. */
  const shift = (across, down) => {
    'worklet';
    const {x, y, scale} = zoomedView(overview, centre.get() ?? overview, zoom.get());
    centre.set({x: x + across / scale, y: y - down / scale});
  };

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const next = clamp(zoom.get() * scaleChange, 1, MOST_ZOOM);
      // What is under the fingers stays there.
      const share = 1 - zoom.get() / next;
      shift((focalX - box.width / 2) * share, (focalY - box.height / 2) * share);
      zoom.set(next);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      shift(-changeX, -changeY);
    },
  });
  const tap = useTapGesture({
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(onTap, carNear(scene.get(), {x, y}));
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pinch, pan), tap);
};
