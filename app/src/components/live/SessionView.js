import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isRace} from '../../../../core/sessions';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useFavouriteCars} from '../../hooks/useFavouriteCars';
import {useShape} from '../../hooks/useShape';
import {messageCountAt, warningOf} from '../../utils/liveStatus';
import {towerRows} from '../../utils/tower/rows';
import {DriverCard} from './driver/DriverCard';
import {layoutFor} from './layouts';
import {LiveHeader} from './LiveHeader';
import {NewsLine} from './NewsLine';
import {Weather} from './Weather';

/** A session at the playhead, live or stored, in any shape. Children are the controls. */
export const SessionView = ({playback, back = false, children}) => {
  const {timeline, track, frame, status, kind, battleEnd} = playback;
  const {roster, sessionId} = timeline;
  const shape = useShape();
  const favourites = useFavouriteCars(roster);
  const [picked, setPicked] = useState(null);
  const [following, onFollow] = useState(false);
  const onChoose = useCallback(number => {
    setPicked(number);
    onFollow(number !== null);
  }, []);

  const race = isRace(timeline.type);
  const rows = towerRows(frame, timeline);
  const row = rows.find(({number}) => number === picked);
  const chosen = row ? picked : null;
  const warning = warningOf(frame);
  const Layout = layoutFor(shape);

  const news = (
    <NewsLine
      timeline={timeline}
      messageCount={messageCountAt(timeline, frame)}
      reconnecting={status === 'reconnecting'}
      battleEnd={battleEnd}
    />
  );
  const parts = {
    header: <LiveHeader {...{timeline, frame, back}} replay={kind === 'replay'} />,
    news,
    notices: news,
    moments: <View style={styles.fill} />,
    weather: frame.weather && <Weather {...frame.weather} />,
    card: row && <DriverCard {...{row, rows, timeline, onChoose}} part={frame.part} />,
    controls: children,
    tower: {rows, race, warning, chosen, favourites, onChoose},
    tools: {sessionId, driverId: row?.driverId},
    dock: {race, frame, rows, favourites, onChoose},
    stage: {track, frame, roster, warning, chosen, following, favourites, onChoose, onFollow},
  };

  return (
    <View style={[styles.fill, {paddingBottom: useBottomInset()}]}>
      <Layout shape={shape} parts={parts} />
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
