import { ADM_MINIMUM_FEE } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AddressPanel from '@/components/screens/my-qr/AddressPanel'
import { useOwnIdentity } from '@/components/screens/my-qr/useOwnIdentity'
import AppText from '@/components/ui/AppText'
import Card from '@/components/ui/Card'
import CoinLogo from '@/components/ui/CoinLogo'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useFormatters } from '@/hooks/useFormatters'

import { SPACING } from '@/config/theme.config'

const FirstAdmCard: FC = () => {
	const { t } = useTranslation('chats')
	const navigation = useAppNavigation()
	const { formatAmount } = useFormatters()
	const { address } = useOwnIdentity()

	return (
		<Card>
			<View style={styles.heading}>
				<CoinLogo coin='ADM' />
				<View style={styles.title}>
					<AppText role='heading' variant='label'>
						{t('firstAdm.title')}
					</AppText>
					<AppText variant='detail' color='textBody'>
						{t('firstAdm.fee', {
							fee: formatAmount(ADM_MINIMUM_FEE, 'ADM')
						})}
					</AppText>
				</View>
			</View>
			<AppText variant='detail' color='textBody'>
				{t('firstAdm.message')}
			</AppText>
			<AddressPanel
				address={address}
				qrLabel={t('actions.showMyQr')}
				onShowQr={() => navigation.navigate('MyQr')}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
	title: { flex: 1 }
})

export default FirstAdmCard
