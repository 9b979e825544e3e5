import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {compareLaps} from '../../../../../core/duel';
import {useTelemetry} from '../../../hooks/useTelemetry';
import {space} from '../../../theme';
import {rankingOf} from '../../../utils/classification';
import {driversIn, favouritesFirst} from '../../../utils/entrants';
import {chosenLap, traceLooks} from '../../../utils/traces';
import {ScrubProvider} from '../../charts/ScrubProvider';
import {EmptyState} from '../../EmptyState';
import {QueryView} from '../../QueryView';
import {LapComparison} from '../LapComparison';
import {LapsView} from '../LapsView';
import {useSessionScope} from '../SessionScope';
import {LapChooser} from './LapChooser';
import {LapOutline} from './LapOutline';
import {Traces} from './Traces';

/** `choice` is the first lap, as `{driverId, lap?}`, or null for the best of the session. */
export const TelemetryTab = memo(({choice, onChoose}) => {
  const {t} = useTranslation();
  const empty = {icon: 'bolt', title: t('telemetry.none'), message: t('telemetry.noneHint')};
  return (
    <LapsView empty={empty}>
      {laps =>
        laps.some(lap => lap.hasTelemetry) ? (
          <Telemetry laps={laps} choice={choice} onChoose={onChoose} />
        ) : (
          <EmptyState {...empty} />
        )
      }
    </LapsView>
  );
});

const Telemetry = memo(({laps, choice, onChoose}) => {
  const {session, results, entrantOf} = useSessionScope();
  const [secondChoice, setSecondChoice] = useState(null);
  const traced = useMemo(() => laps.filter(lap => lap.hasTelemetry), [laps]);
  const drivers = useMemo(
    () => favouritesFirst(driversIn(traced, rankingOf(session.type, results, laps)).map(entrantOf)),
    [traced, session.type, results, laps, entrantOf],
  );
  const a = chosenLap(traced, choice);
  const b = secondChoice && chosenLap(traced, secondChoice, a);
  const [queryA, queryB] = [useTelemetry(a), useTelemetry(b)];

  const runs = useMemo(() => {
    const chosen = b ? [a, b] : [a];
    const samples = [queryA.data, queryB.data];
    return traceLooks(chosen, entrantOf).map((look, index) => ({...look, samples: samples[index]}));
  }, [a, b, queryA.data, queryB.data, entrantOf]);

  return (
    <ScrubProvider>
      <View style={styles.top}>
        <LapChooser laps={traced} drivers={drivers} run={runs[0]} taken={b} onChoose={onChoose} />
        <LapChooser
          second
          laps={traced}
          drivers={drivers}
          run={runs[1]}
          taken={a}
          onChoose={setSecondChoice}
        />
        <View style={styles.summary}>
          <LapComparison
            pair={compareLaps(a, b)}
            codes={runs.map(run => run.name)}
            style={b ? styles.twoLaps : styles.oneLap}
          />
          <LapOutline />
        </View>
      </View>
      <QueryView query={b && queryA.data ? queryB : queryA} ageless>
        {() => <Traces runs={runs} />}
      </QueryView>
    </ScrubProvider>
  );
});

const styles = StyleSheet.create({
  top: {gap: 6, marginHorizontal: space.gutter, marginVertical: space.xs},
  summary: {flexDirection: 'row', gap: space.xs},
  oneLap: {width: 130},
  twoLaps: {width: 232},
});
