import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {LANGUAGE_NAMES} from '../../../core/locales';
import {version} from '../../package.json';
import {AppText} from '../components/AppText';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {AlertSettings} from '../components/settings/AlertSettings';
import {ChoiceRow} from '../components/settings/ChoiceRow';
import {FavouriteSettings} from '../components/settings/FavouriteSettings';
import {PrivacySettings} from '../components/settings/PrivacySettings';
import {SettingsGroup, SwitchRow} from '../components/settings/SettingsRows';
import {selectSettings, settingsChanged} from '../store/settings';
import {space} from '../theme';

const LANGUAGES = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({value, label}));

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const credits = [
    t('settings.creditData'),
    t('settings.creditFont'),
    t('settings.creditTranslations'),
    t('settings.unofficial'),
    t('settings.version', {version}),
  ];

  return (
    <Page>
      <PageHeader back title={t('more.settings')} />
      <PageScroll refreshable={false} contentContainerStyle={styles.body}>
        <FavouriteSettings />
        <SettingsGroup title={t('settings.app')}>
          <ChoiceRow
            testID="language"
            title={t('settings.language')}
            options={[{value: null, label: t('settings.phoneLanguage')}, ...LANGUAGES]}
            value={settings.locale}
            onChange={locale => dispatch(settingsChanged({locale}))}
          />
          <SwitchRow
            title={t('spoiler.title')}
            detail={t('spoiler.hint')}
            value={settings.spoilerFree}
            onChange={spoilerFree => dispatch(settingsChanged({spoilerFree}))}
          />
        </SettingsGroup>
        <AlertSettings />
        <PrivacySettings />
        <SettingsGroup title={t('settings.credits')}>
          {credits.map(line => (
            <AppText key={line} variant="value" colour="muted">
              {line}
            </AppText>
          ))}
        </SettingsGroup>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({body: {paddingHorizontal: space.l}});
