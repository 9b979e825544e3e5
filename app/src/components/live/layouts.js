/*
 * Where the parts of Live and Watch go, for each shape of screen. `tower`, `tools`, `stage`
 * and `dock` are the props of parts that a layout fits to its room; the rest are elements.
 */
import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {useSize} from '../../hooks/useSize';
import {useSwitch} from '../../hooks/useSwitch';
import {space, TOUCH_SIZE} from '../../theme';
import {Battles} from './dock/Battles';
import {FastLaps} from './dock/FastLaps';
import {Stage} from './Stage';
import {Tools} from './Tools';
import {NARROW, NARROWEST, Tower} from './tower/Tower';
import {useTowerScale} from './tower/TowerText';

const SMALL_PHONE_UNDER = 360;
const STRIP_HEIGHT = TOUCH_SIZE;
// Three and a half tiles, so that it is plain that the list scrolls.
const LIST_HEIGHT = 188;
const LEAST_MAP_WIDTH = 150;

/** A view whose children are drawn straight after the screen opens, so that the tower comes first. */
const Later = ({style, children}) => (
  <View style={style}>{useDeferredValue(true, false) && children}</View>
);

const DockBox = ({strip, hidden, race, ...rest}) => {
  const List = race ? Battles : FastLaps;
  return (
    <View style={{height: strip ? STRIP_HEIGHT : LIST_HEIGHT}}>
      {!hidden && <List strip={strip} {...rest} />}
    </View>
  );
};

/** A phone held upright: the tower beside the map, over which the driver's card rises. */
const Upright = ({shape: {width, short}, parts}) => {
  const {header, notice, news, tower, tools, weather, stage, dock, card, controls} = parts;
  const [timing, showTiming, showMap] = useSwitch();
  const [cardSize, onCardLayout] = useSize();
  const towerWidth = (width < SMALL_PHONE_UNDER ? NARROWEST : NARROW) * useTowerScale();
  const covered = card && cardSize ? cardSize.height - (short ? STRIP_HEIGHT : LIST_HEIGHT) : 0;

  return (
    <>
      {header}
      <Later style={styles.news}>{notice || news}</Later>
      <View style={styles.row}>
        <View>
          <Tower {...tower} width={timing ? width : towerWidth} onMap={timing ? showMap : null} />
        </View>
        {!timing && (
          <Later style={styles.fill}>
            <Tools {...tools} onTiming={showTiming} />
            {!(card && short) && weather}
            <Stage {...stage} foot={Math.max(0, covered)} />
            <DockBox strip={short} hidden={Boolean(card)} {...dock} />
            {card && (
              <View onLayout={onCardLayout} style={styles.floating}>
                {card}
              </View>
            )}
          </Later>
        )}
      </View>
      {timing && card && <View style={styles.underTiming}>{card}</View>}
      {controls}
    </>
  );
};

/** Anything on its side: timing, map and moments in three columns. Timing can take two. */
const OnSide = ({shape: {width, short}, parts}) => {
  const {header, notice, tower, tools, weather, stage, dock, card, moments, controls} = parts;
  const storyWidth = clamp(width * 0.28, 250, 380);
  const [timing, showTiming, showMap] = useSwitch();
  const room = width - storyWidth;
  const towerWidth = timing ? room : clamp(width * 0.42, NARROWEST, room - LEAST_MAP_WIDTH);

  return (
    <View style={styles.row}>
      <View>
        <Tower {...tower} width={towerWidth} onMap={timing ? showMap : null} />
      </View>
      <View style={styles.fill}>
        <View style={styles.beside}>
          <View style={styles.fill}>{header}</View>
          {!timing && <Tools {...tools} onTiming={showTiming} />}
        </View>
        <Later style={styles.row}>
          {!timing && (
            <View style={styles.fill}>
              <Stage {...stage} />
              <DockBox strip={short} {...dock} />
            </View>
          )}
          <View style={{width: storyWidth}}>
            {!(card && short) && weather}
            {notice}
            {card && <View style={short ? styles.fill : styles.overMoments}>{card}</View>}
            {!(card && short) && moments}
            {controls}
          </View>
        </Later>
      </View>
    </View>
  );
};

/** A tablet held upright: full timing, and beside it the map over the moments. */
const Tall = ({shape: {width}, parts}) => {
  const {header, notice, tower, tools, weather, stage, dock, card, moments, controls} = parts;
  return (
    <>
      {header}
      <View style={styles.row}>
        <View>
          <Tower {...tower} width={width * 0.55} />
        </View>
        <Later style={styles.fill}>
          <View style={styles.beside}>
            <View style={styles.fill}>{weather}</View>
            <Tools {...tools} />
          </View>
          <Stage {...stage} />
          <View style={styles.story}>
            {notice}
            {card ? <View style={styles.overMoments}>{card}</View> : <DockBox {...dock} />}
            {moments}
          </View>
        </Later>
      </View>
      {controls}
    </>
  );
};

export const layoutFor = ({onSide, tablet}) => {
  if (onSide) return OnSide;
  return tablet ? Tall : Upright;
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
  news: {minHeight: TOUCH_SIZE},
  beside: {flexDirection: 'row', alignItems: 'center', paddingRight: space.xs},
  floating: {position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '64%'},
  underTiming: {maxHeight: '34%', paddingTop: space.xs},
  overMoments: {maxHeight: '60%'},
  story: {height: '58%'},
});
