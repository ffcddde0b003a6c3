import { COINS, type Network } from '@sealpost/core'

import type { SessionScope } from '@/services/session/session-scope'

import { MINUTE_MS } from '@/config/time.constant'

import type { RelayClient } from './relay-client.type'

type Stage = 'pool' | 'block'

/** How long after its reply to a broadcast a relay may lack it in a pool, and then in a block. */
const DELIVERY_TIMEOUTS_MS: Record<Network, Record<Stage, number>> = {
	// A node accepts a message for at least 5 s, within which the next relay has to receive it.
	ADM: { pool: 1000, block: MINUTE_MS },
	BTC: { pool: 20_000, block: 60 * MINUTE_MS },
	ETH: { pool: 20_000, block: 3 * MINUTE_MS },
	DOGE: { pool: 20_000, block: 10 * MINUTE_MS },
	DASH: { pool: 20_000, block: 20 * MINUTE_MS }
}

/** Longer than an ADM node takes to apply a block, during which it finds none of the block's transactions. */
const LOOKUP_INTERVAL_MS = 500

type BroadcastTransaction = RelayClient['broadcastTransaction']
type Broadcast = Parameters<BroadcastTransaction>[0]

interface Delivery extends Broadcast {
	relayUrl: string
	/** The last push or lookup of the transaction; `null` while the relay shows none. */
	report: { height: number | null } | null
}

interface MonitoredClient extends Pick<
	RelayClient,
	'addListener' | 'broadcastTransaction' | 'getRelayUrl' | 'sendQuery'
> {
	hasOtherRelay(): boolean
	leaveRelay(): void
}

/**
 * Wraps `broadcastTransaction`, and calls `leaveRelay` when the relay does not
 * deliver a transaction in time. Its reply is ignored, since a relay can
 * acknowledge or reject a transaction that it sent to no node.
 */
export function createBroadcastMonitor(
	scope: SessionScope,
	client: MonitoredClient
): BroadcastTransaction {
	/** By the result of `getDeliveryKey`. */
	const deliveries = new Map<string, Delivery>()

	/** Outside ADM a later transaction can replace an earlier one, so only the latest is monitored. */
	function getDeliveryKey({ coin, id }: Omit<Broadcast, 'rawTx'>): string {
		return coin === 'ADM' ? id : COINS[coin].network
	}

	const isMonitored = (delivery: Delivery): boolean =>
		deliveries.get(getDeliveryKey(delivery)) === delivery &&
		client.getRelayUrl() === delivery.relayUrl

	const hasReached = ({ report }: Delivery, stage: Stage) =>
		report !== null && (stage === 'pool' || report.height !== null)

	/** Looks the transaction up shortly before the timeout of `stage` and at it, unless it was pushed. */
	async function waitForStage(
		delivery: Delivery,
		stage: Stage
	): Promise<void> {
		const { coin, id } = delivery
		const timeoutMs = DELIVERY_TIMEOUTS_MS[COINS[coin].network][stage]
		for (const delayMs of [
			timeoutMs - LOOKUP_INTERVAL_MS,
			LOOKUP_INTERVAL_MS
		]) {
			await scope.waitForDelay(delayMs)
			if (!isMonitored(delivery) || hasReached(delivery, stage)) return
			delivery.report = await client
				.sendQuery(coin, 'transaction', { id })
				.then(({ transaction }) => transaction)
				.catch(() => null)
		}
	}

	async function monitorDelivery(delivery: Delivery): Promise<void> {
		for (const stage of ['pool', 'block'] as const) {
			await waitForStage(delivery, stage)
			if (!isMonitored(delivery)) return
			if (!hasReached(delivery, stage)) return client.leaveRelay()
		}
	}

	client.addListener('transaction', ({ coin, transaction }) => {
		const { id } = transaction
		const delivery = deliveries.get(getDeliveryKey({ coin, id }))
		if (delivery?.id === id) delivery.report = transaction
	})

	return broadcast => {
		const key = getDeliveryKey(broadcast)
		const relayUrl = client.getRelayUrl()
		const previous = deliveries.get(key)
		const isRepeat = previous?.id === broadcast.id && isMonitored(previous)
		const outcome = client.broadcastTransaction(broadcast)
		if (relayUrl === null || isRepeat || !client.hasOtherRelay())
			return outcome

		const delivery = { ...broadcast, relayUrl, report: null }
		deliveries.set(key, delivery)
		scope.runInBackground('monitor_broadcast', async () => {
			await outcome
			await monitorDelivery(delivery)
			if (deliveries.get(key) === delivery) deliveries.delete(key)
		})
		return outcome
	}
}
