import {StyleSheet, View} from 'react-native';

export const COLUMN_WIDTH = 720;

/** Fills the page, but on a tablet or on its side is no wider than the eye can follow a row. */
export const Column = ({children}) => <View style={styles.column}>{children}</View>;

const styles = StyleSheet.create({
  column: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH},
});
