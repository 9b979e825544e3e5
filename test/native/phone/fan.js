/* Takes the steps of test/support/stops.js on a phone. */
import {isSheet, textOf} from './fabric.js';

const PATIENCE_MS = 30_000;
// Enough for any of the app's entrances. A spring moves on by at most 64 ms in one picture.
const PICTURES = {count: 10, everyMs: 64};

const roleOf = ({name, props}) =>
  props.role ?? props.accessibilityRole ?? (name.endsWith('Switch') ? 'switch' : undefined);
const wordsOf = view =>
  view.name === 'RCTText' ? textOf(view) : view.children.map(wordsOf).filter(Boolean).join(' ');
const nameOf = view => view.props.accessibilityLabel ?? wordsOf(view);

const matches =
  ({testId, role, name, words}) =>
  view =>
    (!testId || view.props.testID === testId) &&
    (!role || roleOf(view) === role) &&
    (!name || name.test(nameOf(view))) &&
    (!words || (view.name === 'RCTText' && textOf(view) === words));

const isSpinner = view => /ActivityIndicator|ProgressBar/.test(view.name);

export const fanOf = phone => {
  const {fabric} = phone;
  let skippedMs = 0;

  /** What can be touched: all that is shown or, while a sheet is open, what is on it. */
  const inReach = () => {
    const sheet = fabric.shown().findLast(isSheet);
    return fabric.shown(sheet && [sheet]);
  };

  const until = async (what, find) => {
    for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline;) {
      await phone.settle();
      const found = find();
      if (found) return found;
    }
    const shown = inReach()
      .filter(view => view.name === 'RCTText')
      .map(textOf);
    throw new Error(
      [`Waited for ${what}, and saw: ${shown.join(' | ')}`, ...phone.faults].join('\n'),
    );
  };
  const see = target =>
    until(Object.values(target).join(' '), () => inReach().find(matches(target)));

  const touch = ({tag, name, props}) => {
    if (name.endsWith('Switch'))
      return fabric.fire(tag, 'topChange', {value: !(props.value ?? props.on)});
    const finger = {identifier: 0, target: tag, pageX: 0, pageY: 0, timestamp: performance.now()};
    fabric.fire(tag, 'topTouchStart', {...finger, touches: [finger], changedTouches: [finger]});
    fabric.fire(tag, 'topTouchEnd', {...finger, touches: [], changedTouches: [finger]});
  };

  return {
    screen: phone.device.screen,
    see,
    tap: async target => touch(await see(target)),
    openTab: async words => touch(await until(words, () => inReach().findLast(matches({words})))),
    sheetGone: () => until('the sheet to close', () => !fabric.shown().some(isSheet)),

    /** Waits for the screen to load, and draws it as it enters and as it comes to rest. */
    look: async () => {
      await until('the end of loading', () => !fabric.shown().some(isSpinner));
      for (let drawn = 0; drawn < PICTURES.count; drawn++) {
        phone.drawPicture(performance.now() + (skippedMs += PICTURES.everyMs));
      }
      await phone.settle();
    },
  };
};
