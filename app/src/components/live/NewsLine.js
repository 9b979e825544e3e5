import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {usePlayer} from '../../hooks/usePlayback';
import {playbackChanged} from '../../store/live';
import {space, TOUCH_SIZE} from '../../theme';
import {entryOf} from '../../utils/tower/rows';
import {Notice} from '../Notice';
import {RaceControl} from './RaceControl';

const BATTLE_END_SHOWN_MS = 10_000;
const BATTLE_ENDS = {
  gap: 'battle.endGap',
  pit: 'battle.endPit',
  stopped: 'battle.endStopped',
  retired: 'battle.endRetired',
  finished: 'battle.endFinished',
};

/** One line under the header, so the map never moves for news: a notice, or else race control. */
export const NewsLine = memo(({timeline, messageCount, reconnecting, battleEnd}) => {
  const {t} = useTranslation();
  const {source} = usePlayer();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!battleEnd) return undefined;
    const dismiss = () => dispatch(playbackChanged({source, battleEnd: null}));
    const timer = setTimeout(dismiss, BATTLE_END_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [battleEnd, source, dispatch]);

  return (
    <View style={styles.line}>
      {reconnecting && <Notice icon="offline" text={t('live.reconnecting')} />}
      {battleEnd && !reconnecting && (
        <Notice
          icon="bolt"
          colour="link"
          text={t(BATTLE_ENDS[battleEnd.reason], {name: entryOf(timeline, battleEnd.number).name})}
        />
      )}
      <RaceControl
        messages={timeline.messages}
        count={messageCount}
        hidden={reconnecting || battleEnd !== null}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  line: {minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.gutter},
});
