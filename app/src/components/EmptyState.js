import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** What stands in for content that is not there. Children are the action to take next. */
export const EmptyState = ({icon, title, message, children}) => (
  <View style={styles.state}>
    {icon && <Icon name={icon} size={36} colour="muted" />}
    <AppText variant="section" style={styles.centred}>
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText colour="muted" style={styles.centred}>
        {message}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    paddingHorizontal: space.section,
    paddingVertical: 40,
  },
  centred: {textAlign: 'center'},
});
