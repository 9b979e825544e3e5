import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Icon} from '../components/Icon';
import {useShape} from '../hooks/useShape';
import {DriverOfTheDayScreen} from '../screens/DriverOfTheDayScreen';
import {EntrantSeasonScreen} from '../screens/EntrantSeasonScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {LiveScreen} from '../screens/LiveScreen';
import {MoreScreen} from '../screens/MoreScreen';
import {QuizScreen} from '../screens/QuizScreen';
import {SessionsScreen} from '../screens/SessionsScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {StandingsScreen} from '../screens/StandingsScreen';
import {colours, fonts, TOUCH_SIZE} from '../theme';
import {stackOptions} from './stackOptions';
import {TabBarBackground} from './TabBarBackground';

const BAR_HEIGHT = 54;

// Reached from more than one tab, and opened within whichever the fan is in.
const SHARED_SCREENS = {
  Standings: StandingsScreen,
  EntrantSeason: EntrantSeasonScreen,
  DriverOfTheDay: DriverOfTheDayScreen,
  Settings: SettingsScreen,
};

const tabOf = (name, icon, screen, tone = 'light') => {
  const Stack = createNativeStackNavigator();
  const TabStack = () => (
    <Stack.Navigator screenOptions={stackOptions(tone)}>
      {Object.entries({[name]: screen, ...SHARED_SCREENS}).map(([route, component]) => (
        <Stack.Screen key={route} name={route} component={component} />
      ))}
    </Stack.Navigator>
  );
  return {name, TabStack, tabBarIcon: ({color}) => <Icon name={icon} colour={color} />};
};

const TABS = [
  tabOf('Home', 'home', HomeScreen),
  tabOf('Live', 'live', LiveScreen, 'dark'),
  tabOf('Sessions', 'calendar', SessionsScreen),
  tabOf('Quiz', 'quiz', QuizScreen),
  tabOf('More', 'more', MoreScreen),
];

const Tabs = createBottomTabNavigator();
const tabBarBackground = () => <TabBarBackground />;

export const TabNavigator = () => {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const {onSide} = useShape();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarBackground,
        tabBarActiveTintColor: colours.white,
        tabBarInactiveTintColor: colours.tabIdle,
        tabBarLabelPosition: onSide ? 'beside-icon' : 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: (onSide ? TOUCH_SIZE : BAR_HEIGHT) + bottom}],
      }}
    >
      {TABS.map(({name, TabStack, tabBarIcon}) => (
        <Tabs.Screen
          key={name}
          name={`${name}Tab`}
          component={TabStack}
          options={{title: t(`tabs.${name.toLowerCase()}`), tabBarIcon}}
        />
      ))}
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: {position: 'absolute', borderTopWidth: 0, elevation: 0},
  label: {...fonts.medium, fontSize: 10, lineHeight: 14},
});
