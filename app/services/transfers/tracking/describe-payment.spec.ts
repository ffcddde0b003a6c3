import { COINS } from '@sealpost/core'

import { describePayment } from './describe-payment'

function createUtxoTransaction(inputs, outputs) {
	const toEntry = ([address, amount]) => ({ address, amount: String(amount) })
	return {
		family: 'utxo',
		inputs: inputs.map(toEntry),
		outputs: outputs.map(toEntry)
	}
}

function createTokenTransaction({
	contract = COINS.USDT.contract,
	from = 'other',
	to = 'own',
	amount = '5',
	isSuccessful = true
}) {
	return {
		family: 'ethereum',
		from: 'other',
		to: contract,
		value: '0',
		isSuccessful,
		tokenTransfers: [{ contract, from, to, amount }]
	}
}

it('excludes the change and the fee from a sent amount', () => {
	const transaction = createUtxoTransaction(
		[['own', 100]],
		[
			['other', 30],
			['own', 60]
		]
	)

	expect(describePayment('BTC', 'own', transaction)).toEqual({
		direction: 'out',
		amount: '30',
		fromAddress: 'own',
		toAddress: 'other'
	})
})

it('adds up the own outputs of a received payment', () => {
	const transaction = createUtxoTransaction(
		[['other', 100]],
		[
			['own', 30],
			['own', 5],
			['other', 60]
		]
	)

	expect(describePayment('BTC', 'own', transaction)).toMatchObject({
		direction: 'in',
		amount: '35',
		fromAddress: 'other'
	})
})

it('reports the net amount of a transaction with foreign inputs', () => {
	const transaction = createUtxoTransaction(
		[
			['own', 100],
			['other', 900]
		],
		[
			['third', 950],
			['own', 40]
		]
	)

	expect(describePayment('BTC', 'own', transaction)).toMatchObject({
		direction: 'out',
		amount: '60'
	})
})

it('reports a coinbase payout as received', () => {
	expect(
		describePayment('BTC', 'own', createUtxoTransaction([], [['own', 50]]))
	).toMatchObject({ direction: 'in', amount: '50', fromAddress: null })
})

it('hides a transfer of another contract', () => {
	expect(
		describePayment(
			'USDT',
			'own',
			createTokenTransaction({ contract: `0x${'1'.repeat(40)}` })
		)
	).toBeNull()
})

it('hides a zero-amount transfer that names the own address as its sender', () => {
	expect(
		describePayment(
			'USDT',
			'own',
			createTokenTransaction({ from: 'own', to: 'other', amount: '0' })
		)
	).toBeNull()
})

it('hides a reverted incoming transfer', () => {
	expect(
		describePayment(
			'USDT',
			'own',
			createTokenTransaction({ isSuccessful: false })
		)
	).toBeNull()
})
