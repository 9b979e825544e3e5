/* The twin of react-native-linear-gradient. It is an alias, since gifted-charts imports that itself. */
import {View} from 'react-native';

export const LinearGradient = ({colors, style, children}) => (
  <View style={[style, {backgroundImage: `linear-gradient(${colors.join()})`}]}>{children}</View>
);

export default LinearGradient;
