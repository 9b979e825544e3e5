import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space, tint, usePalette} from '../../../theme';
import {Icon} from '../../Icon';
import {Touchable} from '../../Touchable';
import {extraFigure, TIMES_WIDTH} from './TowerRow';
import {TowerText} from './TowerText';

/** Widens the tower, and swaps its `figure` for the `other`. A flag's `warning` colour tints it. */
export const TowerHeader = memo(({figure, other, wide, warning, onSwap, onWiden}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const look = warning
    ? {borderColor: warning, backgroundColor: tint(warning, 0.12)}
    : {borderColor: palette.border};
  const [current, next] = [t(`tower.${figure}`), t(`tower.${other}`)];

  return (
    <View testID="tower-header" style={[styles.header, look]}>
      <Touchable
        aria-label={wide ? t('tower.narrow') : t('tower.widen')}
        onPress={() => onWiden(!wide)}
        style={styles.widen}
      >
        <Icon name={wide ? 'circuit' : 'expand'} size={18} colour="muted" />
      </Touchable>
      <Touchable
        aria-label={t('tower.switchFigure', {current, next})}
        onPress={onSwap}
        style={styles.swap}
      >
        <Icon name="swap" size={12} colour="link" />
        <TowerText colour="link" numberOfLines={2} style={styles.figure}>
          {current}
        </TowerText>
      </Touchable>
      {wide && (
        <View style={styles.times}>
          {['last', extraFigure(figure)].map(name => (
            <TowerText key={name} colour="muted" numberOfLines={2} style={styles.time}>
              {t(`tower.${name}`)}
            </TowerText>
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.s,
    borderBottomWidth: 2,
  },
  widen: {justifyContent: 'center', paddingLeft: space.s},
  swap: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  figure: {flexShrink: 1, textAlign: 'right'},
  times: {width: TIMES_WIDTH, flexDirection: 'row', alignItems: 'center'},
  time: {flex: 1, textAlign: 'right'},
});
