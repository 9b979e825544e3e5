import {StyleSheet, View} from 'react-native';
import {fonts, space} from '../../../theme';
import {spoken} from '../../../utils/phrases';
import {markOf} from '../../../utils/tower/marks';
import {stewardsTexts} from '../../../utils/tower/text';
import {Mark} from '../tower/TowerCells';
import {TowerText} from '../tower/TowerText';

/** For each of these tower `rows`, its penalty and the place that it would drop to. */
export const Penalties = ({rows, strip, t}) => (
  <View testID="penalties" style={[styles.list, !strip && styles.wrapping]}>
    {rows.map(row => (
      <View
        key={row.number}
        accessible
        role="group"
        aria-label={spoken(row.name, ...stewardsTexts(row, t))}
        style={styles.entry}
      >
        <TowerText style={styles.bold}>{row.code}</TowerText>
        <Mark {...markOf(row, t)} />
        <TowerText colour="warning" style={styles.bold}>
          {row.appliedPosition && ` → ${t('home.position', {position: row.appliedPosition})}`}
        </TowerText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {flexDirection: 'row', alignItems: 'center', columnGap: space.s, padding: space.xs},
  wrapping: {flexWrap: 'wrap', rowGap: space.xs},
  entry: {flexDirection: 'row', alignItems: 'center'},
  bold: {...fonts.bold, fontSize: 11},
});
