/* What is wrong with the views and layout of the screen that a phone shows. */
import {basename} from 'node:path';
import {isSheet, textOf} from './fabric.js';
import {createLayout} from './layout.js';
import {propFaultOf} from './propFaults.js';
import {widestWordOf} from './text.js';

// In points. Text is measured nearly, not exactly.
const LEEWAY = 2;
const LEAST_SCROLLING_ROOM = 20;
const EVERY_TEXTS_FILES = /\/(AppText|FittedText|Touchable)\.js$/;
const AXES = [
  {from: 'x', size: 'width', shift: 'translateX'},
  {from: 'y', size: 'height', shift: 'translateY'},
];

const scrollingAxisOf = ({name, props}) => {
  if (!name.endsWith('ScrollView')) return null;
  return props.flexDirection === 'row' ? 'x' : 'y';
};

const shiftOf = (transform, name) =>
  [transform ?? []].flat().reduce((sum, step) => sum + (Number(step[name]) || 0), 0);

/** For each axis, where a view begins, and the span that what is inside it must stay within. */
const spansIn = (view, frame, transform, outer) =>
  AXES.map(({from, size, shift}, axis) => {
    const start = outer[axis].start + frame[from] + shiftOf(transform, shift);
    const end = start + frame[size];
    const {least, most} = outer[axis];
    const spills = start < least - LEEWAY || end > most + LEEWAY;
    if (scrollingAxisOf(view) === from) return {start, spills, least: start, most: Infinity};
    return {start, spills, least, most};
  });

const textFault = (view, {width, height}, spans) => {
  const {numberOfLines, adjustsFontSizeToFit} = view.props;
  if (width < 1 || height < 1) return `has no ${width < 1 ? 'width' : 'height'}`;
  if (spans.some(({spills}) => spills)) return 'spills out of the screen';
  const mayShorten = numberOfLines === 1 || adjustsFontSizeToFit;
  return !mayShorten && widestWordOf(view) > width + LEEWAY && 'is broken within a word';
};

const scrollerFault = (view, frame, spans) => {
  if (spans.some(({spills}) => spills)) return 'scrolls partly outside the screen';
  return Math.min(frame.width, frame.height) < LEAST_SCROLLING_ROOM && 'has no room to scroll in';
};

const faultOf = (view, frame, spans) => {
  if (view.name === 'RCTText') return textOf(view).trim() && textFault(view, frame, spans);
  return scrollingAxisOf(view) && textOf(view) && scrollerFault(view, frame, spans);
};

// On a phone, a box that is sized by its content takes all the room if a child of it may grow.
const stretchFault = (frame, inBrowser) =>
  frame.width > inBrowser.width + LEEWAY &&
  `is ${Math.round(frame.width)} wide, but ${Math.round(inBrowser.width)} in a browser: a child's flexGrow stretches it`;

/** Returns `check()`, which lists the faults of what `phone` shows at that moment. */
export const layoutCheckOf = phone => {
  const {fabric, animated, device} = phone;
  const layOutAsBrowser = createLayout(device.screen, {stretchesFlexBasis: false});
  const browserFrames = new Map();
  const screen = AXES.map(({size}) => ({start: 0, least: 0, most: device.screen[size]}));

  const describe = (view, fault) => {
    const files = phone.filesAround(view).filter(file => !EVERY_TEXTS_FILES.test(file));
    const where = files.slice(0, 3).map(file => basename(file, '.js'));
    return `"${textOf(view).slice(0, 40)}" ${fault} (${where.join(' < ')})`;
  };

  const faultsIn = (view, outer) => {
    if (view.name === 'RCTRawText')
      return textOf(view) ? [describe(view, 'is outside a Text')] : [];
    const {transform, opacity, role} = {...view.props, ...animated.get(view.tag)};
    // Cars and their codes leave a zoomed map.
    if (opacity === 0 || role === 'img' || view.name.startsWith('RNSVG')) return [];
    const frame = fabric.frames.get(view.tag);
    const spans = isSheet(view) ? screen : spansIn(view, frame, transform, outer);
    const fault =
      propFaultOf(view) ||
      faultOf(view, frame, spans) ||
      stretchFault(frame, browserFrames.get(view.tag));
    if (fault) return [describe(view, fault)];
    if (view.name === 'RCTText') return [];
    return fabric.shownIn(view).flatMap(child => faultsIn(child, spans));
  };

  return () => {
    for (const [tag, frame] of layOutAsBrowser(fabric.views)) browserFrames.set(tag, frame);
    return fabric.views.flatMap(view => faultsIn(view, screen));
  };
};
