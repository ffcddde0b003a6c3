import { describeCorruptReplies } from '../../coins/test-support/corrupt-replies'

import { BLOCK_HASH, PREVIOUS_HASH, describeMinedPayment } from './utxo-vectors'

/** How one kind of node expresses the conditions that the contract tests. */
interface NodeDialect {
	serveOtherGenesisHash(): void
	/** Makes the node answer that it does not know the payment. */
	removePayment(): void
	cursorAboveTip: string
	/** Further operations for `describeCorruptReplies`. */
	extraOperations?: Record<string, () => Promise<unknown>>
}

/** The rules of every UTXO adapter. The intact `node` is at height 100 and has `payment` in block 90. */
export function describeUtxoAdapterContract(
	node,
	payment,
	dialect: NodeDialect
) {
	const { id, rawTx, sender: address } = payment

	describe('status', () => {
		it('reports the height', async () => {
			expect(await node.getStatus()).toEqual({ height: 100 })
		})

		it('rejects another genesis hash', async () => {
			dialect.serveOtherGenesisHash()

			await expect(node.getStatus()).rejects.toMatchObject({
				kind: 'wrong_network'
			})
		})
	})

	describe('address reads', () => {
		it('refuses an invalid address without a request', async () => {
			await expect(
				node.sendQuery('balance', { address: 'bc1invalid' })
			).rejects.toMatchObject({ kind: 'refused' })
			expect(node.stub.requests).toEqual([])
		})
	})

	describe('transaction', () => {
		it('has its inputs, outputs, fee and block', async () => {
			expect(await node.sendQuery('transaction', { id })).toEqual({
				transaction: describeMinedPayment(payment, 90),
				height: 100
			})
		})

		it('is null when the node does not know it', async () => {
			dialect.removePayment()

			expect(
				(await node.sendQuery('transaction', { id })).transaction
			).toBeNull()
		})

		it('has its signed bytes', async () => {
			expect(await node.sendQuery('raw_transaction', { id })).toEqual({
				rawTx
			})
		})
	})

	describe('history', () => {
		it('fails on a node that has not reached the cursor', async () => {
			await expect(
				node.sendQuery('history', {
					address,
					cursor: dialect.cursorAboveTip
				})
			).rejects.toMatchObject({ kind: 'unavailable' })
		})
	})

	describeCorruptReplies(node, {
		block: () => node.getBlock(90),
		broadcast: () => node.broadcast(rawTx),
		balance: () => node.sendQuery('balance', { address }),
		unspent_outputs: () => node.sendQuery('unspent_outputs', { address }),
		history: () => node.sendQuery('history', { address }),
		transaction: () => node.sendQuery('transaction', { id }),
		raw_transaction: () => node.sendQuery('raw_transaction', { id }),
		...dialect.extraOperations
	})
}

/** For a node that serves raw blocks: block 90 holds a coinbase and `payment`, and the tip is 100. */
export function describeRawBlockContract(node, { id, sender: address }) {
	describe('block', () => {
		it('is read in two requests', async () => {
			expect(await node.getBlock(90)).toMatchObject({
				hash: BLOCK_HASH,
				previousHash: PREVIOUS_HASH,
				transactions: [{ inputs: [] }, { id, inputs: [{ address }] }]
			})
			expect(node.stub.requests).toHaveLength(2)
		})

		it('is unavailable above the tip', async () => {
			await expect(node.getBlock(101)).rejects.toMatchObject({
				kind: 'unavailable'
			})
		})
	})
}
