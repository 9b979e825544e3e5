import {isSheet} from './fabric.js';

const hasPadding = props => Object.keys(props).some(name => name.startsWith('padding'));

/** Props that work in a browser and not on a phone: what goes wrong, and whether a view has them. */
const FAULTS = {
  // Only View, Text, Image and the pressables turn aria-label into what a phone reads.
  'has an aria-label that is lost: use accessibilityLabel': ({props}) => props['aria-label'],
  // It is a view from before Fabric, whose padding iOS applies twice.
  'is a gradient with padding or children, which iOS misplaces': ({name, props, children}) =>
    name === 'BVLinearGradient' && (children.length > 0 || hasPadding(props)),
  'is a slider with no step, and so 128 positions on Android': ({name, props}) =>
    name === 'RNCSlider' && !props.step,
  'is a screen that any drag to the right closes, from iOS 26': ({name, children}) =>
    name === 'RNSScreenStack' &&
    children.slice(1).some(({props}) => props.fullScreenSwipeEnabled !== 'false'),
  'is a modal that turns an iPhone upright': view =>
    isSheet(view) && !view.props.supportedOrientations?.includes('landscape'),
};

export const propFaultOf = view => Object.keys(FAULTS).find(fault => FAULTS[fault](view));
