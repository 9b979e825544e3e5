import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useMomentText} from '../../../hooks/useMomentText';
import {usePlayer} from '../../../hooks/usePlayback';
import {space} from '../../../theme';
import {listedMoments} from '../../../utils/moments/news';
import {Icon} from '../../Icon';
import {Touchable} from '../../Touchable';
import {TowerText} from '../tower/TowerText';
import {keyOf, MomentRow} from './MomentRow';

const MOST_SHOWN = 14;

/**
 * The latest moments, where there is room for a column of them. With `onOpen` it has a heading that
 * opens them all, and a tap replays one.
 */
export const MomentsPanel = memo(({timeline, onOpen}) => {
  const {t} = useTranslation();
  const {replay} = usePlayer();
  const textOf = useMomentText(timeline);
  const moments = listedMoments(timeline.moments).slice(0, MOST_SHOWN);
  return (
    <ScrollView
      testID="moments"
      tabIndex={0}
      style={styles.panel}
      contentContainerStyle={styles.list}
    >
      {onOpen && (
        <Touchable testID="news" onPress={onOpen} style={styles.head}>
          <TowerText variant="caps" colour="link" style={styles.title}>
            {`${t('moments.title')} · ${t('live.raceControl')}`}
          </TowerText>
          <Icon name="forward" size={14} colour="link" />
        </Touchable>
      )}
      {moments.length === 0 && <TowerText colour="muted">{t('moments.none')}</TowerText>}
      {moments.map(moment => (
        <MomentRow key={keyOf(moment)} {...{moment, textOf}} onReplay={onOpen && replay} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  panel: {flex: 1},
  list: {paddingHorizontal: 10},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  title: {flex: 1},
});
