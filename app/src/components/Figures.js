import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {ColumnHeads} from './ColumnHeads';

// A race time must stay on one line beside the name.
const MOST_GROWTH = 1.3;

/** The end of an EntrantRow: a `figure`, then a bold `count` such as points, each over its note. */
export const Figures = ({figure, note, count, countNote}) => (
  <>
    <Column variant="value" text={figure} note={note} style={styles.figure} />
    <Column variant="button" text={count} note={countNote} style={styles.count} />
  </>
);

const Column = ({variant, text, note, style}) => {
  const main = (
    <AppText
      variant={variant}
      tabular
      maxFontSizeMultiplier={MOST_GROWTH}
      style={[styles.right, !note && style]}
    >
      {text}
    </AppText>
  );
  if (!note) return main;
  return (
    <View style={style}>
      {main}
      <AppText variant="meta" colour="muted" tabular style={styles.right}>
        {note}
      </AppText>
    </View>
  );
};

export const FiguresHeads = ({name, figure, count}) => (
  <ColumnHeads columns={[[name], [figure, styles.right], [count, [styles.right, styles.count]]]} />
);

const styles = StyleSheet.create({
  figure: {maxWidth: '36%'},
  count: {minWidth: 40},
  right: {textAlign: 'right'},
});
