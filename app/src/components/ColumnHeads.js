import {StyleSheet, View} from 'react-native';
import {space, usePalette} from '../theme';
import {AppText, LARGE_TEXT_GROWTH} from './AppText';
import {ROW_INDENT} from './EntrantRow';

/**
 * The headings over a table, as `[text, style]`. A screen reader skips them, since each row names
 * its own figures.
 */
export const ColumnHeads = ({columns, style}) => (
  <View aria-hidden style={[styles.heads, {borderColor: usePalette().border}, style]}>
    {columns.map(([text, columnStyle], index) => (
      <AppText
        key={index}
        variant="caps"
        colour="muted"
        maxFontSizeMultiplier={LARGE_TEXT_GROWTH}
        style={columnStyle ?? styles.wide}
      >
        {text}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  heads: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.s,
    paddingLeft: ROW_INDENT,
    paddingRight: space.gutter,
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  wide: {flex: 1},
});
