import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import FailureNotice from '@/components/wallet/FailureNotice'

import { useAppNavigation } from '@/hooks/useAppNavigation'

import type { QuotedTransfer } from './useQuotedTransfer'

/** Says why the transfer cannot be sent although its fields may be valid. */
const BlockerNotice: FC<{ transfer: QuotedTransfer }> = ({
	transfer: { quote, hasFailed, isReachable, refreshQuote }
}) => {
	const { t } = useTranslation('send')
	const navigation = useAppNavigation()
	// The connection banner explains an unreachable network.
	if (!isReachable) return null
	if (hasFailed)
		return <FailureNotice failure='unexpected' onRetry={refreshQuote} />

	const blocker = quote?.blocker ?? null
	switch (blocker) {
		// `AddressRecordNotice` explains the last two, and offers the publication.
		case null:
		case 'own_address_unpublished':
		case 'own_address_confirming':
			return null
		case 'insufficient_message_fee':
			return (
				<FailureNotice failure={blocker} tone='warning'>
					<Button
						label={t('getAdm')}
						size='small'
						onPress={() =>
							navigation.navigate('Receive', { coin: 'ADM' })
						}
					/>
				</FailureNotice>
			)
		case 'blocked_transfer':
		case 'partner_address_missing':
		case 'partner_key_missing':
		case 'transaction_too_large':
			return <FailureNotice failure={blocker} tone='warning' />
		default:
			return <FailureNotice failure={blocker} onRetry={refreshQuote} />
	}
}

export default BlockerNotice
