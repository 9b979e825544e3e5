import {StyleSheet, View} from 'react-native';
import {radii, space, tint, usePalette} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** A tinted line of news within a page. `colour` is a palette entry; children go under the text. */
export const Notice = ({text, icon = 'info', colour = 'warning', style, children}) => (
  <View
    role="status"
    style={[styles.notice, {backgroundColor: tint(usePalette()[colour], 0.1)}, style]}
  >
    <View style={styles.line}>
      <Icon name={icon} size={16} colour={colour} />
      <AppText variant="meta" colour={colour} style={styles.text}>
        {text}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  notice: {gap: space.s, padding: 10, borderRadius: radii.row},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  text: {flex: 1},
});
