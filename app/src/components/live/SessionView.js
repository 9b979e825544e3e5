import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isRace} from '../../../../core/sessions';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useFavouriteCars} from '../../hooks/useFavouriteCars';
import {useOutlook} from '../../hooks/useOutlook';
import {useShape} from '../../hooks/useShape';
import {useSwitch} from '../../hooks/useSwitch';
import {warningOf} from '../../utils/liveStatus';
import {missedMoments} from '../../utils/moments/news';
import {towerRows} from '../../utils/tower/rows';
import {DriverCard} from './driver/DriverCard';
import {layoutFor} from './layouts';
import {LiveHeader} from './LiveHeader';
import {AwayCard} from './moments/AwayCard';
import {MomentsPanel} from './moments/MomentsPanel';
import {MomentsSheet} from './moments/MomentsSheet';
import {NewsLine} from './moments/NewsLine';
import {hasNotice, Notices} from './Notices';
import {Weather} from './Weather';

/** A session at the playhead, live or stored, in any shape. Children are the controls. */
export const SessionView = ({playback, back = false, children}) => {
  const {timeline, track, frame, status, kind, battleEnd, replaying, missed} = playback;
  const {roster, sessionId, moments} = timeline;
  const shape = useShape();
  const favourites = useFavouriteCars(roster);
  const [isSheetOpen, onOpen, onClose] = useSwitch();
  const [picked, setPicked] = useState(null);
  const [following, onFollow] = useState(false);
  const onChoose = useCallback(number => {
    setPicked(number);
    onFollow(number !== null);
  }, []);
  const away = useMemo(
    () => (missed && !replaying ? missedMoments(moments, missed, favourites.all) : []),
    [moments, missed, replaying, favourites],
  );

  const race = isRace(timeline.type);
  const outlook = useOutlook(playback, towerRows(frame, timeline), picked);
  const {rows, fights, ghost, reference, onReference} = outlook;
  const row = rows.find(({number}) => number === picked);
  const chosen = row ? picked : null;
  const warning = warningOf(frame);
  // A replay is about its cars, so the map goes to the first of them.
  const star = replaying?.numbers[0];
  const onMap = star ? {chosen: star, following: true} : {chosen, following, ghost, onFollow};
  const Layout = layoutFor(shape);

  const parts = {
    header: <LiveHeader {...{timeline, frame, back}} replay={kind === 'replay'} />,
    notice: hasNotice(playback) && <Notices {...{timeline, status, replaying, battleEnd}} />,
    news: <NewsLine {...{timeline, favourites, onOpen}} />,
    moments: <MomentsPanel {...{timeline, onOpen}} />,
    weather: frame.weather && <Weather {...frame.weather} />,
    card: row ? (
      <DriverCard {...{row, rows, timeline, frame, outlook, onChoose, onFollow}} />
    ) : (
      away.length > 0 && <AwayCard timeline={timeline} moments={away} />
    ),
    controls: children,
    tower: {
      rows,
      race,
      warning,
      chosen: onMap.chosen,
      favourites,
      reference,
      onChoose,
      onReference,
    },
    tools: {sessionId, driverId: row?.driverId},
    dock: {race, frame, rows, fights, favourites, onChoose},
    stage: {track, frame, roster, warning, onChoose, ...onMap},
  };

  return (
    <View style={[styles.fill, {paddingBottom: useBottomInset()}]}>
      <Layout shape={shape} parts={parts} />
      <MomentsSheet visible={isSheetOpen} {...{timeline, favourites, chosen, onClose}} />
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
