import './noEval';
import {AppRegistry} from 'react-native';
import '../index';
import {name} from '../app.json';
import {i18n} from '../src/i18n';

// The page's language picks the right forms of the characters that Chinese and Japanese share.
i18n.on('languageChanged', language => (document.documentElement.lang = language));

AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
