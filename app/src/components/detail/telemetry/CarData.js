import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {deltaCurve} from '../../../../../core/delta';
import {compareLaps} from '../../../../../core/duel';
import {useIsDrawn} from '../../../hooks/useIsDrawn';
import {useTelemetry} from '../../../hooks/useTelemetry';
import {space} from '../../../theme';
import {rankingOf} from '../../../utils/classification';
import {driversIn, favouritesFirst} from '../../../utils/entrants';
import {chosenLap, traceLooks} from '../../../utils/traces';
import {ScrubProvider} from '../../charts/ScrubProvider';
import {QueryView} from '../../QueryView';
import {LapComparison} from '../LapComparison';
import {useSessionScope} from '../SessionScope';
import {FasterWhere} from './FasterWhere';
import {LapChooser} from './LapChooser';
import {LapOutline} from './LapOutline';
import {LapSpeeds} from './LapSpeeds';
import {Traces} from './Traces';

/** The traces of the lap that `choice` means, and of a second laid over it. */
export const CarData = memo(({laps, choice, onChoose, secondChoice, onChooseSecond}) => {
  const {session, results, entrantOf} = useSessionScope();
  const traced = useMemo(() => laps.filter(lap => lap.hasTelemetry), [laps]);
  const drivers = useMemo(
    () => favouritesFirst(driversIn(traced, rankingOf(session.type, results, laps)).map(entrantOf)),
    [traced, session.type, results, laps, entrantOf],
  );
  const [a, b] = useMemo(() => {
    const first = chosenLap(traced, choice);
    return [first, secondChoice && chosenLap(traced, secondChoice, first)];
  }, [traced, choice, secondChoice]);
  const [queryA, queryB] = [useTelemetry(a), useTelemetry(b)];

  const runs = useMemo(() => {
    const chosen = b ? [a, b] : [a];
    const samples = [queryA.data, queryB.data];
    return traceLooks(chosen, entrantOf).map((look, index) => ({...look, samples: samples[index]}));
  }, [a, b, queryA.data, queryB.data, entrantOf]);
  const curve = useMemo(
    () => (runs[0].samples && runs[1]?.samples ? deltaCurve(...runs) : []),
    [runs],
  );
  const isDrawn = useIsDrawn();
  const chooser = {laps: traced, drivers};

  return (
    <ScrubProvider>
      <View style={styles.top}>
        <LapChooser {...chooser} run={runs[0]} taken={b} onChoose={onChoose} />
        <LapChooser {...chooser} second run={runs[1]} taken={a} onChoose={onChooseSecond} />
        <View style={styles.summary}>
          <LapComparison
            pair={compareLaps(a, b)}
            codes={runs.map(run => run.name)}
            style={b ? styles.fill : styles.oneLap}
          />
          {!b && <LapOutline style={styles.fill} />}
        </View>
      </View>
      <QueryView query={b && queryA.data ? queryB : queryA} ageless>
        {() => (
          <>
            <FasterWhere runs={runs} curve={curve} />
            <Traces runs={runs} curve={curve} />
            {isDrawn && <LapSpeeds runs={runs} />}
          </>
        )}
      </QueryView>
    </ScrubProvider>
  );
});

const styles = StyleSheet.create({
  top: {gap: 6, marginHorizontal: space.gutter, marginVertical: space.xs},
  summary: {flexDirection: 'row', gap: space.xs},
  oneLap: {width: 130},
  fill: {flex: 1},
});
