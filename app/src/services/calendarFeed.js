import {Linking, Platform} from 'react-native';
import {SESSION_TYPES} from '../../../core/sessions';
import {addressOf} from './api';

/** The address of a season's iCalendar feed, for those session types and that language. */
export const feedAddress = ({year, types, language}) => {
  const only = types.length < SESSION_TYPES.length ? `types=${types.join(',')}&` : '';
  return addressOf(`/seasons/${year}/calendar.ics?${only}lang=${language}`);
};

/**
 * Hands the feed to the app that takes subscriptions, and rejects if there is none. The plain
 * address would import the sessions once and never update them. Apple's Calendar takes webcal:,
 * while Android's apps may read that as HTTP, and have webcals: for HTTPS.
 */
export const subscribeTo = address =>
  Linking.openURL(address.replace(Platform.OS === 'android' ? /^http/ : /^https?/, 'webcal'));
