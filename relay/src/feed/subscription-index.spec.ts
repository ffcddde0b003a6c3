import { COINS } from '@sealpost/core'

import {
	ALICE,
	BOB,
	CAROL,
	createAdmTransaction
} from '../test-support/create-transactions'

import { createSubscriptionIndex } from './subscription-index'

const SENDER = `0x${'Aa'.repeat(20)}`
const RECIPIENT = `0x${'Bb'.repeat(20)}`

const createTokenTransaction = contract => ({
	family: 'ethereum',
	id: '0x01',
	height: 7,
	from: SENDER,
	to: contract,
	tokenTransfers: [{ contract, from: SENDER, to: RECIPIENT, amount: '1' }]
})

function createSubscriber(index, ...subscriptions) {
	const frames = []
	const subscriber = {
		frames,
		sendText: text => frames.push(JSON.parse(text))
	}
	for (const [coin, address] of subscriptions)
		index.addSubscription(subscriber, coin, address)
	return subscriber
}

let index
beforeEach(() => {
	index = createSubscriptionIndex(10)
})

it('sends an ADM transaction to its sender and its recipient only', () => {
	const subscribers = [ALICE, BOB, CAROL].map(address =>
		createSubscriber(index, ['ADM', address])
	)

	index.publishTransaction('ADM', createAdmTransaction())

	expect(subscribers.map(({ frames }) => frames.length)).toEqual([1, 1, 0])
})

it('sends one frame to a subscriber of several involved addresses', () => {
	const { frames } = createSubscriber(
		index,
		['ADM', ALICE],
		['ADM', BOB],
		['ADM', BOB]
	)

	index.publishTransaction('ADM', createAdmTransaction())

	expect(frames).toHaveLength(1)
})

it('matches the inputs and outputs of a UTXO transaction on its own network', () => {
	const subscriptions = [
		['BTC', 'input'],
		['BTC', 'output'],
		['DOGE', 'output'],
		['BTC', 'null']
	]
	const subscribers = subscriptions.map(subscription =>
		createSubscriber(index, subscription)
	)

	index.publishTransaction('BTC', {
		family: 'utxo',
		id: '01',
		height: 7,
		inputs: [{ address: 'input' }],
		outputs: [{ address: null }, { address: 'output' }]
	})

	expect(subscribers.map(({ frames }) => frames.length)).toEqual([1, 1, 0, 0])
})

it.each([
	['sender', SENDER, ['ETH', 'USDT']],
	['recipient', RECIPIENT, ['USDT']],
	['recipient in lower case', RECIPIENT.toLowerCase(), ['USDT']]
])(
	'sends a token transfer to its %s under each coin that it moves',
	(_title, address, expectedCoins) => {
		const { frames } = createSubscriber(
			index,
			['ETH', address],
			['USDT', address],
			['DAI', address]
		)

		index.publishTransaction(
			'ETH',
			createTokenTransaction(COINS.USDT.contract)
		)

		expect(frames.map(({ coin }) => coin)).toEqual(expectedCoins)
	}
)

it('ignores a transfer of an unsupported token', () => {
	const { frames } = createSubscriber(
		index,
		['ETH', RECIPIENT],
		['USDT', RECIPIENT]
	)

	index.publishTransaction(
		'ETH',
		createTokenTransaction(`0x${'11'.repeat(20)}`)
	)

	expect(frames).toEqual([])
})

it('sends one block frame per network, to the subscribers of its coins', () => {
	const tokenSubscriber = createSubscriber(
		index,
		['USDT', SENDER],
		['DAI', SENDER]
	)
	const admSubscriber = createSubscriber(index, ['ADM', ALICE])

	index.publishBlock('ETH', { height: 7, transactions: [] })

	expect([tokenSubscriber.frames, admSubscriber.frames]).toEqual([
		[{ type: 'block', coin: 'ETH', height: 7 }],
		[]
	])
})

it('removes one subscriber of an address and keeps the other', () => {
	const subscribers = [
		createSubscriber(index, ['ADM', BOB]),
		createSubscriber(index, ['ADM', BOB])
	]

	index.removeSubscriber(subscribers[0])
	index.publishBlock('ADM', {
		height: 7,
		transactions: [createAdmTransaction()]
	})

	expect(subscribers.map(({ frames }) => frames.length)).toEqual([0, 2])
})
