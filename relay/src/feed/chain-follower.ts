import type { ChainBlock } from '../adapters/node-adapter.type'

import type { RecentBlocks } from './recent-blocks'

const PRELOAD_BATCH_SIZE = 10

interface ChainFollowerOptions {
	recentBlocks: RecentBlocks
	/** Blocks up to the first reported height that are stored without being announced. */
	preloadBlockCount: number
	/** Resolves with `null` when no node supplies the block. */
	fetchBlock(height: number): Promise<ChainBlock | null>
	onBlock(block: ChainBlock): void
}

export interface ChainFollower {
	/** Announces every block up to `height`. After a failure, the next call resumes. */
	followHeight(height: number): Promise<void>
	/** Like `followHeight`, and also compares an already stored block at `height` by hash. */
	verifyHeight(height: number): Promise<void>
}

export function createChainFollower({
	recentBlocks,
	preloadBlockCount,
	fetchBlock,
	onBlock
}: ChainFollowerOptions): ChainFollower {
	let startHeight: number | undefined
	let requestedHeight: number | undefined
	let heightToVerify: number | undefined
	let isSynchronizing = false

	async function preloadAncestors(startBlock: ChainBlock): Promise<void> {
		const heights = Array.from(
			{ length: preloadBlockCount - 1 },
			(_, index) => startBlock.height - 1 - index
		).filter(height => height > 0)
		while (heights.length > 0) {
			const blocks = await Promise.all(
				heights.splice(0, PRELOAD_BATCH_SIZE).map(fetchBlock)
			)
			if (
				!blocks.every(
					block => block && recentBlocks.prependBlock(block)
				)
			)
				return
		}
	}

	/** The block at `height`, preceded by its ancestors that differ from the stored ones. */
	async function fetchBranch(height: number): Promise<ChainBlock[] | null> {
		const branch: ChainBlock[] = []
		let block = await fetchBlock(height)
		while (block) {
			branch.unshift(block)
			const storedParentHash = recentBlocks.getBlockHash(block.height - 1)
			if (
				storedParentHash === undefined ||
				storedParentHash === block.previousHash
			)
				return branch
			const parent = await fetchBlock(block.height - 1)
			block = parent?.hash === block.previousHash ? parent : null
		}
		return null
	}

	async function importHeight(height: number): Promise<boolean> {
		const branch = await fetchBranch(height)
		if (!branch) return false
		for (const block of branch) {
			if (recentBlocks.getBlockHash(block.height) === block.hash) continue
			recentBlocks.appendBlock(block)
			onBlock(block)
		}
		return true
	}

	async function synchronizeBlocks(
		firstHeight: number,
		targetHeight: number
	): Promise<void> {
		if (recentBlocks.getTipHeight() === undefined) {
			const startBlock = await fetchBlock(firstHeight)
			if (!startBlock) return
			recentBlocks.appendBlock(startBlock)
			await preloadAncestors(startBlock)
		}
		const suspectHeight = heightToVerify
		heightToVerify = undefined
		if (suspectHeight !== undefined) await importHeight(suspectHeight)

		const tipHeight = recentBlocks.getTipHeight() ?? firstHeight
		for (let height = tipHeight + 1; height <= targetHeight; height += 1) {
			if (!(await importHeight(height))) return
		}
	}

	async function followHeight(height: number): Promise<void> {
		startHeight = Math.min(startHeight ?? height, height)
		requestedHeight = Math.max(requestedHeight ?? height, height)
		if (isSynchronizing) return
		isSynchronizing = true
		try {
			while (requestedHeight !== undefined) {
				const targetHeight: number = requestedHeight
				requestedHeight = undefined
				await synchronizeBlocks(startHeight, targetHeight)
			}
		} finally {
			isSynchronizing = false
		}
	}

	function verifyHeight(height: number): Promise<void> {
		if (recentBlocks.getBlockHash(height) !== undefined)
			heightToVerify = height
		return followHeight(height)
	}

	return { followHeight, verifyHeight }
}
