import type { Coin } from '@sealpost/core'

import type { CoinNetwork } from '@/types/wallet.type'

import type { TransferContext } from '../transfer-context.type'
import type { CoinRecord } from '../transfer-record.type'
import { TRACKING_RULES } from '../transfer.constant'

import {
	type CheckScheduler,
	type NextCheck,
	createCheckScheduler
} from './check-scheduler'
import { checkTransfer } from './check-transfer'
import { markBlockedTransfers } from './mark-blocked-transfers'

type RecordReference = Pick<CoinRecord, 'id' | 'network'>

/** Follows every transfer of another coin than ADM until its outcome is final. */
export interface TransferTracker {
	start(): void
	requestCheck(record: RecordReference): void
	/** Resolves after the check, and rejects when it fails. */
	runCheck(record: RecordReference): Promise<void>
	resumeBacklog(network: CoinNetwork): void
}

export function createTransferTracker(
	context: TransferContext,
	onBalanceChange: (coin: Coin) => void
): TransferTracker {
	const { relay, scope } = context
	const createScheduler = (network: CoinNetwork): CheckScheduler =>
		createCheckScheduler(context, network, checkAndReport)
	const schedulers: Record<CoinNetwork, CheckScheduler> = {
		BTC: createScheduler('BTC'),
		ETH: createScheduler('ETH'),
		DOGE: createScheduler('DOGE'),
		DASH: createScheduler('DASH')
	}

	function requestCheck({ id, network }: RecordReference): void {
		schedulers[network].requestCheck(id)
	}

	async function checkAndReport(id: string): Promise<NextCheck> {
		const {
			record,
			hasInclusionChanged,
			awaitsBlocks,
			conflictingRecords
		} = await checkTransfer(context, id)
		conflictingRecords.forEach(requestCheck)
		if (record && hasInclusionChanged) onBalanceChange(record.coin)
		if (record?.origin === 'signed' && record.network === 'ETH')
			await markBlockedTransfers(context, record.walletAddress)
		if (!record?.tracking) return 'never'
		if (record.status === 'confirmed' && record.height !== null) {
			const { finalityDepth } = TRACKING_RULES[record.network]
			return {
				minedHeight: record.height,
				finalHeight: record.height + finalityDepth - 1
			}
		}
		// Ethereum has five blocks a minute, too many for a transfer that has already failed.
		const followsBlocks =
			record.tracking === 'active' || record.network !== 'ETH'
		return awaitsBlocks && followsBlocks ? 'after_block' : 'after_delay'
	}

	return {
		start() {
			scope.addCleanup(
				relay.addListener('block', ({ height, network }) => {
					if (network !== 'ADM')
						schedulers[network].handleBlock(height)
				})
			)
			scope.addCleanup(
				relay.addListener('resync', ({ network }) => {
					if (network !== 'ADM') schedulers[network].handleResync()
				})
			)
		},
		requestCheck,
		runCheck: ({ id, network }) => schedulers[network].runCheck(id),
		resumeBacklog: network => schedulers[network].resumeBacklog()
	}
}
