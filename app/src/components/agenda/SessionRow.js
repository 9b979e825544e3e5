import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {formatDate} from '../../i18n/dates';
import {sessionName} from '../../i18n/names';
import {space, usePalette} from '../../theme';
import {AppText, LARGE_TEXT_GROWTH} from '../AppText';
import {Icon} from '../Icon';
import {StatusPill} from '../StatusPill';
import {Touchable} from '../Touchable';

/** A session's name, its start in the phone's time zone, and its state. */
export const SessionRow = ({session}) => {
  const navigation = useNavigation();
  return (
    <Touchable
      testID={session.id}
      onPress={() => navigation.navigate('SessionDetail', {sessionId: session.id})}
      style={[styles.row, {borderColor: usePalette().border}]}
    >
      <View style={styles.texts}>
        <AppText variant="row">{sessionName(session.type)}</AppText>
        {session.startUtc && (
          <AppText variant="meta" colour="muted" tabular>
            {formatDate(session.startUtc, 'dateTime')}
          </AppText>
        )}
      </View>
      <SessionState session={session} />
      <Icon name="forward" size={16} colour="muted" />
    </Touchable>
  );
};

const outcomeOf = ({state, heldBy, resultSource, recorded}, t) => {
  if (state === 'held')
    return [heldBy === 'spoiler' ? t('spoiler.hidden') : t('spoiler.held'), 'muted'];
  if (state === 'cancelled') return [t('agenda.cancelled'), 'bad'];
  if (!resultSource) return [t('agenda.awaited'), 'muted'];
  if (resultSource === 'provisional') return [t('home.provisional'), 'warning'];
  return [recorded ? t('agenda.recorded') : t('home.results'), 'link'];
};

const SessionState = ({session}) => {
  const {t} = useTranslation();
  if (session.state === 'scheduled') return null;
  if (session.state === 'live') return <StatusPill label={t('agenda.live')} colour="bad" />;
  const [text, colour] = outcomeOf(session, t);
  return (
    <AppText
      variant="meta"
      colour={colour}
      maxFontSizeMultiplier={LARGE_TEXT_GROWTH}
      style={styles.state}
    >
      {text}
    </AppText>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.m,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: {flex: 1, gap: 2},
  state: {maxWidth: '32%', textAlign: 'right'},
});
