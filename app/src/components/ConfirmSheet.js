import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../theme';
import {AppText} from './AppText';
import {PillButton} from './PillButton';
import {Sheet} from './Sheet';

/** A question with one `action`, whose button is of that `kind`, and a way out. */
export const ConfirmSheet = ({visible, title, message, action, kind, onConfirm, onClose}) => {
  const {t} = useTranslation();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View style={styles.body}>
        <AppText colour="muted">{message}</AppText>
        <PillButton kind={kind} label={action} onPress={confirm} />
        <PillButton kind="secondary" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({body: {gap: space.m}});
