import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {duelOf} from '../../../../core/duel';
import {Q_SEGMENTS} from '../../../../core/laps';
import {space} from '../../theme';
import {rankingOf, segmentName} from '../../utils/classification';
import {driversIn, likelyRivals} from '../../utils/entrants';
import {NothingYet} from '../detail/NothingYet';
import {useSessionScope} from '../detail/SessionScope';
import {SegmentedControl} from '../SegmentedControl';
import {DuelGap} from './DuelGap';
import {DuelLaps} from './DuelLaps';
import {RivalPicker} from './RivalPicker';

/** Two drivers' qualifying laps against each other, in one segment or all. */
export const Duel = ({laps}) => {
  const {t} = useTranslation();
  const {session, results, entrantOf} = useSessionScope();
  const [chosen, setChosen] = useState(null);
  const [part, setPart] = useState('all');
  const drivers = useMemo(
    () => driversIn([...results, ...laps], rankingOf(session.type, results, laps)).map(entrantOf),
    [laps, session.type, results, entrantOf],
  );
  if (drivers.length < 2) return <NothingYet title={t('laps.none')} message={t('laps.noneHint')} />;

  const [a, b] = chosen?.map(entrantOf) ?? likelyRivals(drivers);
  const segment = part === 'all' ? null : part;
  const {best, pairs} = duelOf(laps, {driverA: a.id, driverB: b.id, segment});
  const parts = [
    {value: 'all', label: t('duel.allLaps')},
    ...Q_SEGMENTS.map(value => ({value, label: segmentName(value, session.type)})),
  ];

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.rivals}>
          <RivalPicker
            title={t('duel.driverA')}
            drivers={drivers}
            driver={a}
            rival={b}
            onChange={id => setChosen([id, b.id])}
          />
          <RivalPicker
            title={t('duel.driverB')}
            drivers={drivers}
            driver={b}
            rival={a}
            onChange={id => setChosen([a.id, id])}
          />
        </View>
        <SegmentedControl
          label={t('duel.segment')}
          options={parts}
          value={part}
          onChange={setPart}
        />
      </View>
      <DuelGap
        best={best}
        rivals={{a, b}}
        segment={segment && segmentName(segment, session.type)}
      />
      <DuelLaps best={best} pairs={pairs} codes={[a.code, b.code]} />
    </>
  );
};

const styles = StyleSheet.create({
  controls: {gap: space.s, marginHorizontal: space.gutter, marginVertical: space.xs},
  rivals: {flexDirection: 'row', gap: space.s},
});
