import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {eventName, sessionName} from '../../i18n/names';
import {radii, shadows, space, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {HiddenActions} from './HiddenActions';

/** What Home shows in place of a session's top three while spoiler-free hides it. */
export const HiddenResultCard = ({session, style}) => {
  const {t} = useTranslation();
  return (
    <View
      testID={`hidden-${session.id}`}
      style={[styles.card, {backgroundColor: usePalette().surface}, style]}
    >
      <View style={styles.titles}>
        <AppText variant="caps" colour="link">
          {sessionName(session.type)}
        </AppText>
        <AppText variant="button">{eventName(session.event)}</AppText>
      </View>
      <View style={styles.line}>
        <Icon name="hidden" size={16} colour="muted" />
        <AppText variant="value" colour="muted">
          {t('spoiler.hidden')}
        </AppText>
      </View>
      <HiddenActions session={session} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {padding: space.gutter, borderRadius: radii.card, ...shadows.resting},
  titles: {flexGrow: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
});
