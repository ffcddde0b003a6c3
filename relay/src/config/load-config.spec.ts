import { writeFileSync } from 'node:fs'

import { useTemporaryFiles } from '../test-support/use-temporary-files'

import { BUILT_IN_NODES } from './built-in-nodes.constant'
import { loadConfig } from './load-config'
import { DEFAULT_LIMITS } from './relay-limits.config'

const { getPath, writeJson } = useTemporaryFiles()
const NODE = { network: 'DASH', url: 'http://user:secret@127.0.0.1:9998' }

it('defaults to loopback, the built-in nodes, no rate source and no private range', async () => {
	const { settings, nodes, limits } = await loadConfig({ PORT: '' })

	expect(settings).toMatchObject({
		HOST: '127.0.0.1',
		PORT: 8080,
		ALLOWED_PRIVATE_RANGES: [],
		RATES_REFRESH_MS: 60_000
	})
	expect([settings.RATES_SOURCE_URL, nodes, limits]).toEqual([
		undefined,
		BUILT_IN_NODES,
		DEFAULT_LIMITS
	])
})

it.each([[[]], [[NODE]]])(
	'replaces the built-in nodes with %j',
	async nodes => {
		expect(
			(await loadConfig({ NODES_FILE: writeJson('nodes.json', nodes) }))
				.nodes
		).toEqual(nodes)
	}
)

it('reads a limit and an interval from their upper-case names', async () => {
	const { limits, intervals } = await loadConfig({
		MAX_CONNECTIONS_PER_IP: ' 7 ',
		BLOCK_POLL_MS: '50'
	})

	expect([limits.maxConnectionsPerIp, intervals.blockPollMs]).toEqual([7, 50])
})

it.each([
	['PORT', '65536', 'integer from 0 to 65535'],
	['PORT', 'http', 'integer from 0 to 65535'],
	['MAX_SUBSCRIPTIONS', '0', 'integer from 1'],
	['HEALTH_CHECK_MS', '1e3', 'integer from 1'],
	['ADM_NETHASH', 'abc', 'hexadecimal'],
	['RATES_SOURCE_URL', 'file:///rates', 'http or https'],
	['TRUSTED_PROXIES', '10.0.0.0/8, proxy', 'CIDR']
])('names %s when it is "%s"', async (name, value, reason) => {
	await expect(loadConfig({ [name]: value })).rejects.toThrow(
		new RegExp(`^${name}: .*${reason}`)
	)
})

it.each([
	[[{ ...NODE, network: 'XRP' }], '[0.network]'],
	[[{ ...NODE, url: 'ftp://user:secret@127.0.0.1' }], '[0.url]'],
	[[NODE, { ...NODE, url: 'http://127.0.0.1:9998' }], 'twice'],
	[NODE, 'expected array']
])(
	'refuses the nodes %j without quoting credentials',
	async (nodes, reason) => {
		const { message } = await loadConfig({
			NODES_FILE: writeJson('nodes.json', nodes)
		}).catch(error => error)

		expect(message).toContain(reason)
		expect(message).not.toContain('secret')
	}
)

it('refuses a missing NODES_FILE instead of using the built-in nodes', async () => {
	await expect(
		loadConfig({ NODES_FILE: getPath('absent.json') })
	).rejects.toThrow('cannot be read: ENOENT')
})

it('refuses a NODES_FILE that is not JSON', async () => {
	writeFileSync(getPath('nodes.json'), NODE.url)

	await expect(
		loadConfig({ NODES_FILE: getPath('nodes.json') })
	).rejects.toThrow(/is not JSON$/)
})
