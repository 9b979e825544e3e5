/* Stands in for react-native-localize. Tests change `region` as a fan changes the phone's. */
const DEFAULTS = {languageTag: 'en-GB', timeZone: 'Europe/London', clock24: true};

export const region = {...DEFAULTS};
export const resetRegion = () => Object.assign(region, DEFAULTS);

export const getLocales = () => [
  {languageTag: region.languageTag, languageCode: region.languageTag.split('-')[0]},
];
export const getTimeZone = () => region.timeZone;
export const uses24HourClock = () => region.clock24;
