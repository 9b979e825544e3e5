import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {eventName} from '../../i18n/names';
import {radii, space} from '../../theme';
import {pointsLines} from '../../utils/championship';
import {roundTicks} from '../../utils/chartScale';
import {AppText} from '../AppText';
import {Chart} from '../charts/Chart';
import {ChartArea} from '../charts/ChartArea';
import {Lines} from '../charts/Lines';
import {LineSwatch} from '../charts/LineSwatch';
import {ScrubProvider} from '../charts/ScrubProvider';
import {DarkPanel} from '../DarkPanel';

/** Points after each of `events`, with the leaders and the favourite picked out. */
export const PointsChart = ({rows, events}) => {
  const {t} = useTranslation();
  const lines = useMemo(() => pointsLines(rows, events), [rows, events]);
  const picked = lines.filter(({faint}) => !faint);
  const most = Math.max(1, rows[0].points);

  const readout = step => ({
    label: step === 0 ? t('duel.start') : eventName(events[step - 1]),
    values: picked.map(({id, code, colour, points}) => {
      const {y} = points[step];
      return {id, name: code, colour, y, text: String(y)};
    }),
  });

  return (
    <DarkPanel style={styles.panel}>
      <ScrubProvider key={events.length}>
        <ChartArea to={events.length} margin={space.gutter}>
          <Chart
            title={t('standings.chart')}
            label={t('standings.chartLabel')}
            height={170}
            x={{ticks: roundTicks(1, events.length, 6), format: step => events[step - 1].round}}
            y={{from: 0, to: most, ticks: roundTicks(0, most, 5)}}
            readout={readout}
          >
            {plot => <Lines plot={plot} lines={lines} />}
          </Chart>
        </ChartArea>
      </ScrubProvider>
      <View aria-hidden style={styles.key}>
        {picked.map(({id, code, colour, dashed}) => (
          <View key={id} style={styles.entry}>
            <LineSwatch colour={colour} dashed={dashed} />
            <AppText variant="meta">{code}</AppText>
          </View>
        ))}
      </View>
    </DarkPanel>
  );
};

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    paddingHorizontal: 0,
    paddingVertical: space.m,
    borderRadius: radii.card,
  },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.gutter,
    paddingHorizontal: space.gutter,
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
