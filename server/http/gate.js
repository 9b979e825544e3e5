import {createAddresses} from './addresses.js';
import {createRates} from './rates.js';
import {createTurns} from './turns.js';
import {createUnsentWatch} from './unsent.js';

/** All that keeps one client from hurting the others. */
export const createGate = ({proxies = 0, onSharedAddress, isCrowded} = {}) => {
  const addresses = createAddresses(proxies, onSharedAddress);
  return {
    addresses,
    rates: createRates(addresses),
    turns: createTurns(isCrowded),
    watchUnsent: createUnsentWatch(),
  };
};
