import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {FEWEST_IN_LONG_RUN, longRuns} from '../../../../../core/practice';
import {dotted} from '../../../utils/phrases';
import {deltaText, timeText} from '../../../utils/timeText';
import {AppText} from '../../AppText';
import {EmptyState} from '../../EmptyState';
import {EntrantName, EntrantRow} from '../../EntrantRow';
import {Figures, FiguresHeads} from '../../Figures';
import {Footnote} from '../Footnote';
import {compoundName, TyreLetter} from '../pits/StintBar';
import {lapsText} from '../results/resultText';
import {useSessionScope} from '../SessionScope';
import {DescribedLaps} from './DescribedLaps';

/** A practice session's race simulations, quickest first. A tap on one calls `onOpen(driverId)`. */
export const LongRuns = ({laps, onOpen}) => (
  <DescribedLaps laps={laps}>
    {described => <Ranking runs={longRuns(described)} onOpen={onOpen} />}
  </DescribedLaps>
);

const Ranking = ({runs, onOpen}) => {
  const {t} = useTranslation();
  const hint = t('pace.runsHint', {least: FEWEST_IN_LONG_RUN});
  if (runs.length === 0) return <EmptyState icon="tyre" title={t('pace.noRuns')} message={hint} />;
  return (
    <>
      <FiguresHeads name={t('detail.driver')} figure={t('pace.mean')} count={t('detail.laps')} />
      {runs.map((run, index) => (
        <RunRow key={index} run={run} rank={index + 1} bestMs={runs[0].meanMs} onOpen={onOpen} />
      ))}
      <Footnote text={hint} />
    </>
  );
};

const RunRow = ({run: {driverId, stint, laps, meanMs}, rank, bestMs, onOpen}) => {
  const {t} = useTranslation();
  const entrant = useSessionScope().entrantOf(driverId);
  const tyre = compoundName(stint?.compound, t);
  const range = t('pace.lapRange', {from: laps[0].lap, to: laps.at(-1).lap});
  const mean = timeText(meanMs);
  return (
    <EntrantRow
      entrant={entrant}
      position={rank}
      facts={[dotted(tyre, range), lapsText(laps.length), `${t('pace.mean')} ${mean}`]}
      onPress={() => onOpen(driverId)}
    >
      <EntrantName entrant={entrant}>
        <View style={styles.tyre}>
          <TyreLetter compound={stint?.compound} />
          <AppText variant="meta" colour="muted" tabular style={styles.range}>
            {range}
          </AppText>
        </View>
      </EntrantName>
      <Figures figure={mean} note={rank > 1 && deltaText(meanMs - bestMs)} count={laps.length} />
    </EntrantRow>
  );
};

const styles = StyleSheet.create({
  tyre: {flexDirection: 'row', alignItems: 'center', gap: 6},
  range: {flexShrink: 1},
});
