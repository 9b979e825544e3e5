import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import {AppText} from '../AppText';

/** A quiet line that explains the chart or table beside it. */
export const Footnote = ({text}) => (
  <AppText variant="meta" colour="muted" style={styles.note}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({note: {marginHorizontal: space.gutter, marginVertical: space.s}});
