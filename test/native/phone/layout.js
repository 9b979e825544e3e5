/* Lays views out with Yoga, set up as React Native sets it up: with all of its errata. */
import Yoga, {Errata, MeasureMode} from 'yoga-layout';
import {isSheet} from './fabric.js';
import {measureText} from './text.js';

const PIXELS_PER_POINT = 3;
const EDGES = ['', 'Top', 'Bottom', 'Left', 'Right', 'Start', 'End', 'Horizontal', 'Vertical'];
const SIZES = ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight', 'aspectRatio'];
const SIZED_BY_THE_SYSTEM = {
  AndroidSwitch: {width: 47, height: 27},
  RCTSwitch: {width: 63, height: 28},
};
const LAYS_OUT_ITS_OWN = /^(RCTText|RNSVGSvgView.*)$/;

const constant = (kind, word) =>
  Yoga[`${kind}_${word.replace('nowrap', 'no-wrap').replaceAll('-', '_').toUpperCase()}`];
const byWord = (method, kind) => (node, word) => node[method](constant(kind, word));

/** How each style is given to a Yoga node. */
const STYLES = {
  alignItems: byWord('setAlignItems', 'ALIGN'),
  alignSelf: byWord('setAlignSelf', 'ALIGN'),
  alignContent: byWord('setAlignContent', 'ALIGN'),
  justifyContent: byWord('setJustifyContent', 'JUSTIFY'),
  flexDirection: byWord('setFlexDirection', 'FLEX_DIRECTION'),
  flexWrap: byWord('setFlexWrap', 'WRAP'),
  position: byWord('setPositionType', 'POSITION_TYPE'),
  display: byWord('setDisplay', 'DISPLAY'),
  overflow: byWord('setOverflow', 'OVERFLOW'),
  gap: (node, value) => node.setGap(Yoga.GUTTER_ALL, value),
  rowGap: (node, value) => node.setGap(Yoga.GUTTER_ROW, value),
  columnGap: (node, value) => node.setGap(Yoga.GUTTER_COLUMN, value),
};
for (const name of ['flex', 'flexGrow', 'flexShrink', 'flexBasis', ...SIZES]) {
  STYLES[name] = (node, value) => node[`set${name[0].toUpperCase()}${name.slice(1)}`](value);
}
for (const side of EDGES) {
  const edge = constant('EDGE', side || 'all');
  STYLES[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  STYLES[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  STYLES[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  STYLES[side.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
}
// These are a ScrollView's and a Slider's own props.
delete STYLES.horizontal;
delete STYLES.vertical;

/**
 * Returns `layOut(views)` for a screen, which gives `[tag, {x, y, width, height}]` for each view
 * that it has placed anew, within its parent. It does again only what differs from the last tree.
 */
export const createLayout = (screen, {stretchesFlexBasis = true} = {}) => {
  const config = Yoga.Config.create();
  config.setErrata(stretchesFlexBasis ? Errata.All : Errata.Classic);
  config.setPointScaleFactor(PIXELS_PER_POINT);
  const unstyled = Yoga.Node.create(config);
  const boxes = new Map();

  const style = (node, view) => {
    const native = isSheet(view) ? screen : SIZED_BY_THE_SYSTEM[view.name];
    node.copyStyle(unstyled);
    for (const [key, value] of Object.entries({...native, ...view.props})) {
      if (value != null) STYLES[key]?.(node, value);
    }
  };

  const adopt = (box, children) => {
    const isSame = (child, index) => child === box.children[index];
    if (children.length === box.children.length && children.every(isSame)) return;
    for (const child of box.children) box.node.removeChild(child.node);
    box.children.filter(child => !children.includes(child)).forEach(discard);
    children.forEach((child, index) => box.node.insertChild(child.node, index));
    box.children = children;
  };

  const discard = box => {
    adopt(box, []);
    box.node.free();
    boxes.delete(box.view.tag);
  };

  const newBox = ({tag, name}) => {
    const box = {node: Yoga.Node.create(config), children: []};
    if (name === 'RCTText') {
      box.node.setMeasureFunc((width, mode) =>
        measureText(box.view, mode === MeasureMode.Undefined ? Infinity : Math.max(0, width)),
      );
    }
    boxes.set(tag, box);
    return box;
  };

  const boxOf = view => {
    const box = boxes.get(view.tag) ?? newBox(view);
    if (box.view === view) return box;
    if (box.view?.props !== view.props) style(box.node, view);
    box.view = view;
    if (view.name === 'RCTText') box.node.markDirty();
    if (!LAYS_OUT_ITS_OWN.test(view.name)) adopt(box, view.children.map(boxOf));
    return box;
  };

  const placedIn = ({children}) =>
    children
      .filter(({node}) => node.hasNewLayout())
      .flatMap(box => {
        const {left: x, top: y, width, height} = box.node.getComputedLayout();
        box.node.markLayoutSeen();
        return [[box.view.tag, {x, y, width, height}], ...placedIn(box)];
      });

  return views => {
    const root = boxOf({tag: 0, name: 'Root', props: screen, children: views});
    root.node.calculateLayout(screen.width, screen.height);
    return placedIn(root);
  };
};
