import {StyleSheet} from 'react-native';
import {fonts} from '../../theme';
import {AppText} from '../AppText';

export const LABEL_HEIGHT = 14;
// Wider than any label, so that it can be placed without being measured.
const BOX = 160;
const ANCHORS = {start: 0, middle: BOX / 2, end: BOX};

/**
 * Small text on a plot, with its middle at height `y` and its `anchor` at `x`. It is ordinary text
 * because Android loads the font again for each piece of SVG text.
 */
export const Label = ({
  x,
  y,
  anchor = 'middle',
  colour = 'muted',
  font = 'medium',
  text,
  testID,
}) => (
  <AppText
    testID={testID}
    variant="meta"
    colour={colour}
    allowFontScaling={false}
    style={[
      styles.label,
      styles[anchor],
      weights[font],
      {left: x - ANCHORS[anchor], top: y - LABEL_HEIGHT / 2},
    ]}
  >
    {text}
  </AppText>
);

const weights = StyleSheet.create(fonts);
const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: BOX,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
    pointerEvents: 'none',
    userSelect: 'none',
  },
  start: {textAlign: 'left'},
  middle: {textAlign: 'center'},
  end: {textAlign: 'right'},
});
