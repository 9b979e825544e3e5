import {palettes} from '../theme';

/** Screens draw their own headers. The stack has their ground, so that no transition flashes. */
export const stackOptions = tone => ({
  headerShown: false,
  // From iOS 26 a drag anywhere would go back, against charts, maps and sliders. The edge still does.
  fullScreenGestureEnabled: false,
  contentStyle: {backgroundColor: palettes[tone].page},
});
