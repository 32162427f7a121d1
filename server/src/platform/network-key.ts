import { isIPv6 } from 'node:net';
import type { ServerContext } from './context';
import { computeHmac } from './hmac';

const IPV6_GROUP_COUNT = 8;
// One subscriber controls every address of a /64.
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map((group) => group.toLowerCase().padStart(4, '0'))
    .join(':');
}

/** Returns the rate limit subject of an IP address, from which the address cannot be recovered. */
export function getNetworkKey(context: ServerContext, ipAddress: string): string {
  // A dual-stack listener reports an IPv4 client as ::ffff:192.0.2.1.
  const isNativeIpv6 = isIPv6(ipAddress) && !ipAddress.includes('.');
  return computeHmac(context, `network:${isNativeIpv6 ? getIpv6Prefix(ipAddress) : ipAddress}`);
}
