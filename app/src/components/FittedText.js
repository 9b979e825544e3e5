import {View} from 'react-native';
import {useSize} from '../hooks/useSize';
import {type} from '../theme';
import {AppText, LARGE_TEXT_GROWTH} from './AppText';
import {useTextScale} from './ScaledText';

const SMALLEST_SIZE = 15;
const FULL_WIDTH = /[\u3000-\u9fff\uff00-\uffef]/;

// Generous widths of Inter's heavy letters, in ems.
const widthOf = letter => {
  if (FULL_WIDTH.test(letter)) return 1;
  if (letter === ' ') return 0.25;
  return letter === letter.toLowerCase() ? 0.58 : 0.72;
};

/** About how wide a text is in Inter's heavy weight, in ems. */
export const emsOf = text => [...text].reduce((sum, letter) => sum + widthOf(letter), 0);

/** A heading that shrinks to stay on one line, and wraps only when it would get too small. */
export const FittedText = ({text, variant, style, ...rest}) => {
  const [size, onLayout] = useSize();
  const {fontSize: largest, textTransform} = type[variant];
  const ems = emsOf(textTransform === 'uppercase' ? text.toUpperCase() : text);
  const growth = Math.min(useTextScale(), LARGE_TEXT_GROWTH);
  const fitting = size ? Math.floor(size.width / ems / growth) : largest;
  const fontSize = Math.max(SMALLEST_SIZE, Math.min(largest, fitting));

  return (
    <View onLayout={onLayout} style={style}>
      <AppText variant={variant} style={{fontSize}} {...rest}>
        {text}
      </AppText>
    </View>
  );
};
