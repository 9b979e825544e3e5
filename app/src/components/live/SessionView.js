import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {isRace} from '../../../../core/sessions';
import {useBottomInset} from '../../hooks/useBottomInset';
import {selectSettings} from '../../store/settings';
import {space, TOUCH_SIZE} from '../../theme';
import {messageCountAt, warningOf} from '../../utils/liveStatus';
import {towerRows} from '../../utils/tower/rows';
import {AppText} from '../AppText';
import {BattleButton} from './BattleButton';
import {FollowedCard} from './tower/FollowedCard';
import {LiveHeader} from './LiveHeader';
import {NewsLine} from './NewsLine';
import {Tower} from './tower/Tower';
import {TrackMap} from './map/TrackMap';

/** A session at the playhead, live or stored: header, tower and map. Children are the controls. */
export const SessionView = ({playback, back = false, children}) => {
  const {timeline, track, frame, status, kind, battleEnd} = playback;
  const {t} = useTranslation();
  const {favDriverId} = useSelector(selectSettings);
  const [wide, setWide] = useState(false);
  const [chosen, setChosen] = useState(null);
  const [following, setFollowing] = useState(false);
  const choose = useCallback(number => {
    setChosen(number);
    setFollowing(number !== null);
  }, []);

  const race = isRace(timeline.type);
  const rows = towerRows(frame, timeline);
  const chosenRow = rows.find(row => row.number === chosen);
  const favourite = timeline.roster.find(entry => entry.driverId === favDriverId)?.number;
  const warning = warningOf(frame);

  return (
    <View style={[styles.fill, {paddingBottom: useBottomInset()}]}>
      <LiveHeader timeline={timeline} frame={frame} replay={kind === 'replay'} back={back} />
      <NewsLine
        timeline={timeline}
        messageCount={messageCountAt(timeline, frame)}
        reconnecting={status === 'reconnecting'}
        battleEnd={battleEnd}
      />
      <View style={styles.body}>
        <Tower
          {...{rows, race, warning, wide, chosen, favourite}}
          cutoff={frame.cutoff}
          onChoose={choose}
          onWiden={setWide}
        />
        {!wide && (
          <View style={styles.fill}>
            {(!track || frame.estimated) && (
              <AppText variant="meta" colour="muted" style={styles.caption}>
                {track ? t('live.estimated') : t('live.noTrack')}
              </AppText>
            )}
            {track && (
              <TrackMap
                {...{track, warning, chosen, following}}
                roster={timeline.roster}
                foot={race ? TOUCH_SIZE : 0}
                onTap={choose}
              />
            )}
            {race && <BattleButton frame={frame} preferred={[chosen, favourite]} />}
          </View>
        )}
      </View>
      {chosenRow && (
        <FollowedCard
          row={chosenRow}
          rows={rows}
          following={following}
          onFollow={setFollowing}
          onClose={() => choose(null)}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  body: {flex: 1, flexDirection: 'row'},
  caption: {paddingHorizontal: space.s, textAlign: 'center'},
});
