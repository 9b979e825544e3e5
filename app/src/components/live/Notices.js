import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useMomentText} from '../../hooks/useMomentText';
import {usePlayer} from '../../hooks/usePlayback';
import {playbackChanged} from '../../store/live';
import {colours, fonts, radii, space, TOUCH_SIZE} from '../../theme';
import {entryOf} from '../../utils/tower/rows';
import {Icon} from '../Icon';
import {Notice} from '../Notice';
import {Touchable} from '../Touchable';
import {TowerText} from './tower/TowerText';

const BATTLE_END_SHOWN_MS = 10_000;
const BATTLE_ENDS = {
  gap: 'battle.endGap',
  pit: 'battle.endPit',
  stopped: 'battle.endStopped',
  retired: 'battle.endRetired',
  finished: 'battle.endFinished',
};

export const hasNotice = ({status, replaying, battleEnd}) =>
  status === 'reconnecting' || Boolean(replaying ?? battleEnd);

/** What takes the news line's place for a while: a lost connection, a replay or a battle's end. */
export const Notices = memo(({timeline, status, replaying, battleEnd}) => {
  const {t} = useTranslation();
  const {source} = usePlayer();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!battleEnd) return undefined;
    const dismiss = () => dispatch(playbackChanged({source, battleEnd: null}));
    const timer = setTimeout(dismiss, BATTLE_END_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [battleEnd, source, dispatch]);

  if (replaying && status !== 'reconnecting') return <Replaying {...{timeline, replaying}} />;
  return (
    <View style={styles.line}>
      {status === 'reconnecting' ? (
        <Notice icon="offline" text={t('live.reconnecting')} />
      ) : (
        <Notice
          icon="bolt"
          colour="link"
          text={t(BATTLE_ENDS[battleEnd.reason], {name: entryOf(timeline, battleEnd.number).name})}
        />
      )}
    </View>
  );
});

const Replaying = ({timeline, replaying}) => {
  const {t} = useTranslation();
  const {endReplay} = usePlayer();
  const {title} = useMomentText(timeline)(replaying);
  return (
    <View testID="replaying" role="status" style={styles.replay}>
      <TowerText variant="caps">{t('live.replay')}</TowerText>
      <TowerText numberOfLines={2} style={styles.title}>
        {title}
      </TowerText>
      <Touchable aria-label={t('moments.endReplay')} onPress={endReplay} style={styles.end}>
        <Icon name="close" size={18} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.s},
  replay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.xs,
    paddingLeft: space.m,
    borderRadius: radii.tile,
    backgroundColor: colours.accent,
  },
  title: {...fonts.bold, flex: 1},
  end: {alignItems: 'center', justifyContent: 'center'},
});
