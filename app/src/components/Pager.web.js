import {Children, useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SwipeLock} from './SwipeLock';

const SWIPE_DISTANCE = 60;

const placeOf = ({nativeEvent: {changedTouches}}) => ({
  x: changedTouches[0].pageX,
  y: changedTouches[0].pageY,
});

/** The browser's pager shows one page at a time, and turns it after a sideways swipe. */
export const Pager = ({index, onChange, children}) => {
  const [visited, setVisited] = useState([index]);
  if (!visited.includes(index)) setVisited([...visited, index]);

  const locked = useRef(false);
  const start = useRef(null);
  const setLocked = useCallback(value => (locked.current = value), []);

  const onTouchEnd = event => {
    if (!start.current) return;
    const {x, y} = placeOf(event);
    const [across, down] = [x - start.current.x, y - start.current.y];
    const swiped = Math.abs(across) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(down));
    const next = index - Math.sign(across);
    if (swiped && next >= 0 && next < Children.count(children)) onChange(next);
  };

  return (
    <SwipeLock value={setLocked}>
      <View
        onTouchStart={event => (start.current = locked.current ? null : placeOf(event))}
        onTouchEnd={onTouchEnd}
        style={styles.shown}
      >
        {Children.map(children, (page, position) => (
          <View style={position === index ? styles.shown : styles.hidden}>
            {visited.includes(position) && page}
          </View>
        ))}
      </View>
    </SwipeLock>
  );
};

const styles = StyleSheet.create({shown: {flex: 1}, hidden: {display: 'none'}});
