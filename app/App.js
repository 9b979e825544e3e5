import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {QueryClientProvider} from '@tanstack/react-query';
import {Splash} from './src/components/Splash';
import {RootNavigator} from './src/navigation/RootNavigator';
import {watchBackend} from './src/services/backendWatch';
import {watchAlerts} from './src/services/push/alertWatch';
import {queryClient} from './src/services/queryClient';
import {restoreSavedState} from './src/services/startUp';
import {store} from './src/store';

export const App = () => {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    restoreSavedState().then(() => setRestored(true));
  }, []);
  useEffect(() => (restored ? watchBackend() : undefined), [restored]);
  useEffect(() => (restored ? watchAlerts() : undefined), [restored]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>
            {restored ? <RootNavigator /> : <Splash />}
          </QueryClientProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({root: {flex: 1}});
