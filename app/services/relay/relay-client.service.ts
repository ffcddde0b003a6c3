import {
	type ClientFrame,
	NETWORKS,
	type Network,
	type NodeHealth,
	type RelayFrame
} from '@sealpost/core'

import type { AppState } from '@/types/device.type'
import type { Observable } from '@/types/subscription.type'

import { createNodeTracker } from '@/services/nodes/node-tracker'
import type { SessionScope } from '@/services/session/session-scope'

import { createBroadcastMonitor } from './create-broadcast-monitor'
import { createNetworkClock } from './network-clock'
import type {
	ConnectionEvent,
	ConnectionStatus,
	NodePreferences,
	RelayClient
} from './relay-client.type'
import {
	type RelayDependencies,
	createRelayConnection
} from './relay-connection'
import { createRelayEventEmitter } from './relay-event-emitter'
import { type RelayRanking, createRelayRanking } from './relay-ranking'
import { createRelayRequests } from './relay-requests'
import { startNodeRepair } from './start-node-repair'

/** How often networks without a feed are read, and a relay without an ADM node is left. */
const SUPERVISION_INTERVAL_MS = 10_000
/** 12 ADM blocks. Intervals are counted instead of time, which also passes while the app is suspended. */
const MAX_STALLED_INTERVAL_COUNT = 6

export interface RelayClientOptions {
	dependencies: RelayDependencies
	scope: SessionScope
	preferences: Observable<NodePreferences>
	/** By default, the client starts without a known fault. */
	ranking?: RelayRanking
	emitEvent(event: ConnectionEvent): void
}

export interface ManagedRelayClient extends RelayClient {
	/** Connects, and stays connected until `scope` closes. */
	start(): void
	/** Reads the current ping and height of each node. Rejects with `RelayError`. */
	refreshNodeHealth(network: Network): Promise<void>
	/** Checks the connection, or skips the reconnection delay. */
	checkConnection(): void
}

export function createRelayClient({
	dependencies,
	scope,
	preferences,
	ranking = createRelayRanking(dependencies.clock),
	emitEvent
}: RelayClientOptions): ManagedRelayClient {
	const events = createRelayEventEmitter()
	const subscriptions = new Map<string, ClientFrame>()
	const blockHeights = new Map<Network, number>()
	const getRelayUrls = (): readonly string[] =>
		ranking.sortRelayUrls(preferences.getValue().relayUrls)
	const hasOtherRelay = (): boolean => getRelayUrls().length > 1
	const createTracker = () => createNodeTracker(() => preferences.getValue())
	let nodes = createTracker()
	let activeUrls: Partial<Record<Network, string>> = {}
	/** Supervision intervals since the ADM height last rose. */
	let stalledIntervalCount = 0

	const connection = createRelayConnection({
		dependencies,
		scope,
		getRelayUrls,
		onFrame: handleFrame,
		onPong: pong => networkClock.handlePong(pong),
		onStatusChange: handleStatusChange
	})
	const requests = createRelayRequests(connection, scope)
	const networkClock = createNetworkClock(
		connection,
		dependencies.clock,
		scope
	)

	const isConnected = (): boolean => connection.getRelayUrl() !== null
	const isNetworkReachable = (network: Network): boolean =>
		activeUrls[network] !== undefined

	const nodeRepair = startNodeRepair(scope, {
		isNetworkReachable,
		repairNodes
	})

	const broadcastTransaction = createBroadcastMonitor(scope, {
		addListener: events.addListener,
		broadcastTransaction: requests.broadcastTransaction,
		getRelayUrl: connection.getRelayUrl,
		sendQuery: requests.sendQuery,
		hasOtherRelay,
		leaveRelay
	})

	/** Replaces a relay that answers but does not deliver, if `ranking` has an alternative. */
	function leaveRelay(): void {
		const relayUrl = connection.getRelayUrl()
		if (relayUrl !== null && ranking.demoteRelay(relayUrl, getRelayUrls()))
			connection.restart()
	}

	function emitResync(networks: readonly Network[]): void {
		for (const network of networks.filter(isNetworkReachable))
			events.emit('resync', { network })
	}

	function sendSelections(): void {
		for (const frame of nodes.updateSelections())
			connection.sendFrame(frame)
	}

	function publishNodes(): void {
		const previousUrls = activeUrls
		activeUrls = nodes.getActiveUrls()
		emitEvent({
			type: 'connection/nodesChanged',
			payload: {
				nodes: nodes.getReportedNodes(),
				activeNodeUrls: activeUrls
			}
		})
		emitResync(
			NETWORKS.filter(
				network => activeUrls[network] !== previousUrls[network]
			)
		)
	}

	function applyReports(reports: readonly NodeHealth[]): void {
		nodes.recordReports(reports)
		if (!isConnected()) return
		sendSelections()
		publishNodes()
	}

	/** One report is newer than the others, so heights are compared only after reading all again. */
	function handleNodeReport(report: NodeHealth): void {
		nodes.recordReports([report])
		if (!isConnected()) return
		publishNodes()
		scope.runInBackground('rank_nodes', () =>
			refreshNodeHealth(report.network)
		)
	}

	function handleStatusChange(status: ConnectionStatus): void {
		if (status === 'connected') {
			// The selection precedes every other frame, so no disabled node learns an address.
			sendSelections()
			for (const frame of subscriptions.values())
				connection.sendFrame(frame)
		} else {
			nodes = createTracker()
			activeUrls = {}
			blockHeights.clear()
			stalledIntervalCount = 0
			requests.handleDisconnection()
			networkClock.handleDisconnection()
		}
		emitEvent({
			type: 'connection/statusChanged',
			payload: { status, relayUrl: connection.getRelayUrl() }
		})
		if (status === 'connected') publishNodes()
	}

	function handleBlock(network: Network, height: number): void {
		const isReorganization = height <= (blockHeights.get(network) ?? -1)
		blockHeights.set(network, height)
		if (network === 'ADM' && !isReorganization) stalledIntervalCount = 0
		events.emit('block', { network, height })
		if (isReorganization) emitResync([network])
	}

	function handleFrame(frame: Exclude<RelayFrame, { type: 'pong' }>): void {
		switch (frame.type) {
			case 'node': {
				const { id, network, url, isCustom, status, pingMs, height } =
					frame
				return handleNodeReport({
					id,
					network,
					url,
					isCustom,
					status,
					pingMs,
					height
				})
			}
			case 'tx':
				return events.emit('transaction', {
					coin: frame.coin,
					transaction: frame.payload
				})
			case 'block':
				return handleBlock(frame.coin, frame.height)
			default:
				return requests.handleReply(frame)
		}
	}

	function superviseNetworks(): void {
		scope.scheduleTimeout(superviseNetworks, SUPERVISION_INTERVAL_MS)
		if (!isConnected()) return
		const shouldTryOtherRelay =
			hasOtherRelay() &&
			(nodes.hasEnabledNode('ADM') || !nodes.hasFeed('ADM'))
		if (!isNetworkReachable('ADM') && shouldTryOtherRelay)
			return connection.failOver()
		emitResync(NETWORKS.filter(network => !nodes.hasFeed(network)))
		if (nodes.hasFeed('ADM')) stalledIntervalCount += 1
		if (stalledIntervalCount > MAX_STALLED_INTERVAL_COUNT) leaveRelay()
	}

	async function refreshNodeHealth(network: Network): Promise<void> {
		const result = await requests.sendQuery(network, 'node_health', {})
		applyReports(result.nodes)
	}

	async function repairNodes(network: Network): Promise<void> {
		if (!isConnected()) return
		connection.sendFrame(nodes.getSelectionFrame(network))
		emitResync([network])
		await refreshNodeHealth(network)
	}

	function checkConnection(): void {
		if (isConnected()) connection.sendPing()
		else connection.restart()
	}

	function observePreferences(): void {
		let { relayUrls } = preferences.getValue()
		const unsubscribe = preferences.subscribe(nextPreferences => {
			const hasRelayListChanged =
				nextPreferences.relayUrls.join(' ') !== relayUrls.join(' ')
			relayUrls = nextPreferences.relayUrls
			if (hasRelayListChanged) ranking.clearFaults()
			if (
				hasRelayListChanged &&
				connection.getRelayUrl() !== relayUrls[0]
			)
				connection.restart()
			else applyReports([])
		})
		scope.addCleanup(unsubscribe)
	}

	function handleAppState(appState: AppState): void {
		if (appState !== 'active') return
		checkConnection()
		emitResync(NETWORKS)
	}

	return {
		start() {
			observePreferences()
			scope.addCleanup(
				dependencies.connectivity.subscribe(connection.restart)
			)
			scope.addCleanup(dependencies.appState.subscribe(handleAppState))
			superviseNetworks()
			connection.restart()
		},
		refreshNodeHealth,
		subscribeAddress({ coin, address }) {
			const key = `${coin}:${address}`
			if (subscriptions.has(key)) return
			const frame = { type: 'subscribe', coin, address } as const
			subscriptions.set(key, frame)
			if (isConnected()) connection.sendFrame(frame)
		},
		checkConnection,
		isNetworkReachable,
		getRelayUrl: connection.getRelayUrl,
		sendQuery: nodeRepair.observeQueries(requests.sendQuery),
		broadcastTransaction,
		registerPublicKey: requests.registerPublicKey,
		getNetworkTimeMs: networkClock.getNetworkTimeMs,
		addListener: events.addListener
	}
}
