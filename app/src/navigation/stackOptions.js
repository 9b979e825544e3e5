import {palettes} from '../theme';

/** Screens draw their own headers. The stack has their ground, so that no transition flashes. */
export const stackOptions = tone => ({
  headerShown: false,
  contentStyle: {backgroundColor: palettes[tone].page},
});
