import {useWindowDimensions} from 'react-native';

export {Text as ScaledText} from 'react-native';

/** How much larger than normal the fan has set the phone's text. */
export const useTextScale = () => useWindowDimensions().fontScale;
