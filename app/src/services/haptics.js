import {trigger} from 'react-native-haptic-feedback';

export const hapticTick = () => trigger('impactLight');
