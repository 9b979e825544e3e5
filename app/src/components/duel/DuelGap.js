import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../../theme';
import {segmentName} from '../../utils/classification';
import {deltaText} from '../../utils/timeText';
import {AppText} from '../AppText';
import {ChartArea} from '../charts/ChartArea';
import {DeltaChart} from '../charts/DeltaChart';
import {ScrubProvider} from '../charts/ScrubProvider';
import {sectorNames} from '../detail/lapText';
import {useSessionScope} from '../detail/SessionScope';
import {Notice} from '../Notice';

/** Who is faster, and in which segment: over all laps, the two best may come from different ones. */
const verdictOn = (best, rivals, type, t) => {
  if (!best.faster) return t('duel.level');
  const [winner, loser] = (best.faster === 'a' ? ['a', 'b'] : ['b', 'a']).map(side => ({
    name: rivals[side].name,
    segment: best[side].qSegment && segmentName(best[side].qSegment, type),
  }));
  if (!winner.segment || !loser.segment) return t('duel.faster', winner);
  if (winner.segment === loser.segment) return t('duel.fasterIn', winner);
  return t('duel.fasterAcross', {...winner, rival: loser.name, rivalSegment: loser.segment});
};

/** The gap between the `best` laps of `rivals.a` and `rivals.b` and how it grew, or who has no lap. */
export const DuelGap = ({best, rivals, segment}) => {
  const {t} = useTranslation();
  const {type} = useSessionScope().session;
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
  const points = best.cumulativeMs
    .map((y, x, all) => ({x, y, afterGap: all[x - 1] === null}))
    .filter(({y}) => y !== null);

  return (
    <>
      <View accessible style={styles.gap}>
        <AppText variant="caps" colour="muted">
          {t('duel.totalGap')}
        </AppText>
        <AppText testID="total-gap" variant="feature" tabular>
          {deltaText(best.gapMs)}
        </AppText>
        <AppText variant="row" colour={best.faster ? 'good' : 'muted'} style={styles.verdict}>
          {verdictOn(best, rivals, type, t)}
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
  verdict: {textAlign: 'center'},
  gap: {alignItems: 'center', padding: space.gutter},
});
