import { COINS, type Coin } from '@sealpost/core'
import Copy from 'lucide-react-native/icons/copy'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import QrCode from '@/components/ui/QrCode'
import SectionTitle from '@/components/ui/SectionTitle'
import FullAddress from '@/components/wallet/FullAddress'
import { usePaymentRequest } from '@/components/wallet/usePaymentRequest'

import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'

import { SPACING } from '@/config/theme.config'

const AddressCard: FC<{ coin: Coin }> = ({ coin }) => {
	const { t } = useTranslation(['wallets', 'common'])
	const copyToClipboard = useCopyToClipboard()
	const isNarrow = useIsNarrowLayout()
	const request = usePaymentRequest(coin)
	if (!request) return null

	return (
		<Card style={[styles.card, !isNarrow && styles.wideCard]}>
			<QrCode
				value={request.qrText}
				size={isNarrow ? 160 : 132}
				label={t('request.qrCode', { name: COINS[coin].name })}
			/>
			<View style={[styles.details, !isNarrow && styles.wideDetails]}>
				<SectionTitle>{t('detail.address')}</SectionTitle>
				<FullAddress
					coin={coin}
					address={request.address}
					testID='wallet-address'
					style={styles.address}
				/>
				<Button
					label={t('common:actions.copy')}
					aria-label={t('detail.copyAddress')}
					icon={Copy}
					variant='secondary'
					size='small'
					onPress={() =>
						copyToClipboard(
							request.address,
							t('common:clipboard.addressCopied')
						)
					}
				/>
			</View>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { padding: SPACING.lg, gap: SPACING.lg },
	wideCard: { flexDirection: 'row' },
	details: { gap: SPACING.sm },
	wideDetails: { flex: 1, paddingTop: SPACING.xxs },
	address: { flexGrow: 1 }
})

export default AddressCard
