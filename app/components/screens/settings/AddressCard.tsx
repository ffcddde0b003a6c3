import QrCodeIcon from 'lucide-react-native/icons/qr-code'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Avatar from '@/components/ui/Avatar'
import Card from '@/components/ui/Card'
import IconButton from '@/components/ui/IconButton'
import PressableSurface from '@/components/ui/PressableSurface'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'

import { FONT_SCALES, RADII, SPACING } from '@/config/theme.config'

const AddressCard: FC<{ address: string }> = ({ address }) => {
	const { t } = useTranslation(['settings', 'common', 'chats'])
	const navigation = useAppNavigation()
	const copyToClipboard = useCopyToClipboard()
	const isNarrow = useIsNarrowLayout()

	return (
		<Card style={styles.card}>
			<PressableSurface
				aria-label={t('address.copy', { address })}
				onPress={() =>
					copyToClipboard(
						address,
						t('common:clipboard.addressCopied')
					)
				}
				style={styles.address}
			>
				{!isNarrow && <Avatar address={address} size={48} />}
				<View style={styles.text}>
					<AppText variant='label'>{t('address.title')}</AppText>
					<AppText
						variant='mono'
						maxFontSizeMultiplier={FONT_SCALES.unbroken}
						color='textBody'
						style={styles.addressText}
						testID='own-address'
					>
						{address}
					</AppText>
				</View>
			</PressableSurface>
			<IconButton
				icon={QrCodeIcon}
				label={t('chats:myQr.title')}
				onPress={() => navigation.navigate('MyQr')}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 0,
		padding: SPACING.md,
		paddingRight: SPACING.xl
	},
	address: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		padding: SPACING.md,
		borderRadius: RADII.field
	},
	text: { flex: 1 },
	addressText: { fontSize: 13 }
})

export default AddressCard
