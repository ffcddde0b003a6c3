import { COINS } from '@sealpost/core'
import type { LucideIcon } from 'lucide-react-native'
import Ban from 'lucide-react-native/icons/ban'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'

import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'

import type { Transfer } from '@/types/transfer.type'

import type { Tone } from '@/config/theme.config'

export interface TransferDescription {
	/** "You sent", "Outgoing", "Incoming", "You received" or "Claimed". */
	title: string
	/** Such as "Pending · 7 of 12". */
	statusLabel: string
	tone: Tone
	icon: LucideIcon
	/** Why the transfer failed or is blocked. */
	explanation: string | null
	/** A doubt about a transfer that has not failed. */
	warning: string | null
	/** Props for `ConfirmationProgress`, while a coin with several confirmations is pending. */
	progress: { confirmationCount: number; threshold: number } | null
	/** The chain contradicts the claim, so its amount is struck through. */
	isMismatch: boolean
}

const APPEARANCES = {
	pending: { tone: 'warning', icon: Clock },
	cancelling: { tone: 'warning', icon: Clock },
	blocked: { tone: 'warning', icon: CirclePause },
	confirmed: { tone: 'success', icon: CircleCheck },
	failed: { tone: 'error', icon: CircleAlert },
	not_found: { tone: 'error', icon: CircleAlert },
	mismatch: { tone: 'error', icon: TriangleAlert },
	cancelled: { tone: 'neutral', icon: Ban }
} as const

type StatusKey = keyof typeof APPEARANCES

function getStatusKey({
	status,
	failure,
	replacement,
	isBlocked
}: Transfer): StatusKey {
	if (isBlocked) return 'blocked'
	if (status === 'pending' && replacement === 'cancel') return 'cancelling'
	switch (failure?.code) {
		case 'mismatch':
		case 'not_found':
		case 'cancelled':
			return failure.code
		default:
			return status
	}
}

function getTitleKey({ direction }: Transfer, statusKey: StatusKey) {
	if (statusKey === 'mismatch' || statusKey === 'not_found') return 'claimed'
	if (direction === 'in')
		return statusKey === 'confirmed' ? 'received' : 'incoming'
	return statusKey === 'confirmed' || statusKey === 'pending'
		? 'sent'
		: 'outgoing'
}

/** The only source of a transfer's wording, so that chats and wallets agree. */
export function useDescribeTransfer(): (
	transfer: Transfer
) => TransferDescription {
	const { t } = useTranslation('wallets')
	const { formatFullCoins } = useCoinFormatters()

	function explainStatus({
		failure,
		coin,
		isBlocked,
		replacement
	}: Transfer): string | null {
		if (isBlocked)
			return t(
				replacement === 'cancel'
					? 'transfer.blockedCancellation'
					: 'transfer.blocked'
			)
		if (!failure) return null
		if (failure.code !== 'mismatch')
			return t(`transfer.failures.${failure.code}`)
		return failure.actualAmount === undefined
			? t(`transfer.mismatches.${failure.mismatch}`)
			: t('transfer.actualAmount', {
					amount: formatFullCoins(failure.actualAmount, coin)
				})
	}

	return transfer => {
		const { confirmationCount } = transfer
		const threshold = COINS[transfer.coin].confirmationThreshold
		const statusKey = getStatusKey(transfer)
		const hasProgress = statusKey === 'pending' && threshold > 1
		const hasWarning = transfer.hasTimeWarning && !transfer.failure
		return {
			...APPEARANCES[statusKey],
			title: t(`transfer.titles.${getTitleKey(transfer, statusKey)}`),
			statusLabel: hasProgress
				? t('transfer.progress', { confirmationCount, threshold })
				: t(`transfer.statuses.${statusKey}`),
			explanation: explainStatus(transfer),
			warning: hasWarning ? t('transfer.timeWarning') : null,
			progress: hasProgress ? { confirmationCount, threshold } : null,
			isMismatch: statusKey === 'mismatch'
		}
	}
}
