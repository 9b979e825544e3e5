import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {linear} from '../../utils/chartScale';
import {AppText} from '../AppText';
import {useChartFrame} from './ChartArea';
import {Grid} from './Grid';
import {ScrubCursor, ScrubStrip, STRIP_HEIGHT} from './ScrubReadout';

const PADDING = 8;
const LABEL_ROOM = 16;

/**
 * A titled plot in a ChartArea. `label` describes it to a screen reader, and `children(plot)` draws
 * on it. `y` is `{from, to, ticks, format?}` with `from` at the foot, and `x` is `{ticks, format?}`.
 * `marks` are x values to rule off, and `bands` are flag periods, `{flag, from, to}`.
 * `readout(x)` gives `{label, values: [{id, name, colour, y, text}]}` for the x under the finger.
 */
export const Chart = ({title, note, label, height, x, y, marks, bands, readout, children}) => {
  const frame = useChartFrame();
  const top = PADDING + (bands?.length ? LABEL_ROOM : 0);
  const bottom = height - PADDING - (x ? LABEL_ROOM : 0);
  const {from, to} = y;
  const plot = useMemo(
    () => ({...frame, height, top, bottom, yOf: linear({from, to}, bottom, top)}),
    [frame, height, top, bottom, from, to],
  );

  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="caps">{title}</AppText>
        <AppText variant="meta" colour="muted" tabular style={styles.note}>
          {note}
        </AppText>
      </View>
      <View accessible role="img" aria-label={label} style={[styles.plot, {height}]}>
        <Grid plot={plot} x={x} y={y} marks={marks} bands={bands} />
        {children(plot)}
        <ScrubCursor plot={plot} readout={readout} />
      </View>
      <ScrubStrip readout={readout} />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: STRIP_HEIGHT,
    paddingHorizontal: space.gutter,
  },
  note: {flex: 1, textAlign: 'right'},
  plot: {overflow: 'hidden'},
});
