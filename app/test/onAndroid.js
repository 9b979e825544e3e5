/* Import this first. Jest's React Native is iOS, and Notifee reads the platform as it loads. */
import {Platform} from 'react-native';

Platform.OS = 'android';
