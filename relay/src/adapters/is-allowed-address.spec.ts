import { isAllowedAddress } from './is-allowed-address'

it.each([
	'1.1.1.1',
	'172.32.0.1',
	'100.128.0.1',
	'2606:4700::1111',
	'::ffff:1.1.1.1'
])('allows the public address %s', address => {
	expect(isAllowedAddress(address, [])).toBe(true)
})

it.each([
	['unspecified', '0.0.0.0'],
	['loopback', '127.8.0.1'],
	['private', '10.0.0.1'],
	['private', '172.31.255.255'],
	['private', '192.168.0.1'],
	['link-local', '169.254.1.1'],
	['carrier-grade NAT', '100.64.0.1'],
	['benchmarking', '198.18.0.1'],
	['multicast', '224.0.0.1'],
	['reserved', '240.0.0.1'],
	['broadcast', '255.255.255.255'],
	['unspecified', '::'],
	['loopback', '::1'],
	['unique local', 'fd00::1'],
	['link-local', 'fe80::1'],
	['site-local', 'fec0::1'],
	['IPv4-mapped', '::ffff:10.0.0.1'],
	['IPv4-compatible', '::7f00:1'],
	['NAT64', '64:ff9b::a00:1'],
	['6to4', '2002:a00:1::'],
	['Teredo', '2001::1'],
	['malformed', 'node.test']
])('forbids the %s address %s', (_range, address) => {
	expect(isAllowedAddress(address, [])).toBe(false)
})

it('allows a private address only within a configured range', () => {
	const results = ['10.1.2.3', '::ffff:10.1.2.3', '10.2.0.1', 'fd00::1'].map(
		address => isAllowedAddress(address, ['10.1.0.0/16'])
	)

	expect(results).toEqual([true, true, false, false])
})
