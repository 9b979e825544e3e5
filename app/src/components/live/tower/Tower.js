import {useEffect, useReducer, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {useSize} from '../../../hooks/useSize';
import {radii, TOUCH_SIZE, usePalette} from '../../../theme';
import {figuresFor} from '../../../utils/tower/text';
import {TowerHeader} from './TowerHeader';
import {TowerRow} from './TowerRow';
import {TowerText, useTowerScale} from './TowerText';

const WIDTH = 146;
const CUT_HEIGHT = 12;

/** The leaderboard: beside the map or, if `wide`, in its place. `chosen` is a car's number. */
export const Tower = ({
  rows,
  race,
  cutoff,
  warning,
  wide,
  chosen,
  favourite,
  onChoose,
  onWiden,
}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const scale = useTowerScale();
  const height = Math.ceil(TOUCH_SIZE * scale);
  const [swapped, swap] = useReducer(value => !value, false);
  const [figure, other] = swapped ? figuresFor(race).reverse() : figuresFor(race);
  const scrolling = useKeepInView(
    rows.findIndex(row => row.number === chosen),
    height,
  );

  return (
    <View
      role="group"
      aria-label={t('tower.title')}
      style={[
        {backgroundColor: palette.surface},
        wide ? styles.wide : [styles.side, {width: WIDTH * scale}],
      ]}
    >
      <TowerHeader {...{figure, other, wide, warning, onWiden}} onSwap={swap} />
      <ScrollView {...scrolling} contentContainerStyle={{height: rows.length * height}}>
        {useFirstRows(rows).map(row => (
          <TowerRow
            key={row.number}
            {...row}
            {...{figure, wide, height, onChoose}}
            chosen={row.number === chosen}
            favourite={row.number === favourite}
          />
        ))}
        {cutoff !== null && cutoff < rows.length && <CutLine top={cutoff * height} />}
      </ScrollView>
    </View>
  );
};

/** Props for a list that scrolls to the row at `index` when that row moves out of view. */
const useKeepInView = (index, rowHeight) => {
  const ref = useRef(null);
  const offset = useRef(0);
  const [size, onLayout] = useSize();

  useEffect(() => {
    if (index < 0 || !size) return;
    const top = index * rowHeight;
    if (top >= offset.current && top + rowHeight <= offset.current + size.height) return;
    ref.current.scrollTo({y: Math.max(0, top - (size.height - rowHeight) / 2)});
  }, [index, rowHeight, size]);

  const onScroll = ({nativeEvent}) => (offset.current = nativeEvent.contentOffset.y);
  return {ref, onLayout, onScroll, scrollEventThrottle: 100};
};

const CutLine = ({top}) => {
  const {t} = useTranslation();
  const ink = {backgroundColor: usePalette().bad};
  return (
    <View testID="cut-line" aria-hidden style={[styles.cut, {top: top - CUT_HEIGHT / 2}]}>
      <TowerText
        variant="caps"
        colour="page"
        allowFontScaling={false}
        style={[styles.cutWord, ink]}
      >
        {t('tower.cut')}
      </TowerText>
      <View style={[styles.cutRule, ink]} />
    </View>
  );
};

const styles = StyleSheet.create({
  wide: {flex: 1},
  side: {
    overflow: 'hidden',
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  cut: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  cutWord: {fontSize: 9, lineHeight: CUT_HEIGHT, paddingHorizontal: 3},
  cutRule: {flex: 1, height: 2},
});
