import {grandPrixName} from '../../../core/grandPrixNames';
import {i18n} from './index';

/** An event's name in the app's language. It needs only `grandPrixId` and `name`. */
export const eventName = event => grandPrixName(event, i18n.language);

export const sessionName = type => i18n.t(`sessionType.${type}`);

/** "Race · Japanese Grand Prix", for a session with its `event`. */
export const sessionTitle = ({type, event}) =>
  event ? `${sessionName(type)} · ${eventName(event)}` : sessionName(type);
