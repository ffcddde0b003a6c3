import { Transaction, authorization } from 'micro-eth-signer'

import { describeCorruptReplies } from '../coins/test-support/corrupt-replies'
import { useStubNode } from '../coins/test-support/stub-node'

import { formatQuantity } from './ethereum-reply.schema'
import { ALICE, createWord } from './test-support/stub-chain'

const PRIVATE_KEY = new Uint8Array(32).fill(1)
const CALL = {
	chainId: 1n,
	nonce: 0n,
	to: ALICE,
	value: 5n,
	data: '0x00ff',
	gasLimit: 90_000n
}
const DYNAMIC_FEE = {
	maxFeePerGas: 2_000_000_000n,
	maxPriorityFeePerGas: 1_000_000_000n
}
const accessList = [{ address: ALICE, storageKeys: [createWord(1)] }]
const delegation = { chainId: 1n, address: ALICE, nonce: 0n }

/** Indexed by the type's number. */
const TYPE_FIELDS = [
	{ type: 'legacy', gasPrice: 2_000_000_000n },
	{ type: 'eip2930', gasPrice: 2_000_000_000n, accessList },
	{ type: 'eip1559', ...DYNAMIC_FEE },
	{
		type: 'eip4844',
		...DYNAMIC_FEE,
		maxFeePerBlobGas: 1n,
		blobVersionedHashes: [`0x01${'00'.repeat(31)}`]
	},
	{
		type: 'eip7702',
		...DYNAMIC_FEE,
		authorizationList: [authorization.sign(delegation, PRIVATE_KEY)]
	}
]

function signTransaction(typeNumber) {
	const transaction = Transaction.prepare({
		...CALL,
		...TYPE_FIELDS[typeNumber]
	}).signBy(PRIVATE_KEY, false)
	const { gasLimit, data, yParity, ...fields } = transaction.raw
	const recovery = typeNumber === 0 ? { v: 37 + yParity } : { yParity }
	const json = JSON.stringify(
		{
			...fields,
			...recovery,
			type: typeNumber,
			gas: gasLimit,
			input: data
		},
		(_, value) =>
			['bigint', 'number'].includes(typeof value)
				? formatQuantity(value)
				: value
	)
	return {
		id: transaction.hash,
		rawTx: transaction.toHex(),
		reply: JSON.parse(json)
	}
}

const { id, reply } = signTransaction(2)
const node = useStubNode('ETH', () => ({ eth_getTransactionByHash: reply }))

it.each([0, 1, 2, 3, 4])(
	'rebuilds the signed bytes of type %i',
	async typeNumber => {
		const transaction = signTransaction(typeNumber)
		node.routes.eth_getTransactionByHash = transaction.reply

		expect(
			await node.sendQuery('raw_transaction', { id: transaction.id })
		).toEqual({ rawTx: transaction.rawTx })
	}
)

it('is null for an unknown transaction', async () => {
	node.routes.eth_getTransactionByHash = null

	expect(await node.sendQuery('raw_transaction', { id })).toEqual({
		rawTx: null
	})
})

it('rejects fields that do not hash to the id', async () => {
	node.routes.eth_getTransactionByHash = { ...reply, value: '0x6' }

	await expect(
		node.sendQuery('raw_transaction', { id })
	).rejects.toMatchObject({ kind: 'malformed_reply' })
})

describeCorruptReplies(node, {
	raw_transaction: () => node.sendQuery('raw_transaction', { id })
})
