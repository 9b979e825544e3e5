/* The preview's text follows the browser's font size, as a phone's follows its own setting. */
import {StyleSheet, Text} from 'react-native';

const NORMAL_SIZE = 16;
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_SIZE;

export const useTextScale = () => SCALE;

const GrownText = ({style, maxFontSizeMultiplier, allowFontScaling = true, ...rest}) => {
  const {fontSize, lineHeight} = StyleSheet.flatten(style);
  const grows = allowFontScaling && !rest.adjustsFontSizeToFit;
  const growth = grows ? Math.min(SCALE, maxFontSizeMultiplier) : 1;
  const grown = {fontSize: fontSize * growth, lineHeight: lineHeight && lineHeight * growth};
  return <Text style={[style, grown]} {...rest} />;
};

export const ScaledText = SCALE === 1 ? Text : GrownText;
