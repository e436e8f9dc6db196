import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** The rate-limit key for `ip`. An IPv6 subscriber controls a whole /64, which counts as one. */
export function getClientAddress(ip = ''): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}
