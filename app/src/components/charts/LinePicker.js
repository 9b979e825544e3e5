import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';

// Anything longer or further is the start of a scrub.
const LONGEST_TAP_MS = 250;
const FURTHEST_TAP = 4;

/** Covers a plot, and reports the `id` of whichever of `targets()`, each `{id, x, y}`, is nearest to a tap. */
export const LinePicker = ({targets, onPick}) => {
  const pickNearest = tap => {
    const distanceTo = ({x, y}) => Math.hypot(x - tap.x, y - tap.y);
    onPick(
      targets().reduce((best, each) => (distanceTo(each) < distanceTo(best) ? each : best)).id,
    );
  };
  const gesture = useTapGesture({
    maxDuration: LONGEST_TAP_MS,
    maxDistance: FURTHEST_TAP,
    runOnJS: true,
    onActivate: pickNearest,
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.cover} />
    </GestureDetector>
  );
};

/** Every point of some lines, where it lies on the plot. */
export const targetsOf = (lines, {xOf, yOf}) =>
  lines.flatMap(({id, points}) => points.map(({x, y}) => ({id, x: xOf(x), y: yOf(y)})));

const styles = StyleSheet.create({cover: {flex: 1}});
