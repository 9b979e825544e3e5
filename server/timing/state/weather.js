import {textOf} from '../values.js';

const KPH_PER_METRE_A_SECOND = 3.6;

const within = (value, least, most) => {
  const number = typeof value === 'number' ? value : Number(textOf(value) ?? NaN);
  return number >= least && number <= most ? number : null;
};

const rounded = (value, scale = 1) => (value === null ? null : Math.round(value * scale));

const celsiusOf = value => {
  const tenths = rounded(within(value, -20, 80), 10);
  return tenths === null ? null : tenths / 10;
};

/** A frame's weather, or null for a reading with no temperature: a station that is off sends zeros. */
export const weatherOf = reading => {
  const [airC, trackC] = [reading.AirTemp, reading.TrackTemp].map(celsiusOf);
  if (!airC && !trackC) return null;
  return {
    airC,
    trackC,
    windKph: rounded(within(reading.WindSpeed, 0, 60), KPH_PER_METRE_A_SECOND),
    windFromDeg: rounded(within(reading.WindDirection, 0, 360)),
    rain: within(reading.Rainfall, 0, Infinity) > 0,
  };
};
