import { COINS, type Coin } from '@sealpost/core'
import Lock from 'lucide-react-native/icons/lock'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Avatar from '@/components/ui/Avatar'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Skeleton from '@/components/ui/Skeleton'

import { usePartner } from '@/hooks/usePartner'

import type { TransferQuote } from '@/types/transfer.type'

import { shortenAddress } from '@/utils/format-address'

import { SPACING } from '@/config/theme.config'

interface PartnerCardProps {
	address: string
	coin: Coin
	quote: TransferQuote | null
}

/** The fixed recipient of an in-chat transfer, with its address for `coin`. */
const PartnerCard: FC<PartnerCardProps> = ({ address, coin, quote }) => {
	const { t } = useTranslation('send')
	const { name, isAssistant } = usePartner(address)
	const toAddress = coin === 'ADM' ? address : quote?.toAddress

	return (
		<View accessible style={styles.field}>
			<AppText variant='detailStrong' color='textBody'>
				{t('recipient.label')}
			</AppText>
			<Card style={styles.card}>
				<Avatar address={address} size={40} isAssistant={isAssistant} />
				<View style={styles.text}>
					<AppText variant='label' numberOfLines={2}>
						{name}
					</AppText>
					{!!toAddress && (
						<AppText variant='mono' color='textBody'>
							{shortenAddress(toAddress)}
						</AppText>
					)}
					{!toAddress && !quote && <Skeleton width={120} />}
					{quote?.blocker === 'partner_address_missing' && (
						<AppText variant='detail' color='textHint'>
							{t('recipient.noAddress', {
								network: COINS[COINS[coin].network].name
							})}
						</AppText>
					)}
				</View>
				<Icon icon={Lock} size='inline' color='textHint' />
			</Card>
		</View>
	)
}

const styles = StyleSheet.create({
	field: { gap: SPACING.sm },
	card: {
		minHeight: 66,
		flexDirection: 'row',
		alignItems: 'center',
		paddingVertical: SPACING.md
	},
	text: { flex: 1 }
})

export default PartnerCard
