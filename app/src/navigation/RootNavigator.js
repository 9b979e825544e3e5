import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAlertTaps} from '../hooks/useAlertTaps';
import {BattleScreen} from '../screens/BattleScreen';
import {DuelScreen} from '../screens/DuelScreen';
import {EpisodeScreen} from '../screens/EpisodeScreen';
import {QuizRoundScreen} from '../screens/QuizRoundScreen';
import {SessionDetailScreen} from '../screens/SessionDetailScreen';
import {WatchScreen} from '../screens/WatchScreen';
import {stackOptions} from './stackOptions';
import {TabNavigator} from './TabNavigator';
import {UnderPlayhead} from './UnderPlayhead';

const Root = createNativeStackNavigator();
const KEEP_PAGE_TITLE = {enabled: false};
const underPlayhead = props => <UnderPlayhead {...props} />;

/** The tabs, and the immersive screens that cover the tab bar. */
export const RootNavigator = () => {
  const navigation = useNavigationContainerRef();
  const onReady = useAlertTaps(navigation);
  return (
    <NavigationContainer ref={navigation} onReady={onReady} documentTitle={KEEP_PAGE_TITLE}>
      <Root.Navigator screenOptions={stackOptions('dark')} screenLayout={underPlayhead}>
        <Root.Screen name="Tabs" component={TabNavigator} />
        <Root.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Root.Screen name="Duel" component={DuelScreen} />
        <Root.Screen name="Watch" component={WatchScreen} />
        <Root.Screen name="Battle" component={BattleScreen} />
        <Root.Screen name="Episode" component={EpisodeScreen} />
        <Root.Screen name="QuizRound" component={QuizRoundScreen} options={stackOptions('light')} />
      </Root.Navigator>
    </NavigationContainer>
  );
};
