import {createContext, useContext} from 'react';
import {font} from './font';

/** Colours that are the same on every page. */
export const colours = {
  accent: '#274DD3',
  white: '#FFFFFF',
  ink: '#1A1A1A',
  shell: '#0A0A0A',
  scrim: 'rgba(0, 0, 0, 0.5)',
  tabBar: 'rgba(23, 23, 23, 0.98)',
  tabIdle: '#A8A8A8',
  demo: '#F5A11E',
  road: '#3A3C44',
  flags: {
    green: '#34D399',
    yellow: '#FACC15',
    sc: '#FBB040',
    vsc: '#FBB040',
    vscEnding: '#FBB040',
    red: '#FF7B7B',
  },
  sectors: {none: '#3A3C44', yellow: '#FACC15', green: '#34D399', purple: '#C49BFF'},
  tyres: {
    soft: '#FF7B7B',
    medium: '#FACC15',
    hard: '#FFFFFF',
    intermediate: '#34D399',
    wet: '#5CAEFF',
  },
};

/** Browsing pages are light and data pages dark. Each text colour has 4.5:1 on each ground. */
export const palettes = {
  light: {
    page: '#F5F5F5',
    surface: '#FFFFFF',
    control: '#E9E9EC',
    border: '#E0E0E0',
    highlight: '#E4E9FA',
    text: '#1A1A1A',
    muted: '#636366',
    ghost: '#8A8A8E',
    link: '#274DD3',
    good: '#066B4A',
    bad: '#B91C1C',
    warning: '#855200',
  },
  dark: {
    page: '#111216',
    surface: '#191B20',
    control: '#26282E',
    border: '#2E3036',
    highlight: '#1B2650',
    text: '#FFFFFF',
    muted: '#A4A6AD',
    ghost: '#66686F',
    link: '#7EAAFF',
    good: '#34D399',
    bad: '#FF7B7B',
    warning: '#FBB040',
  },
};

export const fonts = {
  regular: font('Inter-Regular', '400'),
  medium: font('Inter-Medium', '500'),
  bold: font('Inter-Bold', '700'),
  heavy: font('Inter-ExtraBold', '800'),
};

export const type = {
  ghost: {...fonts.heavy, fontSize: 44, letterSpacing: -1, textTransform: 'uppercase'},
  feature: {...fonts.heavy, fontSize: 52, letterSpacing: -2},
  figure: {...fonts.heavy, fontSize: 34, letterSpacing: -1},
  title: {...fonts.heavy, fontSize: 30, letterSpacing: -0.8},
  hero: {...fonts.bold, fontSize: 24, letterSpacing: -0.4},
  word: {...fonts.heavy, fontSize: 20, letterSpacing: -0.3, textTransform: 'uppercase'},
  section: {...fonts.heavy, fontSize: 19, letterSpacing: -0.3},
  button: {...fonts.bold, fontSize: 16},
  row: {...fonts.bold, fontSize: 14},
  body: {...fonts.regular, fontSize: 14, lineHeight: 20},
  value: {...fonts.medium, fontSize: 13},
  meta: {...fonts.medium, fontSize: 12},
  small: {...fonts.medium, fontSize: 10},
  caps: {...fonts.bold, fontSize: 11, letterSpacing: 0.6, textTransform: 'uppercase'},
};

export const space = {xs: 4, s: 8, m: 12, gutter: 16, l: 20, section: 24};
export const radii = {row: 8, tile: 12, card: 16, sheet: 28, hero: 40, pill: 100};

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const shadows = {
  resting: {boxShadow: '0 4px 8px rgba(16, 16, 30, 0.05)'},
  glow: {boxShadow: '0 4px 12px rgba(39, 77, 211, 0.4)'},
};

/** A #RRGGBB colour at an opacity from 0 to 1. */
export const tint = (colour, opacity) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const luminanceOf = colour =>
  [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return total + weight * ((channel + 0.055) / 1.055) ** 2.4;
  }, 0);

/** Black or white, whichever has 4.5:1 on a #RRGGBB colour such as a team's. */
export const inkOn = colour => (luminanceOf(colour) > 0.18 ? '#000000' : colours.white);

/** `<Tone value="dark">` sets the palette of everything inside it. */
export const Tone = createContext('light');
export const usePalette = () => palettes[useContext(Tone)];
