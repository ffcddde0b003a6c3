import ipaddr from 'ipaddr.js'

export type IpAddress = ipaddr.IPv4 | ipaddr.IPv6

export function isInRanges(
	address: IpAddress,
	cidrRanges: readonly string[]
): boolean {
	return cidrRanges.some(cidrRange => {
		const range = ipaddr.parseCIDR(cidrRange)
		return address.kind() === range[0].kind() && address.match(range)
	})
}
