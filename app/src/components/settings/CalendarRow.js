import {useState} from 'react';
import {Share, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useNextSession} from '../../hooks/useNextSession';
import {feedAddress, subscribeTo} from '../../services/calendarFeed';
import {selectSettings} from '../../store/settings';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';
import {QueryView} from '../QueryView';
import {Sheet} from '../Sheet';
import {SessionTypeChips} from './SessionTypeChips';
import {LinkRow} from './SettingsRows';

/** Subscribes the phone's own calendar to the season that the next session belongs to. */
export const CalendarRow = () => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const {session, query} = useNextSession();
  return (
    <>
      <LinkRow
        title={t('subscription.title')}
        detail={t('subscription.hint')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('subscription.title')} onClose={() => setOpen(false)}>
        <QueryView query={query} ageless>
          {() =>
            session ? (
              <Subscription year={session.event.season} />
            ) : (
              <Notice text={t('subscription.noSeason')} />
            )
          }
        </QueryView>
      </Sheet>
    </>
  );
};

const Subscription = ({year}) => {
  const {t, i18n} = useTranslation();
  const [types, setTypes] = useState(useSelector(selectSettings).alertTypes);
  return (
    <View style={styles.body}>
      <AppText colour="muted">{t('subscription.about', {year})}</AppText>
      <SessionTypeChips label={t('subscription.types')} types={types} onChange={setTypes} />
      {types.length > 0 ? (
        <WaysToSubscribe address={feedAddress({year, types, language: i18n.language})} />
      ) : (
        <Notice text={t('subscription.noTypes')} />
      )}
    </View>
  );
};

const WaysToSubscribe = ({address}) => {
  const {t} = useTranslation();
  const [failed, setFailed] = useState(null);
  const subscribe = () => subscribeTo(address).catch(() => setFailed('subscribe'));
  // A browser also rejects when the fan closes its share sheet.
  const share = () =>
    Share.share({message: address}).catch(({name}) => name !== 'AbortError' && setFailed('share'));

  return (
    <>
      {failed === 'subscribe' ? (
        <Notice text={t('subscription.noApp')} />
      ) : (
        <PillButton icon="calendar" label={t('subscription.subscribe')} onPress={subscribe} />
      )}
      <AppText variant="value" colour="muted">
        {t('subscription.byAddress')}
      </AppText>
      <AppText variant="value" selectable>
        {address}
      </AppText>
      {failed === 'share' ? (
        <Notice text={t('subscription.cannotShare')} />
      ) : (
        <PillButton compact kind="secondary" label={t('subscription.share')} onPress={share} />
      )}
    </>
  );
};

const styles = StyleSheet.create({body: {gap: space.m}});
