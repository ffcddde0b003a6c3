import {
	COINS,
	type ChainTransaction,
	type Coin,
	type Network,
	type RelayFrame
} from '@sealpost/core'

import type { ChainBlock } from '../adapters/node-adapter.type'

import { listInvolvedAddresses } from './list-involved-addresses'

export interface Subscriber {
	sendText(text: string): void
}

export interface SubscriptionIndex {
	/** Idempotent. Returns `false` when the subscription would exceed the subscriber's limit. */
	addSubscription(
		subscriber: Subscriber,
		coin: Coin,
		address: string
	): boolean
	removeSubscriber(subscriber: Subscriber): void
	publishTransaction(network: Network, transaction: ChainTransaction): void
	publishBlock(network: Network, block: ChainBlock): void
}

function getSubscriptionKey(coin: Coin, address: string): string {
	const isCaseInsensitive = COINS[coin].family === 'ethereum'
	return [coin, isCaseInsensitive ? address.toLowerCase() : address].join(':')
}

export function publishFrame(
	subscribers: Iterable<Subscriber>,
	frame: RelayFrame
): void {
	const text = JSON.stringify(frame)
	for (const subscriber of subscribers) subscriber.sendText(text)
}

export function createSubscriptionIndex(
	maxSubscriptions: number
): SubscriptionIndex {
	// Most keys have one subscriber, and a one-element array is far smaller than a `Set`.
	const subscribersByKey = new Map<string, Subscriber[]>()
	const subscribersByNetwork = new Map<Network, Set<Subscriber>>()
	const keysBySubscriber = new Map<Subscriber, string[]>()

	function addSubscription(
		subscriber: Subscriber,
		coin: Coin,
		address: string
	): boolean {
		const key = getSubscriptionKey(coin, address)
		const keys = keysBySubscriber.get(subscriber) ?? []
		if (keys.includes(key)) return true
		if (keys.length >= maxSubscriptions) return false
		keys.push(key)
		keysBySubscriber.set(subscriber, keys)

		const subscribers = subscribersByKey.get(key)
		if (subscribers) subscribers.push(subscriber)
		else subscribersByKey.set(key, [subscriber])

		const { network } = COINS[coin]
		subscribersByNetwork.set(
			network,
			(subscribersByNetwork.get(network) ?? new Set()).add(subscriber)
		)
		return true
	}

	function removeSubscriber(subscriber: Subscriber): void {
		for (const key of keysBySubscriber.get(subscriber) ?? []) {
			const subscribers = subscribersByKey.get(key) ?? []
			subscribers.splice(subscribers.indexOf(subscriber), 1)
			if (subscribers.length === 0) subscribersByKey.delete(key)
		}
		keysBySubscriber.delete(subscriber)
		for (const subscribers of subscribersByNetwork.values())
			subscribers.delete(subscriber)
	}

	function publishTransaction(
		network: Network,
		transaction: ChainTransaction
	): void {
		const { id, height } = transaction
		for (const [coin, addresses] of listInvolvedAddresses(
			network,
			transaction
		)) {
			const subscribers = addresses.flatMap(
				address =>
					(address === null
						? undefined
						: subscribersByKey.get(
								getSubscriptionKey(coin, address)
							)) ?? []
			)
			if (subscribers.length === 0) continue
			publishFrame(new Set(subscribers), {
				type: 'tx',
				id,
				coin,
				height,
				payload: transaction
			})
		}
	}

	function publishBlock(
		network: Network,
		{ height, transactions }: ChainBlock
	): void {
		for (const transaction of transactions)
			publishTransaction(network, transaction)
		publishFrame(subscribersByNetwork.get(network) ?? [], {
			type: 'block',
			coin: network,
			height
		})
	}

	return {
		addSubscription,
		removeSubscriber,
		publishTransaction,
		publishBlock
	}
}
