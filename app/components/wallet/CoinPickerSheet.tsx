import type { Coin } from '@sealpost/core'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import BottomSheet from '@/components/ui/BottomSheet'
import Icon from '@/components/ui/Icon'

import { SPACING } from '@/config/theme.config'

import CoinOption from './CoinOption'

interface CoinPickerSheetProps {
	isOpen: boolean
	onClose(): void
	coins: readonly Coin[]
	/** The number of coins that `coins` omits because their wallets are hidden. */
	hiddenCoinCount: number
	selectedCoin: Coin
	onSelect(coin: Coin): void
}

const CoinPickerSheet: FC<CoinPickerSheetProps> = ({
	coins,
	hiddenCoinCount,
	selectedCoin,
	onSelect,
	...sheetProps
}) => {
	const { t } = useTranslation('wallets')

	return (
		<BottomSheet {...sheetProps} title={t('picker.title')}>
			<View
				role='radiogroup'
				aria-label={t('picker.title')}
				style={styles.options}
			>
				{coins.map(coin => (
					<CoinOption
						key={coin}
						coin={coin}
						isSelected={coin === selectedCoin}
						onPress={() => {
							onSelect(coin)
							sheetProps.onClose()
						}}
					/>
				))}
			</View>
			{hiddenCoinCount > 0 && (
				<View style={styles.note}>
					<Icon icon={EyeOff} size='status' color='textHint' />
					<AppText
						variant='caption'
						color='textHint'
						style={styles.noteText}
					>
						{t('picker.hiddenCount', { count: hiddenCoinCount })}
					</AppText>
				</View>
			)}
		</BottomSheet>
	)
}

const styles = StyleSheet.create({
	options: { marginHorizontal: -SPACING.md, marginTop: -SPACING.md },
	note: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.sm
	},
	noteText: { flexShrink: 1 }
})

export default CoinPickerSheet
