import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';

/** How much of the screen's foot is covered: by the tab bar or, without one, by the home bar. */
export const useBottomInset = () => {
  const {bottom} = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? bottom;
};
