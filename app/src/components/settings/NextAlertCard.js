import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useMutation} from '@tanstack/react-query';
import {useSession} from '../../hooks/useSession';
import {formatDate} from '../../i18n/dates';
import {sessionTitle} from '../../i18n/names';
import {PushService} from '../../services/push/PushService';
import {selectAlertStatus} from '../../store/alerts';
import {radii, space, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';

/** The next alert that the phone really holds, and a way to try one. */
export const NextAlertCard = () => {
  const {t} = useTranslation();
  const palette = usePalette();
  const {nextSessionId, nextAt} = useSelector(selectAlertStatus);
  const {session, event} = useSession(nextSessionId);
  const test = useMutation({mutationFn: PushService.sendTestAlert});

  return (
    <View style={[styles.card, {backgroundColor: palette.surface}]}>
      <View style={styles.texts}>
        <AppText variant="caps" colour="link">
          {t('alerts.next')}
        </AppText>
        {session && <AppText variant="section">{formatDate(nextAt, 'dateTime')}</AppText>}
        <AppText variant="value" colour="muted">
          {session ? sessionTitle({...session, event}) : t('alerts.noneSet')}
        </AppText>
      </View>
      <PillButton
        compact
        kind="secondary"
        icon="bell"
        label={t('alerts.sendTest')}
        onPress={() => test.mutate()}
      />
      {test.isSuccess && <Notice icon="check" colour="good" text={t('alerts.testSent')} />}
      {test.isError && <Notice colour="bad" text={t('alerts.failed')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.m, marginVertical: space.s, padding: space.gutter, borderRadius: radii.card},
  texts: {gap: 2},
});
