import ipaddr from 'ipaddr.js'

import { type IpAddress, isInRanges } from '../utils/is-in-ranges'

/** One subscriber usually controls a whole /64, which is four 16-bit groups. */
const IPV6_SUBNET_GROUP_COUNT = 4

interface ClientOrigin {
	remoteAddress: string | undefined
	forwardedFor: string | undefined
}

/**
 * The key under which a client's connections are counted. A client can prepend
 * any `X-Forwarded-For` entry, so only those appended by `trustedProxies` count.
 */
export function getClientKey(
	{ remoteAddress = '', forwardedFor = '' }: ClientOrigin,
	trustedProxies: readonly string[]
): string {
	const hops = [...forwardedFor.split(','), remoteAddress].map(hop =>
		hop.trim()
	)
	let address: IpAddress | undefined
	for (const hop of hops.reverse()) {
		if (!ipaddr.isValid(hop)) break
		address = ipaddr.process(hop)
		if (!isInRanges(address, trustedProxies)) break
	}
	if (address instanceof ipaddr.IPv6)
		return address.parts.slice(0, IPV6_SUBNET_GROUP_COUNT).join(':')
	return address?.toString() ?? 'unknown'
}
