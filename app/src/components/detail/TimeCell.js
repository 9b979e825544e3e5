import {StyleSheet} from 'react-native';
import {colours, fonts, space, tint} from '../../theme';
import {timeText} from '../../utils/timeText';
import {AppText, LARGE_TEXT_GROWTH} from '../AppText';

/**
 * One of a row's equal columns, with a time in `ms` or any `text`. A `mark` is a sector colour, and
 * sets the time in bold on a patch, so that it shows without colour too.
 */
export const TimeCell = ({
  ms,
  text = timeText(ms),
  mark,
  struck,
  colour = 'text',
  style,
  ...rest
}) => (
  <AppText
    variant="value"
    tabular
    numberOfLines={1}
    adjustsFontSizeToFit
    maxFontSizeMultiplier={LARGE_TEXT_GROWTH}
    colour={struck ? 'muted' : (colours.sectors[mark] ?? colour)}
    style={[timeColumn, styles.cell, mark && styles[mark], struck && styles.struck, style]}
    {...rest}
  >
    {text}
  </AppText>
);

const patchOf = colour => ({...fonts.bold, backgroundColor: tint(colour, 0.14)});

const styles = StyleSheet.create({
  column: {flex: 1, textAlign: 'center'},
  cell: {marginHorizontal: 1, paddingVertical: 2, borderRadius: space.xs, overflow: 'hidden'},
  green: patchOf(colours.sectors.green),
  purple: patchOf(colours.sectors.purple),
  struck: {textDecorationLine: 'line-through'},
});

/** The style of the heading over a column of TimeCells. */
export const timeColumn = styles.column;
