import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

export const LOOPBACK = ['127.0.0.0/8', '::1'];

/** An IPv4 address that reached an IPv6 socket is given as IPv4. Short forms such as "1" are no address. */
function parseAddress(text: string): Address | undefined {
  return ipaddr.IPv4.isValidFourPartDecimal(text) || ipaddr.IPv6.isValid(text) ? ipaddr.process(text) : undefined;
}

/** An IP address, or a range such as 10.0.0.0/8. The whole internet is no range. */
export function parseRange(text: string): [address: Address, bits: number] | undefined {
  const [, start = '', prefix] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const address = parseAddress(start);
  if (!address) return undefined;
  const most = address.toByteArray().length * 8;
  const bits = Number(prefix ?? most);
  return bits > 0 && bits <= most ? [address, bits] : undefined;
}

export function isWithin(ranges: readonly string[]): (ip: string) => boolean {
  const parsed = ranges.map(parseRange).filter((range) => range !== undefined);
  return (ip) => {
    const address = parseAddress(ip);
    return parsed.some(([start, bits]) => address?.kind() === start.kind() && address.match(start, bits));
  };
}

/** `host` may be as a URL has it, with brackets round an IPv6 address. */
export function isLoopback(host: string): boolean {
  return host === 'localhost' || isWithin(LOOPBACK)(host.replace(/^\[(.*)\]$/, '$1'));
}

/** What one subscriber holds: an IPv4 address, or a whole IPv6 /64. */
export function networkOf(ip: string): string {
  const address = parseAddress(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address ?? ip);
}
