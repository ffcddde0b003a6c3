import {
	COINS,
	createTransferCall,
	planGasFee,
	planReplacementGasFee,
	signEthereumTransaction
} from '@sealpost/core'
import { addr } from 'micro-eth-signer'

import {
	connectAdapter,
	createHash,
	listHistoryIds
} from '../coins/test-support/stub-node'

import { formatQuantity, padAddress } from './ethereum-reply.schema'
import {
	MINT_SELECTOR,
	compileTestToken
} from './test-support/compile-test-token'
import { startAnvil } from './test-support/start-anvil'
import { BOB } from './test-support/stub-chain'

const privateKey = new Uint8Array(32).fill(1)
const SENDER = addr.fromPrivateKey(privateKey)
const USDT = COINS.USDT.contract
const ETH_BALANCE = 10n ** 19n + 1n
const USDT_BALANCE = 1000n

let anvil, node, snapshotId

const mineBlock = () => anvil.callRpc('anvil_mine')
const readTransaction = async id =>
	(await node.sendQuery('transaction', { id })).transaction
const readBalance = async (coin, address) =>
	BigInt((await node.sendQuery('balance', { address }, coin)).confirmed)

/** Prices and signs a transfer to Bob as the app does. */
async function signTransfer(coin, amount, { nonce = 0, original } = {}) {
	const call = createTransferCall({ coin, recipient: BOB, amount })
	const estimate = await node.sendQuery(
		'gas_fee',
		{ ...call, from: SENDER, value: String(call.value) },
		coin
	)
	const fee = original
		? planReplacementGasFee({ original: original.fee, estimate })
		: planGasFee(estimate)
	return { ...signEthereumTransaction({ call, fee, nonce, privateKey }), fee }
}

async function sendTransfer(...parameters) {
	const transfer = await signTransfer(...parameters)
	await node.broadcast(transfer.rawTx)
	return transfer
}

beforeAll(async () => {
	anvil = await startAnvil()
	node = connectAdapter('ETH', anvil.url)
	const [minter] = await anvil.callRpc('eth_accounts')
	await anvil.callRpc('anvil_setBalance', SENDER, formatQuantity(ETH_BALANCE))
	await anvil.callRpc('anvil_setCode', USDT, compileTestToken())
	await anvil.callRpc('eth_sendTransaction', {
		from: minter,
		to: USDT,
		data: MINT_SELECTOR + padAddress(SENDER) + createHash(USDT_BALANCE)
	})
	await mineBlock()
})
beforeEach(async () => (snapshotId = await anvil.callRpc('evm_snapshot')))
afterEach(async () => {
	await anvil.callRpc('anvil_dropAllTransactions')
	await anvil.callRpc('evm_revert', snapshotId)
})
afterAll(() => anvil.stop())

it('reports the height', async () => {
	expect(await node.getStatus()).toEqual({ height: 1 })
})

describe.each([
	['ETH', { to: BOB, value: '600', tokenTransfers: [] }],
	[
		'USDT',
		{
			to: USDT,
			value: '0',
			tokenTransfers: [
				{ contract: USDT, from: SENDER, to: BOB, amount: '600' }
			]
		}
	]
])('a transfer of %s', (coin, expectedFields) => {
	let transfer
	beforeEach(async () => (transfer = await sendTransfer(coin, 600n)))

	it('is pending after the broadcast', async () => {
		expect(await readTransaction(transfer.id)).toMatchObject({
			...expectedFields,
			from: SENDER,
			height: null,
			isSuccessful: null
		})
	})

	it('counts in the pending nonce', async () => {
		expect(
			await node.sendQuery('nonce', { address: SENDER }, coin)
		).toEqual({ latest: 0, pending: 1 })
	})

	it('is accepted again while pending', async () => {
		await expect(node.broadcast(transfer.rawTx)).resolves.toBeUndefined()
	})

	it('is accepted again after it is mined', async () => {
		await mineBlock()

		await expect(node.broadcast(transfer.rawTx)).resolves.toBeUndefined()
	})

	it('has a successful receipt after it is mined', async () => {
		await mineBlock()

		expect(await readTransaction(transfer.id)).toMatchObject({
			...expectedFields,
			height: 2,
			isSuccessful: true
		})
	})

	it('credits the recipient', async () => {
		await mineBlock()

		expect(await readBalance(coin, BOB)).toBe(600n)
	})

	it('costs the sender the reported fee', async () => {
		await mineBlock()

		const { fee, value } = await readTransaction(transfer.id)

		expect(await readBalance('ETH', SENDER)).toBe(
			ETH_BALANCE - BigInt(value) - BigInt(fee)
		)
	})

	it('has the signed bytes in the pool and in a block', async () => {
		const pending = await node.sendQuery('raw_transaction', {
			id: transfer.id
		})
		await mineBlock()
		const mined = await node.sendQuery('raw_transaction', {
			id: transfer.id
		})

		expect([pending.rawTx, mined.rawTx]).toEqual([
			transfer.rawTx,
			transfer.rawTx
		])
	})

	it('appears in its block as in a lookup', async () => {
		await mineBlock()
		const transaction = await readTransaction(transfer.id)

		expect(await node.getBlock(2)).toEqual({
			height: 2,
			hash: transaction.blockHash,
			previousHash: (await node.getBlock(1)).hash,
			transactions: [transaction]
		})
	})

	it('is replaced by a transfer with a higher fee', async () => {
		const replacement = await sendTransfer(coin, 300n, {
			original: transfer
		})
		await mineBlock()

		expect(await readTransaction(transfer.id)).toBeNull()
		expect(await readTransaction(replacement.id)).toMatchObject({
			isSuccessful: true
		})
	})

	it('is not replaced at the same fee', async () => {
		await expect(sendTransfer(coin, 300n)).rejects.toMatchObject({
			kind: 'refused',
			message: expect.stringMatching(/underpriced/)
		})
	})

	it('makes the node refuse its nonce after it is mined', async () => {
		await mineBlock()

		await expect(sendTransfer(coin, 300n)).rejects.toMatchObject({
			kind: 'refused',
			message: expect.stringMatching(/nonce too low/)
		})
	})
})

it('reports a reverted token transfer with the amount that it requested', async () => {
	const first = await signTransfer('USDT', USDT_BALANCE)
	const second = await signTransfer('USDT', 1n, { nonce: 1 })
	await node.broadcast(first.rawTx)
	await node.broadcast(second.rawTx)
	await mineBlock()

	expect(await readTransaction(second.id)).toMatchObject({
		height: 2,
		isSuccessful: false,
		tokenTransfers: [{ amount: '1' }]
	})
})

it('refuses to estimate a transfer above the token balance', async () => {
	await expect(signTransfer('USDT', USDT_BALANCE + 1n)).rejects.toMatchObject(
		{ kind: 'refused' }
	)
})

it('refuses a transfer that leaves nothing for the fee', async () => {
	const { fee } = await signTransfer('ETH', 1n)
	const call = createTransferCall({
		coin: 'ETH',
		recipient: BOB,
		amount: ETH_BALANCE
	})
	const { rawTx } = signEthereumTransaction({
		call,
		fee,
		nonce: 0,
		privateKey
	})

	await expect(node.broadcast(rawTx)).rejects.toMatchObject({
		kind: 'refused'
	})
})

it('reports no balance for a token without code', async () => {
	await expect(readBalance('USDC', SENDER)).rejects.toMatchObject({
		kind: 'malformed_reply'
	})
})

it('reads a token history from logs', async () => {
	const { id } = await sendTransfer('USDT', 600n)
	await mineBlock()
	const [mint] = (await node.getBlock(1)).transactions

	expect(
		await listHistoryIds(node, { address: SENDER, coin: 'USDT' })
	).toEqual([id, mint.id])
})
