import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {fonts, space} from '../../../theme';
import {TowerText} from '../tower/TowerText';

/** A row of `Fact`s, which share its width. */
export const Facts = ({children}) => <View style={styles.facts}>{children}</View>;

/** A small label over a figure. */
export const Fact = memo(({name, value, colour}) => (
  <View accessible style={styles.fact}>
    <TowerText variant="small" colour="muted">
      {name}
    </TowerText>
    <TowerText colour={colour} style={styles.value}>
      {value}
    </TowerText>
  </View>
));

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', gap: space.xs},
  fact: {flex: 1},
  value: fonts.bold,
});
