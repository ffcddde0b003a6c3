import { COINS } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/ui/AppText'
import Card from '@/components/ui/Card'
import Divider from '@/components/ui/Divider'
import AmountRow from '@/components/wallet/AmountRow'
import FullAddress from '@/components/wallet/FullAddress'
import PartnerRow from '@/components/wallet/PartnerRow'
import SummaryRow from '@/components/wallet/SummaryRow'

import { useFormatters } from '@/hooks/useFormatters'

import type { Transfer } from '@/types/transfer.type'

import CopyableValue from './CopyableValue'

const TransferFacts: FC<{ transfer: Transfer }> = ({ transfer }) => {
	const { t } = useTranslation(['wallets', 'send'])
	const { formatDateTime, formatInteger } = useFormatters()
	const { coin, comment, fee, hash, height, partnerAddress } = transfer
	const { network } = COINS[coin]
	const isFeeMaximum = network === 'ETH' && height === null

	const renderAddress = (role: 'from' | 'to', address: string | null) =>
		address !== null && (
			<CopyableValue
				label={t(`transfer.fields.${role}`)}
				copyLabel={t(`transfer.copy.${role}`)}
				value={address}
			>
				<FullAddress coin={coin} address={address} />
			</CopyableValue>
		)

	return (
		<Card>
			{partnerAddress !== null && (
				<PartnerRow
					label={t('transfer.fields.chat')}
					address={partnerAddress}
				/>
			)}
			{comment !== '' && (
				<SummaryRow
					label={t('transfer.fields.comment')}
					value={comment}
					isMultiline
				/>
			)}
			<SummaryRow
				label={t('transfer.fields.date')}
				value={formatDateTime(transfer.timeMs)}
			/>
			<SummaryRow
				label={t('send:summary.network')}
				value={COINS[network].name}
			/>
			{fee !== null && (
				<AmountRow
					label={t(
						isFeeMaximum
							? 'send:summary.maxFee'
							: 'send:summary.fee'
					)}
					coin={network}
					amount={fee}
				/>
			)}
			{height !== null && (
				<SummaryRow
					label={t('transfer.fields.block')}
					value={formatInteger(height)}
				/>
			)}
			<Divider />
			{renderAddress('from', transfer.fromAddress)}
			{renderAddress('to', transfer.toAddress)}
			{hash !== null && (
				<CopyableValue
					label={t('transfer.fields.hash')}
					copyLabel={t('transfer.copy.hash')}
					value={hash}
				>
					<AppText variant='mono'>{hash}</AppText>
				</CopyableValue>
			)}
		</Card>
	)
}

export default TransferFacts
