import ipaddr from 'ipaddr.js';

const UNKNOWN_ADDRESS = 'unknown';

/**
 * Returns the IPv4 address or IPv6 /64 network that rate limits count. Google's front end appends
 * the rightmost entry of `X-Forwarded-For`; the client controls the others. All requests without a
 * valid entry share one limit.
 */
export function getClientAddress(forwardedFor = '') {
  const entry = forwardedFor.split(',').at(-1).trim();
  if (!ipaddr.isValid(entry)) return UNKNOWN_ADDRESS;

  const address = ipaddr.process(entry);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
