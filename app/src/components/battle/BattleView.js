import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useFavouriteCars} from '../../hooks/useFavouriteCars';
import {useShape} from '../../hooks/useShape';
import {radii, space, TOUCH_SIZE, usePalette} from '../../theme';
import {statusOf, warningOf} from '../../utils/liveStatus';
import {towerRows} from '../../utils/tower/rows';
import {FlagPill} from '../live/LiveHeader';
import {MomentsPanel} from '../live/moments/MomentsPanel';
import {PauseButton} from '../live/playback/PlaybackBar';
import {NARROW, Tower} from '../live/tower/Tower';
import {Notice} from '../Notice';
import {PageHeader} from '../PageHeader';
import {BattleFigures} from './BattleFigures';
import {BattleMap} from './BattleMap';

const MOST_FIGURES_WIDTH = 340;

/** A fight from close up. On its side or on a tablet, the tower and the moments stand beside it. */
export const BattleView = ({battle: {numbers, focus}, playback}) => {
  const {timeline, track, frame, status, paused} = playback;
  const {t} = useTranslation();
  const {width, onSide, tablet} = useShape();
  const paddingBottom = useBottomInset();
  const favourites = useFavouriteCars(timeline.roster);
  const field = towerRows(frame, timeline);
  const rows = field.filter(row => numbers.includes(row.number));
  const warning = warningOf(frame);

  const top = (
    <>
      <Header position={rows[0].position} lap={rows[0].laps} paused={paused} />
      {status === 'reconnecting' && (
        <Notice icon="offline" text={t('live.reconnecting')} style={styles.notice} />
      )}
    </>
  );
  const map = track && (
    <MapCard
      {...{track, frame, numbers, warning}}
      roster={timeline.roster}
      style={onSide ? styles.fill : styles.upright}
    />
  );
  const figures = <BattleFigures {...{frame, rows, focus}} count={track?.miniSectorCount ?? 0} />;
  if (!onSide && !tablet) {
    return (
      <>
        {top}
        {map}
        {figures}
      </>
    );
  }

  const towerWidth = Math.max(NARROW, width * (tablet ? 0.36 : 0.22));
  const moments = (
    <View style={tablet ? styles[onSide ? 'manyMoments' : 'moments'] : styles.fewMoments}>
      <MomentsPanel timeline={timeline} />
    </View>
  );
  return (
    <View style={[styles.row, {paddingBottom}]}>
      <View>
        <Tower race rows={field} width={towerWidth} chosen={focus} {...{warning, favourites}} />
      </View>
      <View style={styles.fill}>
        {top}
        {map}
        {!onSide && figures}
        {!(onSide && tablet) && moments}
      </View>
      {onSide && (
        <View style={{width: Math.min(MOST_FIGURES_WIDTH, width * 0.4)}}>
          {figures}
          {tablet && moments}
        </View>
      )}
    </View>
  );
};

const MapCard = ({style, ...map}) => {
  const backgroundColor = usePalette().surface;
  return (
    <View style={[styles.map, {backgroundColor}, style]}>
      <BattleMap {...map} />
      {map.warning && (
        <View style={[styles.flag, {backgroundColor}]}>
          <FlagPill {...statusOf(map.frame)} />
        </View>
      )}
    </View>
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
  fill: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
  upright: {height: '34%'},
  manyMoments: {height: '44%'},
  moments: {height: '22%', marginTop: space.s},
  fewMoments: {height: 2 * TOUCH_SIZE, marginTop: space.xs},
  map: {marginHorizontal: space.s, overflow: 'hidden', borderRadius: radii.sheet},
  flag: {position: 'absolute', top: space.m, left: space.m, borderRadius: radii.pill},
});
