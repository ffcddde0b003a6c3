import { BOB, createAdmTransaction } from '../test-support/create-transactions'

import { createRecentBlocks } from './recent-blocks'

function readHistoryOfMessages(messageCount) {
	const chat = { message: 'a'.repeat(20_480), own_message: '', type: 1 }
	const recentBlocks = createRecentBlocks(1)
	recentBlocks.appendBlock({
		height: 1,
		hash: '1',
		previousHash: null,
		transactions: Array.from({ length: messageCount }, (_, timestamp) =>
			createAdmTransaction({ type: 8, timestamp, asset: { chat } })
		)
	})
	return recentBlocks.readHistoryRange({ address: BOB, fromHeight: 0 })
}

it('answers a history within 256 KiB', () => {
	expect(readHistoryOfMessages(12).transactions).toHaveLength(12)
})

it('leaves a larger history to a node, which pages it', () => {
	expect(readHistoryOfMessages(13)).toBeNull()
})
