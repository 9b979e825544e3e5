import {act, fireEvent, screen} from '@testing-library/react-native';
import {encodeFrame, encodePacket} from '../../core/frameCodec';
import {store} from '../src/store';
import {makeFrame, timeAt, timelineRoutes} from './madeUpRace';
import {press, renderApp, wait} from './renderApp';

let airings = 0;

/**
 * Airs a made-up session on a fake backend, a frame a second, from second `from` to `to`. The feed
 * that it returns has the `second` on air, sends nothing while it is `paused`, and puts the
 * fields of its `head` into each packet.
 */
export const goOnAir = (
  backend,
  {from = 60, to = Infinity, frameAt = makeFrame, ...header} = {},
) => {
  const id = `airing-${++airings}`;
  const feed = {id, second: from - 1, paused: false, head: {}};
  Object.assign(
    backend.routes,
    timelineRoutes({...header, id, frameAt, lastSecond: () => feed.second}),
  );

  const air = () => {
    const ended = ++feed.second === to;
    if (!ended) setTimeout(air, 1000);
    if (feed.paused) return;
    const sentAt = Date.now();
    const head = {timelineId: id, sessionId: id, kind: 'live', speed: 1, revision: 1, lagMs: 0};
    Object.assign(head, feed.head);
    const bytes = encodeFrame(frameAt(feed.second));
    const packet = () => encodePacket({...head, ended, sentAt, ageMs: Date.now() - sentAt}, bytes);
    backend.routes['/live/packet'] = packet;
    backend.sockets.forEach(socket => socket.deliver(packet()));
  };
  act(air);

  const beganAt = Date.now() - from * 1000;
  /** Lets time pass until it is that second at the circuit. */
  feed.reach = second => waitInSteps(beganAt + second * 1000 - Date.now());
  return feed;
};

/** React draws only between waits, so a long one would hide the frames within it. */
export const waitInSteps = async ms => {
  for (let left = ms; left > 0; left -= 1000) await wait(Math.min(left, 1000));
};

/** Opens the Live tab on a session that `goOnAir` describes. */
export const openLive = async ({settings, prepare, ...session} = {}) => {
  const backend = await renderApp({settings});
  prepare?.(backend);
  const feed = goOnAir(backend, session);
  await press(/^Live, tab/);
  await wait(100);
  return {backend, feed};
};

/** The map is drawn once it has a size. */
export const layOutMap = async () => {
  const layout = {width: 240, height: 500};
  fireEvent(screen.getByLabelText('Track map'), 'layout', {nativeEvent: {layout}});
  await wait(50);
};

export const dotOf = code => screen.getByTestId(`dot-${code}`).props.jestAnimatedStyle.value;

/** What a screen reader says for a car's row in the tower. */
export const rowOf = code => screen.getByTestId(`row-${code}`).props.accessibilityLabel;

/** The second of the frame on screen. */
export const shownSecond = (source = 'live') =>
  (store.getState().live[source].frame.t - timeAt(0)) / 1000;

/** What is drawn in a car's row, which a screen reader passes over. */
export const cellsOf = code => screen.getByTestId(`cells-${code}`, {includeHiddenElements: true});
