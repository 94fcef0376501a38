import { expect, test } from 'vitest';

import { getClientAddress } from './clientAddress.js';

test.each([
  ['an IPv4 address whole', '198.51.100.7', '198.51.100.7'],
  ['only the rightmost entry', '203.0.113.9, 198.51.100.7', '198.51.100.7'],
  ['an IPv4-mapped address as IPv4', '::ffff:198.51.100.7', '198.51.100.7'],
  ['an IPv6 address by its /64', '2001:DB8:0:1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1::'],
  ['a compressed IPv6 address by its /64', '2001:db8::1', '2001:db8::'],
  ['an invalid rightmost entry as unknown', '198.51.100.7, invalid', 'unknown'],
  ['a missing header as unknown', undefined, 'unknown'],
])('counts %s', (description, forwardedFor, expectedAddress) => {
  expect(getClientAddress(forwardedFor)).toBe(expectedAddress);
});
