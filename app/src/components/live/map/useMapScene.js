import {useCallback, useMemo} from 'react';
import {useDerivedValue, useFrameCallback, useSharedValue} from 'react-native-reanimated';
import {useFocusEffect} from '@react-navigation/native';
import {usePlayer} from '../../../hooks/usePlayback';
import {watchStore} from '../../../store';
import {selectPlayback} from '../../../store/live';
import {EMPTY_SCENE, nextScene} from '../../../utils/map/scene';
import {motionForMap} from '../../../utils/playback/motion';

/**
 * Runs the map on the UI thread while its screen is shown. The player's motion goes there from the
 * store without a render. Returns shared values: the `scene`; its `fit`, `drawn` and `labels`, which
 * change far less often; and `zoom` and `centre`, for gestures to set.
 */
export const useMapScene = view => {
  const {source} = usePlayer();
  const motion = useSharedValue(null);
  const zoom = useSharedValue(1);
  const centre = useSharedValue(null);
  const scene = useSharedValue(EMPTY_SCENE);
  const fit = useDerivedValue(() => scene.get().fit);
  const drawn = useDerivedValue(() => scene.get().drawn);
  const labels = useDerivedValue(() => scene.get().labels);

  const draw = useCallback(
    ({timeSincePreviousFrame}) => {
      'worklet';
      if (!motion.get()) return;
      const seen = {...view, zoom: zoom.get(), centre: centre.get()};
      scene.set(nextScene(scene.get(), motion.get(), seen, timeSincePreviousFrame ?? 0));
    },
    [view, motion, zoom, centre, scene],
  );
  const animation = useFrameCallback(draw, false);

  useFocusEffect(
    useCallback(() => {
      const stopWatching = watchStore(
        state => selectPlayback(state, source).motion,
        // While frames are awaited the last motion runs out, and the camera still answers.
        next => next?.frames.length > 0 && motion.set(motionForMap(next)),
      );
      animation.setActive(true);
      return () => {
        stopWatching();
        animation.setActive(false);
      };
    }, [source, motion, animation]),
  );

  return useMemo(
    () => ({scene, fit, drawn, labels, zoom, centre}),
    [scene, fit, drawn, labels, zoom, centre],
  );
};
