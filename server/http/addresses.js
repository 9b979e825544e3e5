import {ipKeyGenerator} from 'express-rate-limit';
import proxyAddress from 'proxy-addr';

// An IPv6 home has a /56. Anyone can rent a /48, which matters for what outlasts a minute.
const HOME_PREFIX = 56;
const SITE_PREFIX = 48;

const isPrivate = proxyAddress.compile(['loopback', 'linklocal', 'uniquelocal']);

/**
 * Who a request is from, when `proxies` proxies in front add to X-Forwarded-For. `onShared()` is
 * called at a sign that the address is really that of one more proxy, and so is every fan's.
 */
export const createAddresses = (proxies, onShared = () => {}) => {
  const isProxy = (_address, hop) => hop < proxies;
  const addressOf = request => proxyAddress(request, isProxy) ?? '';

  /** For a request that met its address's limit. */
  const suspect = request => void (isPrivate(addressOf(request)) && onShared());

  return {
    suspect,
    clientOf: request => {
      if (request.headers['x-forwarded-for']?.split(',').length > proxies) suspect(request);
      return ipKeyGenerator(addressOf(request), HOME_PREFIX);
    },
    networkOf: request => ipKeyGenerator(addressOf(request), SITE_PREFIX),
  };
};
