import {
	COINS,
	type ChainTransaction,
	type QueryParams,
	type QueryResult
} from '@sealpost/core'

import type { ChainBlock } from '../adapters/node-adapter.type'
import type { NodePool } from '../nodes/node-pool'
import { IN_SYNC_LAG_BLOCKS } from '../nodes/rank-nodes'
import { requestWithFailover } from '../nodes/request-with-failover'
import type { UpstreamNode } from '../nodes/upstream-node'
import type { RelayContext } from '../relay-context.type'

import { createChainFollower } from './chain-follower'
import { createRecentBlocks } from './recent-blocks'

/** A full UTXO block takes many requests, so hedging it after the usual delay would only double them. */
const UTXO_BLOCK_HEDGE_FACTOR = 15

interface NetworkFeedOptions {
	pool: NodePool
	onPoolTransaction(transaction: ChainTransaction): void
	onBlock(block: ChainBlock): void
}

/** Follows one network through one operator node at a time, the source. */
export interface NetworkFeed {
	/** Resolves after the first attempt to load the recent blocks. */
	start(): Promise<void>
	stop(): void
	/** Replaces the source if it is offline or behind. */
	updateSource(): void
	getHeight(): number | undefined
	/** Returns `null` when the stored blocks do not cover the range or are behind the network. */
	readHistoryRange(
		params: QueryParams<'history_range'>
	): QueryResult<'history_range'> | null
}

export function createNetworkFeed(
	{ pool, onPoolTransaction, onBlock }: NetworkFeedOptions,
	context: RelayContext
): NetworkFeed {
	const { limits, intervals } = context
	const recentBlocks = createRecentBlocks(limits.recentBlockCount)
	const follower = createChainFollower({
		recentBlocks,
		preloadBlockCount: pool.network === 'ADM' ? limits.recentBlockCount : 1,
		fetchBlock,
		onBlock
	})
	let source: { node: UpstreamNode; closeFeed?: () => void } | null = null
	let disconnectedNode: UpstreamNode | null = null
	let pollTimer: ReturnType<typeof setInterval> | null = null

	async function fetchBlock(height: number): Promise<ChainBlock | null> {
		const isUtxo = COINS[pool.network].family === 'utxo'
		const otherNodes = pool
			.getRankedNodes()
			.filter(node => node !== source?.node)
		const outcome = await requestWithFailover({
			nodes: source ? [source.node, ...otherNodes] : otherNodes,
			hedgeDelayMs:
				intervals.hedgeDelayMs * (isUtxo ? UTXO_BLOCK_HEDGE_FACTOR : 1),
			sendAttempt: node => node.fetchBlock(height)
		})
		return outcome.isAnswered ? outcome.value : null
	}

	function isInSync(height: number | null | undefined): boolean {
		return (
			typeof height === 'number' &&
			height >= pool.getTipHeight() - IN_SYNC_LAG_BLOCKS
		)
	}

	function closeSource(): void {
		const closeFeed = source?.closeFeed
		source = null
		closeFeed?.()
	}

	function openSource(node: UpstreamNode): void {
		const openedSource: NonNullable<typeof source> = { node }
		source = openedSource
		openedSource.closeFeed = node.adapter.openFeed?.({
			onPoolTransaction(transaction) {
				if (source === openedSource) onPoolTransaction(transaction)
			},
			onHeight(height) {
				if (source === openedSource) void follower.verifyHeight(height)
			},
			onClose() {
				if (source !== openedSource) return
				// The next poll reconnects, which bounds the rate of connection attempts.
				closeSource()
				disconnectedNode = node
				void node.health.checkHealth()
			}
		})
	}

	function updateSource(): void {
		if (pollTimer === null || isInSync(source?.node.health.state.height))
			return
		closeSource()
		const nodes = pool
			.getRankedNodes()
			.filter(node => isInSync(node.health.state.height))
		const node =
			nodes.find(candidate => candidate !== disconnectedNode) ?? nodes[0]
		if (!node) return
		openSource(node)
		void pollNode(node)
	}

	/** Polling also runs beside a push connection, which can go silent without closing. */
	async function pollNode(node: UpstreamNode): Promise<void> {
		const previousHeight = node.health.state.height ?? 0
		await node.health.checkHealth()
		const { height } = node.health.state
		if (height === null) return
		if (height < previousHeight) await follower.verifyHeight(height)
		else await follower.followHeight(pool.getTipHeight())
	}

	function pollSource(): void {
		if (source) void pollNode(source.node).then(updateSource)
		else updateSource()
	}

	return {
		async start() {
			pollTimer = setInterval(pollSource, intervals.blockPollMs)
			const height = pool.getRankedNodes()[0]?.health.state.height
			const initialLoad =
				typeof height === 'number'
					? follower.followHeight(height)
					: undefined
			updateSource()
			await initialLoad
		},
		stop() {
			if (pollTimer !== null) clearInterval(pollTimer)
			pollTimer = null
			closeSource()
		},
		updateSource,
		getHeight: recentBlocks.getTipHeight,
		readHistoryRange: params =>
			isInSync(recentBlocks.getTipHeight())
				? recentBlocks.readHistoryRange(params)
				: null
	}
}
