import './noEval';
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import '../index';
import './shapes';
import {name} from '../app.json';
import {i18n} from '../src/i18n';

// The page's language picks the right forms of the characters that Chinese and Japanese share.
i18n.on('languageChanged', language => (document.documentElement.lang = language));

// As on a phone, the tabs that are not shown are then not drawn.
enableScreens();

AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
