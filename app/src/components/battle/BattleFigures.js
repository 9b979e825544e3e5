import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {gapBetween} from '../../../../core/battle';
import {space} from '../../theme';
import {PageScroll} from '../PageScroll';
import {SegmentedControl} from '../SegmentedControl';
import {BattleCars} from './BattleCars';
import {GapTrend} from './GapTrend';
import {MiniSectorTable} from './MiniSectorTable';
import {useDeltas} from './useDeltas';

/** The cars of a fight as tower `rows` and, for one pair of them, the gap and `count` mini-sectors. */
export const BattleFigures = ({frame, rows, focus, count}) => {
  const {t} = useTranslation();
  const [picked, setPicked] = useState(focus);
  const pairs = rows.slice(1).map((chaser, index) => ({ahead: rows[index], chaser}));
  const pair = pairs.find(({chaser}) => chaser.number === picked) ?? pairs[0];
  const deltas = useDeltas(frame, pair);

  return (
    <PageScroll tabIndex={0} refreshable={false} contentContainerStyle={styles.body}>
      <BattleCars rows={rows} />
      {pairs.length > 1 && (
        <SegmentedControl
          label={t('battle.pair')}
          options={pairs.map(({ahead, chaser}) => ({
            value: chaser.number,
            label: `${ahead.code}–${chaser.code}`,
          }))}
          value={pair.chaser.number}
          onChange={setPicked}
        />
      )}
      <GapTrend
        deltas={deltas}
        gapMs={gapBetween(frame, pair.ahead.number, pair.chaser.number)}
        code={pair.chaser.code}
      />
      <MiniSectorTable
        deltas={deltas}
        count={count}
        ahead={pair.ahead.code}
        chaser={pair.chaser.code}
      />
    </PageScroll>
  );
};

const styles = StyleSheet.create({
  body: {gap: space.m, paddingHorizontal: space.gutter, paddingTop: space.m},
});
