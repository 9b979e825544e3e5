import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {space} from '../../theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {AppText} from '../AppText';

/** An icon over its word, as in the tab bar. */
export const Tool = ({icon, label, style, ...rest}) => (
  <Touchable style={[styles.tool, style]} {...rest}>
    <Icon name={icon} size={18} colour="link" />
    <AppText variant="small" colour="link" allowFontScaling={false} style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

/** The ways to more figures: full timing, if there is `onTiming`, and the Laps and Pits tabs. */
export const Tools = memo(({sessionId, driverId, onTiming}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = tab => () => navigation.push('SessionDetail', {sessionId, tab, driverId});
  return (
    <View style={styles.tools}>
      {onTiming && <Tool icon="table" label={t('tower.timing')} onPress={onTiming} />}
      <Tool icon="chart" label={t('detail.laps')} onPress={open('laps')} />
      <Tool icon="tyre" label={t('detail.pits')} onPress={open('pits')} />
    </View>
  );
});

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', justifyContent: 'space-around', paddingHorizontal: 2},
  tool: {alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: space.xs / 2},
  label: {textAlign: 'center'},
});
