import {memo, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isRace} from '../../../../../core/sessions';
import {MINUTE_MS, SECOND_MS} from '../../../constants/time';
import {usePlayback} from '../../../hooks/usePlayback';
import {useFollowLink} from '../../../hooks/useWatchLink';
import {watchPlayer} from '../../../services/live/watchPlayer';
import {space} from '../../../theme';
import {IconButton} from '../../IconButton';
import {Sheet} from '../../Sheet';
import {BarButton} from './BarButton';
import {GoTo, startName} from './GoTo';
import {PlaybackBar} from './PlaybackBar';
import {Scrubber} from './Scrubber';
import {SpeedButton} from './SpeedButton';
import {WatchMatch} from './WatchMatch';

// Long enough to get through an advert break in a few taps.
const SKIP_S = 30;
// For this long the fan may still be waiting for the start on their TV.
const OPENING_MS = MINUTE_MS;

/** What the middle of the bar offers. */
const actionFor = ({timeline, frame, replaying, inHighlights, caughtUp}) => {
  if (replaying) return 'endReplay';
  if (inHighlights) return 'stopHighlights';
  if (caughtUp) return 'follow';
  return frame && frame.t - (timeline.startT ?? frame.t) < OPENING_MS ? 'start' : 'match';
};

const pick = playback => {
  const {timeline, paused, speed} = playback;
  return {
    sessionId: timeline?.sessionId,
    type: timeline?.type,
    paused,
    speed,
    action: actionFor(playback),
  };
};

/** The two rows of controls under Watch. */
export const WatchControls = memo(() => {
  const {t} = useTranslation();
  const {sessionId, type, paused, speed, action} = usePlayback(pick);
  const [sheet, setSheet] = useState(null);
  const close = useCallback(() => setSheet(null), []);

  return (
    <>
      <View style={styles.row}>
        <Scrubber />
        <SpeedButton speed={speed} />
        <GoToButton onOpen={setSheet} />
      </View>
      <PlaybackBar paused={paused} race={isRace(type)}>
        <SkipButton />
        <Action name={action} sessionId={sessionId} type={type} onOpen={setSheet} />
      </PlaybackBar>
      {sheet === 'goTo' && (
        <Sheet visible title={t('watch.goTo')} onClose={close}>
          <GoTo onMatch={() => setSheet('match')} onDone={close} />
        </Sheet>
      )}
      {sheet === 'match' && (
        <Sheet visible title={t('watch.match')} onClose={close}>
          <WatchMatch />
        </Sheet>
      )}
    </>
  );
});

const GoToButton = memo(({onOpen}) => {
  const {t} = useTranslation();
  return <IconButton icon="grid" label={t('watch.goTo')} onPress={() => onOpen('goTo')} />;
});

const SkipButton = memo(() => {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="skip"
      label={t('watch.forward', {seconds: SKIP_S})}
      onPress={() => watchPlayer.skip(SKIP_S * SECOND_MS)}
    />
  );
});

const Action = memo(({name, sessionId, type, onOpen}) => {
  const {t} = useTranslation();
  const follow = useFollowLink();
  const [icon, label, onPress, main] = {
    endReplay: ['close', t('watch.endReplay'), watchPlayer.endReplay, true],
    stopHighlights: ['close', t('watch.stopHighlights'), watchPlayer.stopHighlights, true],
    follow: ['live', t('home.openLive'), () => follow(sessionId), true],
    start: ['flag', startName(type), watchPlayer.playFromStart],
    match: ['tv', t('watch.match'), () => onOpen('match')],
  }[name];
  return <BarButton {...{icon, label, onPress, main}} />;
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.s},
});
