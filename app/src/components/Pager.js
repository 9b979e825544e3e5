import {Children, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PagerView from 'react-native-pager-view';
import {SwipeLock} from './SwipeLock';

/** Its children as pages to swipe through. A page is mounted when it first comes into view. */
export const Pager = ({index, onChange, children}) => {
  const pager = useRef(null);
  const shown = useRef(index);
  const [initialPage] = useState(index);
  const [locked, setLocked] = useState(false);

  useEffect(() => {
    if (shown.current !== index) pager.current.setPageWithoutAnimation(index);
    shown.current = index;
  }, [index]);

  const onPageSelected = ({nativeEvent: {position}}) => {
    shown.current = position;
    onChange(position);
  };

  return (
    <SwipeLock value={setLocked}>
      <PagerView
        ref={pager}
        testID="pager"
        lazy
        lazyPreloadDistance={0}
        initialPage={initialPage}
        scrollEnabled={!locked}
        onPageSelected={onPageSelected}
        style={styles.pager}
      >
        {Children.map(children, (page, position) => (
          <View collapsable={false} aria-hidden={position !== index}>
            {page}
          </View>
        ))}
      </PagerView>
    </SwipeLock>
  );
};

const styles = StyleSheet.create({pager: {flex: 1}});
