import {useCallback, useEffect, useMemo} from 'react';
import {
  makeMutable,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {useFocusEffect} from '@react-navigation/native';
import {usePlayer} from '../../../hooks/usePlayback';
import {watchStore} from '../../../store';
import {selectPlayback} from '../../../store/live';
import {motionForMap} from '../../../utils/map/movement';
import {needsOf} from '../../../utils/map/roles';
import {EMPTY_SCENE, nextScene} from '../../../utils/map/scene';
import {shownLabel} from '../../../utils/map/shownLabels';
import {useSteady} from './useSteady';

// Counted here, because reading a shared value would wait for the UI thread.
let stirCount = 0;

// Signs need to know where the labels are only every few pictures.
const PICTURES_A_GLANCE = 6;

/**
 * Runs the map on the UI thread while its screen is shown. The player's motion goes there from the
 * store without a render. Every view that reads the `scene` costs time in every picture, so it also
 * returns shared values that change far less: its `fit` and `drawn`; a `glance` at it now and then;
 * and `labels` by car number, each null while it is hidden. `zoom` and `centre` are for gestures to set.
 */
export const useMapScene = ({
  stage,
  trackWidth,
  markers,
  followed,
  ghost = null,
  showsStart = false,
}) => {
  const {source} = usePlayer();
  const motion = useSharedValue(null);
  const needs = useSharedValue({});
  const stirs = useSharedValue(0);
  const zoom = useSharedValue(1);
  const centre = useSharedValue(null);
  const scene = useSharedValue(EMPTY_SCENE);
  const fit = useDerivedValue(() => scene.get().fit);
  const drawn = useDerivedValue(() => scene.get().drawn);
  const glance = useSharedValue(EMPTY_SCENE);
  const numbers = useSteady(markers.map(marker => marker.number));
  const labels = useMemo(
    () => Object.fromEntries(numbers.map(number => [number, makeMutable(null)])),
    [numbers],
  );

  const draw = useCallback(
    ({timeSincePreviousFrame}) => {
      'worklet';
      if (!motion.get()) return;
      const view = {
        stage,
        followed,
        showsStart,
        clear: trackWidth / 2,
        needs: needs.get(),
        stirs: stirs.get(),
        zoom: zoom.get(),
        centre: centre.get(),
      };
      const before = scene.get();
      const next = nextScene(before, motion.get(), view, timeSincePreviousFrame ?? 0);
      if (next === before) return;
      scene.set(next);
      if (next.fit !== before.fit || next.turn % PICTURES_A_GLANCE === 0) glance.set(next);
      for (const number of numbers) {
        if (next.labels[number] !== before.labels[number] || next.stirs !== before.stirs) {
          labels[number].set(shownLabel(next, number));
        }
      }
    },
    [
      stage,
      followed,
      showsStart,
      trackWidth,
      motion,
      needs,
      stirs,
      zoom,
      centre,
      scene,
      glance,
      numbers,
      labels,
    ],
  );
  const animation = useFrameCallback(draw, false);

  useEffect(() => {
    needs.set(needsOf(markers));
    stirs.set(++stirCount);
  }, [stage, markers, needs, stirs]);

  useFocusEffect(
    useCallback(() => {
      // A motion crosses as text: as objects, each of its hundreds of values would be a native call.
      const receive = (text, count) => {
        'worklet';
        motion.set(JSON.parse(text));
        stirs.set(count);
      };
      const stopWatching = watchStore(
        state => selectPlayback(state, source).motion,
        next => {
          // While frames are awaited the last motion runs out, and the camera still answers.
          if (!(next?.frames.length > 0)) return;
          scheduleOnUI(receive, JSON.stringify(motionForMap(next, ghost)), ++stirCount);
        },
      );
      animation.setActive(true);
      return () => {
        stopWatching();
        animation.setActive(false);
      };
    }, [source, ghost, motion, stirs, animation]),
  );

  return useMemo(
    () => ({scene, fit, drawn, glance, labels, zoom, centre}),
    [scene, fit, drawn, glance, labels, zoom, centre],
  );
};
