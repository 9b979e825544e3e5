import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space, tint, TOUCH_SIZE, usePalette} from '../../../theme';
import {AppText} from '../../AppText';
import {Icon} from '../../Icon';
import {Touchable} from '../../Touchable';
import {Tool} from '../Tools';
import {TYRE_WIDTH} from './TowerCells';
import {TowerText} from './TowerText';

/**
 * Names the columns of a `plan`, and turns its figure to the `next`. With `onMap` it has the way
 * back to the map. A flag's `warning` colour tints it.
 */
export const TowerHeader = memo(({plan, next, warning, onTurn, onMap}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const {figure, columns, ages, scale} = plan;
  const look = warning
    ? {borderColor: warning, backgroundColor: tint(warning, 0.12)}
    : {borderColor: palette.border};

  return (
    <View testID="tower-header" style={[styles.header, look]}>
      {onMap && <Tool icon="circuit" label={t('tower.map')} onPress={onMap} style={styles.map} />}
      <Touchable
        aria-label={t('tower.switchFigure', {current: figure.head(t), next: next.head(t)})}
        onPress={onTurn}
        style={styles.turn}
      >
        <Icon name="swap" size={12} colour="link" />
        <TowerText colour="link" style={styles.figure}>
          {figure.head(t)}
        </TowerText>
      </Touchable>
      {columns.map(({key, head, width}) => (
        <Head key={key} text={head(t)} width={width * scale} />
      ))}
      {columns.length > 0 && (
        <Head text={ages && t('tower.tyreHead')} width={TYRE_WIDTH[ages ? 'withAge' : 'alone']} />
      )}
    </View>
  );
});

const Head = ({text, width}) => (
  <AppText variant="small" colour="muted" allowFontScaling={false} style={[styles.head, {width}]}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    paddingRight: space.xs,
    borderBottomWidth: 2,
  },
  map: {marginLeft: space.xs, marginBottom: -2},
  turn: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    marginBottom: -2,
  },
  figure: {flexShrink: 1, textAlign: 'right'},
  head: {textAlign: 'right', letterSpacing: -0.3},
});
