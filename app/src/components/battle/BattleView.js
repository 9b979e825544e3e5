import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {gapBetween} from '../../../../core/battle';
import {radii, space, usePalette} from '../../theme';
import {statusOf, warningOf} from '../../utils/liveStatus';
import {towerRows} from '../../utils/tower/rows';
import {FlagPill} from '../live/LiveHeader';
import {PauseButton} from '../live/playback/PlaybackBar';
import {Notice} from '../Notice';
import {PageHeader} from '../PageHeader';
import {PageScroll} from '../PageScroll';
import {SegmentedControl} from '../SegmentedControl';
import {BattleCars} from './BattleCars';
import {BattleMap} from './BattleMap';
import {GapTrend} from './GapTrend';
import {MiniSectorTable} from './MiniSectorTable';
import {useDeltas} from './useDeltas';

export const BattleView = ({battle: {numbers, focus}, playback}) => {
  const {timeline, track, frame, status, paused} = playback;
  const {t} = useTranslation();
  const palette = usePalette();
  const [picked, setPicked] = useState(focus);

  const rows = towerRows(frame, timeline).filter(row => numbers.includes(row.number));
  const pairs = rows.slice(1).map((chaser, index) => ({ahead: rows[index], chaser}));
  const pair = pairs.find(({chaser}) => chaser.number === picked) ?? pairs[0];
  const deltas = useDeltas(frame, pair);
  const warning = warningOf(frame);

  return (
    <>
      <Header position={rows[0].position} lap={rows[0].laps} paused={paused} />
      {status === 'reconnecting' && (
        <Notice icon="offline" text={t('live.reconnecting')} style={styles.notice} />
      )}
      {track && (
        <View style={[styles.map, {backgroundColor: palette.surface}]}>
          <BattleMap {...{track, numbers, warning}} roster={timeline.roster} />
          {warning && (
            <View style={[styles.flag, {backgroundColor: palette.surface}]}>
              <FlagPill {...statusOf(frame)} />
            </View>
          )}
        </View>
      )}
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
          count={track?.miniSectorCount ?? 0}
          ahead={pair.ahead.code}
          chaser={pair.chaser.code}
        />
      </PageScroll>
    </>
  );
};

const Header = memo(({position, lap, paused}) => {
  const {t} = useTranslation();
  return (
    <PageHeader
      back
      title={t('battle.forPosition', {position})}
      subtitle={t('live.lapNumber', {lap})}
    >
      <PauseButton paused={paused} />
    </PageHeader>
  );
});

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.gutter, marginBottom: space.s},
  map: {height: '34%', marginHorizontal: space.s, overflow: 'hidden', borderRadius: radii.sheet},
  flag: {position: 'absolute', top: space.m, left: space.m, borderRadius: radii.pill},
  body: {gap: space.m, paddingHorizontal: space.gutter, paddingTop: space.m},
});
