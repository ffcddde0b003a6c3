import { ADM_MINIMUM_FEE } from '@sealpost/core'
import Copy from 'lucide-react-native/icons/copy'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AddressBox from '@/components/screens/my-qr/AddressBox'
import { useOwnIdentity } from '@/components/screens/my-qr/useOwnIdentity'
import AppText from '@/components/ui/AppText'
import Button from '@/components/ui/Button'
import ButtonRow from '@/components/ui/ButtonRow'
import Card from '@/components/ui/Card'
import CoinLogo from '@/components/ui/CoinLogo'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'
import { useFormatters } from '@/hooks/useFormatters'

import { SPACING } from '@/config/theme.config'

const FirstAdmCard: FC = () => {
	const { t } = useTranslation(['chats', 'common'])
	const navigation = useAppNavigation()
	const copyText = useCopyToClipboard()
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
			<AddressBox address={address} />
			<ButtonRow>
				<Button
					label={t('actions.copyAddress')}
					icon={Copy}
					variant='tonal'
					size='small'
					onPress={() =>
						copyText(address, t('common:clipboard.addressCopied'))
					}
				/>
				<Button
					label={t('actions.showMyQr')}
					icon={QrCode}
					variant='tonal'
					size='small'
					onPress={() => navigation.navigate('MyQr')}
				/>
			</ButtonRow>
		</Card>
	)
}

const styles = StyleSheet.create({
	heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
	title: { flex: 1 }
})

export default FirstAdmCard
