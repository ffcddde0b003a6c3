import { getClientKey } from './get-client-key'

const PROXIES = ['10.0.0.0/8']

it.each([
	[
		'ignores the header of an untrusted peer',
		'192.0.2.1',
		'198.51.100.1',
		'192.0.2.1'
	],
	[
		'uses the entry that a trusted proxy appended',
		'10.0.0.1',
		'203.0.113.9, 198.51.100.1',
		'198.51.100.1'
	],
	[
		'skips a chain of trusted proxies',
		'10.0.0.1',
		'198.51.100.1, 10.0.0.2',
		'198.51.100.1'
	],
	[
		'uses the proxy when the header is absent',
		'10.0.0.1',
		undefined,
		'10.0.0.1'
	],
	[
		'uses the proxy when its entry is malformed',
		'10.0.0.1',
		'198.51.100.1, unknown',
		'10.0.0.1'
	],
	[
		'treats an IPv4-mapped address as IPv4',
		'::ffff:10.0.0.1',
		'198.51.100.1',
		'198.51.100.1'
	]
])('%s', (_title, remoteAddress, forwardedFor, expectedKey) => {
	expect(getClientKey({ remoteAddress, forwardedFor }, PROXIES)).toBe(
		expectedKey
	)
})

it('groups IPv6 addresses by /64', () => {
	const keys = [
		'2001:db8:0:1::1',
		'2001:db8:0:1:ffff::2',
		'2001:db8:0:2::1'
	].map(remoteAddress => getClientKey({ remoteAddress }, []))

	expect(keys[1]).toBe(keys[0])
	expect(keys[2]).not.toBe(keys[0])
})
