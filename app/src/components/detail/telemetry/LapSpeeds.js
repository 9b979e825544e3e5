import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {topSpeeds} from '../../../../../core/speedTraps';
import {space} from '../../../theme';
import {dotted, spoken} from '../../../utils/phrases';
import {NO_VALUE} from '../../../utils/timeText';
import {AppText} from '../../AppText';
import {SpokenRow} from '../../SpokenRow';
import {TimeCell} from '../TimeCell';
import {trapNames} from './SpeedTraps';

/** The speeds that timing measured on one or two `runs`, with the higher of two in green. */
export const LapSpeeds = ({runs}) => {
  const {t} = useTranslation();
  const tops = topSpeeds(runs.map(run => run.lap));
  const traps = Object.entries(trapNames(t)).filter(([trap]) => tops[trap]);
  if (traps.length === 0) return null;

  const rowOf = ({name, lap}) => {
    const speedAt = trap => lap.speedsKph?.[trap] ?? NO_VALUE;
    const isHigher = trap => runs.some(other => other.lap.speedsKph?.[trap] < speedAt(trap));
    const label = spoken(name, ...traps.map(([trap, place]) => `${place} ${speedAt(trap)}`));
    return (
      <SpokenRow key={name} label={label} style={styles.row}>
        <TimeCell variant="meta" colour="muted" text={name} style={styles.name} />
        {traps.map(([trap]) => (
          <TimeCell key={trap} text={speedAt(trap)} mark={isHigher(trap) ? 'green' : null} />
        ))}
      </SpokenRow>
    );
  };

  return (
    <View style={styles.table}>
      <AppText variant="caps">{dotted(t('telemetry.traps'), t('telemetry.kph'))}</AppText>
      <View aria-hidden style={styles.row}>
        <TimeCell text="" />
        {traps.map(([trap, place]) => (
          <TimeCell key={trap} variant="meta" colour="muted" text={place} />
        ))}
      </View>
      {runs.map(rowOf)}
    </View>
  );
};

const styles = StyleSheet.create({
  table: {gap: 2, marginHorizontal: space.gutter, marginTop: space.m},
  row: {flexDirection: 'row', alignItems: 'center'},
  name: {textAlign: 'left'},
});
