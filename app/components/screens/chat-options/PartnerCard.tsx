import { formatPaymentUri } from '@sealpost/core'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import PartnerBadges from '@/components/screens/chats/PartnerBadges'
import AddressBox from '@/components/screens/my-qr/AddressBox'
import AddressPanel from '@/components/screens/my-qr/AddressPanel'
import AppText from '@/components/ui/AppText'
import Avatar from '@/components/ui/Avatar'
import BottomSheet from '@/components/ui/BottomSheet'
import Card from '@/components/ui/Card'
import QrCode from '@/components/ui/QrCode'

import { usePartner } from '@/hooks/usePartner'

import { SPACING } from '@/config/theme.config'

const PartnerCard: FC<{ address: string }> = ({ address }) => {
	const { t } = useTranslation('chats')
	const { name, isAssistant, publicKey } = usePartner(address)
	const [isQrOpen, setIsQrOpen] = useState(false)

	return (
		<Card>
			<View style={styles.identity}>
				<Avatar address={address} size={72} isAssistant={isAssistant} />
				<View style={styles.name}>
					<AppText
						variant='title'
						align='center'
						style={styles.nameText}
					>
						{name}
					</AppText>
					<PartnerBadges address={address} />
				</View>
			</View>
			<AddressPanel
				address={address}
				qrLabel={t('options.showQr')}
				onShowQr={() => setIsQrOpen(true)}
			/>
			<BottomSheet
				title={name}
				isOpen={isQrOpen}
				onClose={() => setIsQrOpen(false)}
			>
				<QrCode
					value={formatPaymentUri({
						coin: 'ADM',
						address,
						publicKey: publicKey ?? undefined
					})}
				/>
				<AddressBox address={address} />
				<AppText variant='detail' color='textBody' align='center'>
					{t('options.qrMessage', { name })}
				</AppText>
			</BottomSheet>
		</Card>
	)
}

const styles = StyleSheet.create({
	identity: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xs },
	name: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.sm,
		maxWidth: '100%'
	},
	nameText: { flexShrink: 1 }
})

export default PartnerCard
