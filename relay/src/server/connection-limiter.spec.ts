import { useFakeTimers } from '../test-support/relay-harness'

import { createConnectionLimiter } from './connection-limiter'

useFakeTimers()

const createLimiter = () =>
	createConnectionLimiter({ maxConnections: 2, maxConnectionsPerIp: 1 })

it('refuses a key past maxConnectionsPerIp until its slot is released', async () => {
	const limiter = createLimiter()
	const releaseSlot = await limiter.acquireSlot('a')

	expect(await limiter.acquireSlot('a')).toBeNull()
	releaseSlot()
	expect(await limiter.acquireSlot('a')).not.toBeNull()
})

it('refuses every key past maxConnections', async () => {
	const limiter = createLimiter()
	await limiter.acquireSlot('a')
	await limiter.acquireSlot('b')

	expect(await limiter.acquireSlot('c')).toBeNull()
})

it('refuses a key that reconnects more than ten times per slot in a minute', async () => {
	const limiter = createLimiter()
	for (let index = 0; index < 10; index += 1)
		(await limiter.acquireSlot('a'))()

	expect(await limiter.acquireSlot('a')).toBeNull()
})
