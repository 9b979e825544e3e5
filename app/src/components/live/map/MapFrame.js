import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSize} from '../../../hooks/useSize';
import {overviewOf, turnToFit} from '../../../utils/map/camera';

/**
 * The box that a map fills. Once measured, it draws `children({track, size, foot, overview})`.
 * Track and codes leave `foot` points free at the bottom, for a button that floats there.
 */
export const MapFrame = ({track, foot = 0, children}) => {
  const {t} = useTranslation();
  const [size, onLayout] = useSize();
  const turned = useMemo(() => turnToFit(track), [track]);
  const stage = useMemo(
    () =>
      size?.height > 0
        ? {track: turned, size, foot, overview: overviewOf(turned, size, foot)}
        : null,
    [turned, size, foot],
  );
  return (
    <View accessible role="img" aria-label={t('live.map')} onLayout={onLayout} style={styles.map}>
      {stage && children(stage)}
    </View>
  );
};

const styles = StyleSheet.create({map: {flex: 1, overflow: 'hidden'}});
