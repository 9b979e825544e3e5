import {Children} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {radii, space, TOUCH_SIZE, usePalette} from '../../../theme';
import {SpokenRow} from '../../SpokenRow';
import {steady} from '../../steady';
import {FORECAST_LOOK} from '../forecast/Outlook';
import {TowerText} from '../tower/TowerText';

const STRIP_TILE_WIDTH = 128;

/**
 * What is going on now, under the map: a list with a `title` or, where height is scarce, a `strip`
 * that scrolls sideways. `lead` goes before its children. Its size never follows them, so the
 * map keeps still.
 */
export const Dock = ({title, note, empty, strip, lead, children}) => {
  const isEmpty = Children.count(children) === 0;
  return (
    <Frame {...{title, note, strip, isEmpty}} sideways={strip && (!isEmpty || Boolean(lead))}>
      {lead}
      {children}
      {isEmpty && !(strip && lead) && (
        <TowerText variant={strip ? 'small' : 'meta'} colour="muted" style={styles.empty}>
          {empty}
        </TowerText>
      )}
    </Frame>
  );
};

const Frame = steady(({title, note, strip, sideways, isEmpty, children}) => (
  <View role="group" aria-label={title} style={styles.dock}>
    {!strip && (
      <View style={styles.head}>
        <TowerText variant="caps" colour="muted">
          {title}
        </TowerText>
        <TowerText variant="caps" colour="muted">
          {note}
        </TowerText>
      </View>
    )}
    <ScrollView
      horizontal={sideways}
      tabIndex={isEmpty ? 0 : undefined}
      contentContainerStyle={styles.tiles}
    >
      {children}
    </ScrollView>
  </View>
));

/** One entry of a dock. That of a favourite is `ours`, and one that has yet to happen is a `forecast`. */
export const Tile = ({label, ours, strip, forecast, onPress, children}) => {
  const palette = usePalette();
  const look = forecast
    ? FORECAST_LOOK
    : {backgroundColor: ours ? palette.highlight : palette.surface};
  return (
    <SpokenRow label={label} onPress={onPress} style={[styles.tile, look, strip && styles.inStrip]}>
      {children}
    </SpokenRow>
  );
};

const styles = StyleSheet.create({
  dock: {flex: 1, paddingHorizontal: 6},
  head: {flexDirection: 'row', justifyContent: 'space-between', padding: space.xs},
  empty: {padding: space.xs},
  tiles: {gap: 3},
  tile: {
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.s,
    borderRadius: radii.row,
  },
  inStrip: {minWidth: STRIP_TILE_WIDTH},
});
