import { getBody, useRecordedNode } from './test-support/recorded-node'

const node = useRecordedNode()
const getStatus = () => node.adapter.getStatus(node.signal)
const getStatusBody = () => node.routes['/node/status'].body

it('reports the height and the Unix time of the node', async () => {
	expect(await getStatus()).toEqual({
		height: 2,
		timeMs: getBody('node_status').unixTimestampMs
	})
})

it('uses whole seconds when the node reports no milliseconds', async () => {
	delete getStatusBody().nodeTimestampMs

	expect((await getStatus()).timeMs).toBe(1_799_534_473_000)
})

it('rejects a node of another chain', async () => {
	getStatusBody().network.nethash = '00'.repeat(32)

	await expect(getStatus()).rejects.toMatchObject({ kind: 'wrong_network' })
})

it('rejects a node that is still loading', async () => {
	getStatusBody().loader.loaded = false

	await expect(getStatus()).rejects.toMatchObject({ kind: 'unavailable' })
})
