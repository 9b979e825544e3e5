import {formatDelta, formatDuration} from '../../../core/times';

export const NO_VALUE = '–';

export const timeText = ms => (ms == null ? NO_VALUE : formatDuration(ms));
export const deltaText = ms => (ms == null ? NO_VALUE : formatDelta(ms));
