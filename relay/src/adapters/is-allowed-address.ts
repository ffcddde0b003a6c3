import ipaddr from 'ipaddr.js'

import { isInRanges } from '../utils/is-in-ranges'

/** `ipaddr.js` calls unassigned IPv6 space unicast, including IPv4-compatible addresses. */
const GLOBAL_UNICAST_RANGES = ['0.0.0.0/0', '2000::/3']

/** Whether the IP address `text` is public, or is in one of the operator's `allowedPrivateRanges`. */
export function isAllowedAddress(
	text: string,
	allowedPrivateRanges: readonly string[]
): boolean {
	if (!ipaddr.isValid(text)) return false
	const address = ipaddr.process(text)
	const isPublic =
		address.range() === 'unicast' &&
		isInRanges(address, GLOBAL_UNICAST_RANGES)
	return isPublic || isInRanges(address, allowedPrivateRanges)
}
