import 'react-native-get-random-values';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {registerBackgroundTask} from './src/services/push/backgroundTask';

registerBackgroundTask();
AppRegistry.registerComponent(name, () => App);
