import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {clearMyData} from '../../services/clearData';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {ConfirmSheet} from '../ConfirmSheet';
import {PillButton} from '../PillButton';
import {SettingsGroup} from './SettingsRows';

export const PrivacySettings = () => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <SettingsGroup title={t('settings.privacy')}>
      <AppText>{t('settings.privacyNotice')}</AppText>
      <PillButton
        compact
        kind="destructive"
        label={t('settings.clear')}
        onPress={() => setAsking(true)}
        style={styles.clear}
      />
      <ConfirmSheet
        visible={asking}
        kind="destructive"
        title={t('settings.clearTitle')}
        message={t('settings.clearMessage')}
        action={t('settings.clearAction')}
        onConfirm={clearMyData}
        onClose={() => setAsking(false)}
      />
    </SettingsGroup>
  );
};

const styles = StyleSheet.create({clear: {marginTop: space.s}});
