import { COINS, type Coin } from '@sealpost/core'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import PinPrompt from '@/components/pin/PinPrompt'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { useAppSelector } from '@/hooks/useStore'

import { selectIsNetworkReachable } from '@/store/connection/connection.selector'

import FailureStep from './FailureStep'
import { useCoinFormatters } from './useCoinFormatters'
import type { Submission } from './useSubmission'

interface SubmissionPromptProps {
	coin: Coin
	title: string
	hint?: string
	/** Base units of the network's coin. It replaces `hint` where the summary's fee is likely to be scrolled out of view. */
	fee: string | null
	submission: Submission
	onSubmit(pin: string): Promise<void>
	/** Leaves the prompt after a failure. */
	onBack(): void
}

/** The PIN pad that authorizes a `Submission`, or the reason why that failed, for the `footer` of a sheet. */
const SubmissionPrompt: FC<SubmissionPromptProps> = ({
	coin,
	title,
	hint,
	fee,
	submission: { isSending, failure },
	onSubmit,
	onBack
}) => {
	const { t } = useTranslation('send')
	const { formatFullCoins } = useCoinFormatters()
	const isLargeFont = useIsLargeFont()
	const hasLittleRoom = useIsShortWindow() || isLargeFont
	const { network } = COINS[coin]
	const feeText =
		fee &&
		t(network === 'ETH' ? 'review.maxFee' : 'review.fee', {
			fee: formatFullCoins(fee, network)
		})
	const isReachable = useAppSelector(state =>
		selectIsNetworkReachable(state, network)
	)

	if (failure) return <FailureStep failure={failure} onBack={onBack} />

	return (
		<PinPrompt
			title={isSending ? t('review.sending') : title}
			hint={hasLittleRoom && feeText ? feeText : hint}
			isDisabled={!isReachable}
			blocker={
				isReachable || isSending
					? undefined
					: { message: t('review.offline'), icon: WifiOff }
			}
			onSubmit={onSubmit}
		/>
	)
}

export default SubmissionPrompt
