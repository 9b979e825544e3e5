import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../../theme';
import {deltaText} from '../../utils/timeText';
import {AppText} from '../AppText';
import {ChartArea} from '../charts/ChartArea';
import {DeltaChart} from '../charts/DeltaChart';
import {ScrubProvider} from '../charts/ScrubProvider';
import {sectorNames} from '../detail/lapText';
import {Notice} from '../Notice';

/** The gap between the `best` laps of `rivals.a` and `rivals.b` and how it grew, or who has no lap. */
export const DuelGap = ({best, rivals, segment}) => {
  const {t} = useTranslation();
  const absent = Object.keys(rivals)
    .filter(side => !best[side])
    .map(side => rivals[side]);
  if (absent.length > 0) {
    return absent.map(({id, name}) => (
      <Notice
        key={id}
        text={segment ? t('duel.noLapIn', {name, segment}) : t('duel.noLap', {name})}
        style={styles.notice}
      />
    ));
  }

  const places = [t('duel.start'), ...sectorNames()];
  const placeOf = x => places[x];
  const points = best.cumulativeMs.map((y, x) => ({x, y})).filter(({y}) => y !== null);

  return (
    <>
      <View accessible style={styles.gap}>
        <AppText variant="caps" colour="muted">
          {t('duel.totalGap')}
        </AppText>
        <AppText testID="total-gap" variant="feature" tabular>
          {deltaText(best.gapMs)}
        </AppText>
        <AppText variant="row" colour={best.faster ? 'good' : 'muted'}>
          {best.faster ? t('duel.faster', {name: rivals[best.faster].name}) : t('duel.level')}
        </AppText>
      </View>
      <ScrubProvider>
        <ChartArea to={places.length - 1} right={space.section}>
          <DeltaChart
            points={points}
            names={[rivals.a.code, rivals.b.code]}
            placeOf={placeOf}
            height={160}
            x={{ticks: [...places.keys()], format: placeOf}}
            marks={[1, 2]}
          />
        </ChartArea>
      </ScrubProvider>
    </>
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.gutter, marginTop: space.s},
  gap: {alignItems: 'center', padding: space.gutter},
});
