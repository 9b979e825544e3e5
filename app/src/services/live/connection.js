import {decodePacket} from '../../../../core/frameCodec';
import {steadyNow} from '../../utils/steadyNow';
import {addressOf, requestBytes} from '../api';
import {decodeFromBackend} from './decoding';

const POLL_EVERY_MS = 1000;
const POLL_TIMEOUT_MS = 3000;
// A socket that has been silent for this long is checked with a poll.
const QUIET_ON_AIR_MS = 3000;
const QUIET_OFF_AIR_MS = 10_000;
const OPEN_WITHIN_MS = 5000;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 16_000;

// Phones that lost the backend together must not come back together.
const jittered = ms => ms * (0.5 + Math.random() / 2);

/** Undefined for bytes that cannot be read, such as a Wi-Fi network's sign-in page. */
const readPacket = bytes => {
  try {
    return decodeFromBackend(decodePacket, bytes);
  } catch {
    return undefined;
  }
};

const identityOf = packet => (packet ? `${packet.sentAt} ${packet.frame.t}` : 'nothing');

/**
 * Calls `onPacket` with each new packet, or with null when nothing is on air. Packets come over the
 * socket, and by polling for as long as that does not deliver. Returns the way to disconnect.
 */
export const connectLive = onPacket => {
  let socket = null;
  let delivering = false;
  let failures = 0;
  let messages = 0;
  let newest = null;
  let onAir = true;
  let closed = false;
  let socketTimer;
  let pollTimer;

  /** Returns whether the packet was news. */
  const take = bytes => {
    const packet = readPacket(bytes);
    if (packet === undefined || identityOf(packet) === newest) return false;
    newest = identityOf(packet);
    onAir = Boolean(packet) && !packet.ended;
    onPacket(packet);
    return true;
  };

  const schedulePoll = (spentMs = 0) => {
    const quietMs = onAir ? QUIET_ON_AIR_MS : QUIET_OFF_AIR_MS;
    clearTimeout(pollTimer);
    pollTimer = setTimeout(poll, delivering ? quietMs : Math.max(0, POLL_EVERY_MS - spentMs));
  };

  const poll = async () => {
    const askedAt = steadyNow();
    const messagesBefore = messages;
    const bytes = await requestBytes('/live/packet', {timeoutMs: POLL_TIMEOUT_MS}).catch(
      () => null,
    );
    if (closed || messages !== messagesBefore) return;
    schedulePoll(steadyNow() - askedAt);
    const socketMissedIt = bytes && take(bytes);
    if (socketMissedIt && delivering) reopenSocket();
  };

  const closeSocket = () => {
    clearTimeout(socketTimer);
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  };

  const reopenSocket = () => {
    closeSocket();
    const waitMs = Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    socketTimer = setTimeout(openSocket, jittered(waitMs));
    if (!delivering) return;
    delivering = false;
    schedulePoll(jittered(POLL_EVERY_MS));
  };

  const openSocket = () => {
    socket = new WebSocket(addressOf('/live').replace(/^http/, 'ws'));
    socket.binaryType = 'arraybuffer';
    socket.onclose = reopenSocket;
    socket.onmessage = ({data}) => {
      clearTimeout(socketTimer);
      delivering = true;
      failures = 0;
      messages++;
      take(new Uint8Array(data));
      schedulePoll();
    };
    socketTimer = setTimeout(reopenSocket, OPEN_WITHIN_MS);
  };

  openSocket();
  schedulePoll();
  return () => {
    closed = true;
    closeSocket();
    clearTimeout(pollTimer);
  };
};
