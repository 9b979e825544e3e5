import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSize} from '../../hooks/useSize';
import {overviewOf, turnToFit} from '../../utils/mapCamera';

/** The box that a map fills. Once measured, it draws `children({track, size, overview})`. */
export const MapFrame = ({track, children}) => {
  const {t} = useTranslation();
  const [size, onLayout] = useSize();
  const turned = useMemo(() => turnToFit(track), [track]);
  const stage = useMemo(
    () => (size?.height > 0 ? {track: turned, size, overview: overviewOf(turned, size)} : null),
    [turned, size],
  );
  return (
    <View accessible role="img" aria-label={t('live.map')} onLayout={onLayout} style={styles.map}>
      {stage && children(stage)}
    </View>
  );
};

const styles = StyleSheet.create({map: {flex: 1, overflow: 'hidden'}});
