import {ScrollView, StyleSheet, View} from 'react-native';
import {radii, space, usePalette} from '../../theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** A card beside the tower, which leaves the field in view. Its children scroll under its `head`. */
export const SideCard = ({head, closeLabel, gap, onClose, testID, children}) => (
  <View testID={testID} style={[styles.card, {backgroundColor: usePalette().surface}]}>
    <View style={styles.top}>
      {head}
      <Touchable aria-label={closeLabel} onPress={onClose} style={styles.close}>
        <Icon name="close" size={18} colour="muted" />
      </Touchable>
    </View>
    <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={[styles.body, {gap}]}>
      {children}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  card: {flexShrink: 1, marginHorizontal: space.xs, borderRadius: radii.tile},
  top: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: space.s},
  close: {alignItems: 'center', justifyContent: 'center', marginLeft: -space.gutter},
  scroll: {flexGrow: 0},
  body: {paddingHorizontal: space.s, paddingBottom: space.s},
});
