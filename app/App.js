import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {QueryClientProvider} from '@tanstack/react-query';
import {Splash} from './src/components/Splash';
import {RootNavigator} from './src/navigation/RootNavigator';
import {watchBackend} from './src/services/backendWatch';
import {watchKeptInstallId} from './src/services/clearData';
import {watchAlerts} from './src/services/push/alertWatch';
import {queryClient} from './src/services/queryClient';
import {watchQuizPack} from './src/services/quizDownload';
import {restoreSavedState} from './src/services/startUp';
import {store} from './src/store';

const WATCHES = [watchBackend, watchAlerts, watchKeptInstallId, watchQuizPack];

export const App = () => {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    restoreSavedState().then(() => setRestored(true));
  }, []);
  useEffect(() => {
    const stops = restored ? WATCHES.map(watch => watch()) : [];
    return () => stops.forEach(stop => stop());
  }, [restored]);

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
