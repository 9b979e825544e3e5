import {StyleSheet, View} from 'react-native';
import {radii, space, tint, TOUCH_SIZE, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

const ICON_SIZE = 20;
const MARKS = {right: {colour: 'good', icon: 'check'}, wrong: {colour: 'bad', icon: 'close'}};

/** One of the four answers. Without `onPress` it is only shown, with its `mark` if it has one. */
export const AnswerCard = ({text, mark, onPress}) => {
  const palette = usePalette();
  const Body = onPress ? Touchable : View;
  const {colour, icon} = MARKS[mark] ?? {};
  const look = colour
    ? {borderColor: palette[colour], backgroundColor: tint(palette[colour], 0.08)}
    : {borderColor: palette.border, backgroundColor: palette.surface};

  return (
    <Body testID="quiz-answer" {...(onPress && {onPress})} style={[styles.card, look]}>
      <AppText variant="row" colour={colour ?? (onPress ? 'text' : 'muted')} style={styles.text}>
        {text}
      </AppText>
      <View style={styles.mark}>
        {icon && <Icon name={icon} size={ICON_SIZE} colour={colour} />}
      </View>
    </Body>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_SIZE,
    paddingLeft: space.gutter,
    paddingRight: space.m,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  text: {flex: 1},
  mark: {width: ICON_SIZE},
});
