import {useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSize} from '../../../hooks/useSize';
import {bearingFor, stageOf} from '../../../utils/map/stage';

// A close-up has the bearing of the map beside the tower on an upright phone, from which it opens.
const UPRIGHT_BOX = {width: 215, height: 340};

/**
 * The box that a map fills. Once measured, it draws `children(stage)`: see utils/map/stage.js.
 * Track and codes leave `foot` points free at the bottom, for whatever floats there.
 */
export const MapFrame = ({track, foot = 0, closeUp = false, children}) => {
  const {t} = useTranslation();
  const [size, onLayout] = useSize();
  const bearing = useRef(null);
  const stage = useMemo(() => {
    if (!(size?.height > 0)) return null;
    bearing.current = bearingFor(track.outline, closeUp ? UPRIGHT_BOX : size, bearing.current);
    return stageOf(track, {size, foot, closeUp, degrees: bearing.current});
  }, [track, size, foot, closeUp]);
  return (
    <View accessible role="img" aria-label={t('live.map')} onLayout={onLayout} style={styles.map}>
      {stage && children(stage)}
    </View>
  );
};

const styles = StyleSheet.create({map: {flex: 1, overflow: 'hidden'}});
