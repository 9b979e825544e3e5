import {useCallback} from 'react';
import {useFrameCallback, useSharedValue} from 'react-native-reanimated';
import {useFocusEffect} from '@react-navigation/native';
import {usePlayer} from '../../hooks/usePlayback';
import {watchStore} from '../../store';
import {selectPlayback} from '../../store/live';
import {EMPTY_SCENE, nextScene} from '../../utils/mapScene';
import {motionForMap} from '../../utils/motion';

/**
 * Runs the map on the UI thread while its screen is shown. The player's motion goes there from the
 * store without a render. The scene's `fit` and `labels` also have values of their own, which
 * change far less often. `zoom` and `centre` are for gestures to set.
 */
export const useMapScene = view => {
  const {source} = usePlayer();
  const motion = useSharedValue(null);
  const scene = useSharedValue(EMPTY_SCENE);
  const fit = useSharedValue(null);
  const labels = useSharedValue({});
  const zoom = useSharedValue(1);
  const centre = useSharedValue(null);

  const draw = useCallback(
    ({timeSincePreviousFrame}) => {
      'worklet';
      if (!motion.get()) return;
      const lens = {zoom: zoom.get(), centre: centre.get()};
      const next = nextScene(
        scene.get(),
        motion.get(),
        {...view, ...lens},
        timeSincePreviousFrame ?? 0,
      );
      scene.set(next);
      fit.set(next.fit);
      labels.set(next.labels);
    },
    [view, zoom, centre, motion, scene, fit, labels],
  );
  const animation = useFrameCallback(draw, false);

  useFocusEffect(
    useCallback(() => {
      const stopWatching = watchStore(
        state => selectPlayback(state, source).motion,
        next => motion.set(next?.frames.length ? motionForMap(next) : null),
      );
      animation.setActive(true);
      return () => {
        stopWatching();
        animation.setActive(false);
      };
    }, [source, motion, animation]),
  );

  return {scene, fit, labels, zoom, centre};
};
