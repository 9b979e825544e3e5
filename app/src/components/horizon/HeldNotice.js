import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {usePlayer} from '../../hooks/usePlayback';
import {livePlayer} from '../../services/live/livePlayer';
import {selectSettings} from '../../store/settings';
import {space} from '../../theme';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';
import {HiddenActions} from './HiddenActions';

/**
 * Says that a session is held back, if it is. `text` replaces the reason. Unless it is `brief`, or
 * lies over a player, it also offers the way on.
 */
export const HeldNotice = ({session, text, brief = false, style}) => {
  const {t} = useTranslation();
  const {tvDelayS: seconds} = useSelector(selectSettings);
  const hasActions = !usePlayer() && !brief;
  const heldBy = session?.heldBy;
  if (!heldBy) return null;

  const reasons = {
    delay: t('detail.delayed', {seconds}),
    playhead: t('spoiler.behind'),
    spoiler: t('spoiler.hidden'),
  };
  return (
    <Notice
      icon={heldBy === 'spoiler' ? 'hidden' : 'tv'}
      colour="link"
      text={text ?? reasons[heldBy]}
      style={[styles.notice, style]}
    >
      {heldBy === 'spoiler' && hasActions && <HiddenActions session={session} />}
      {heldBy === 'playhead' && hasActions && (
        <PillButton
          compact
          kind="secondary"
          label={t('live.backToLive')}
          onPress={livePlayer.backToLive}
          style={styles.action}
        />
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.gutter, marginVertical: space.xs},
  action: {alignSelf: 'flex-start'},
});
