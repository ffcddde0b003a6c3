import { COINS, type Coin } from '@sealpost/core'
import type { FC } from 'react'

import AddressText from '@/components/ui/AddressText'
import AppText, { type AppTextProps } from '@/components/ui/AppText'

import { FONT_SCALES } from '@/config/theme.config'

interface FullAddressProps extends AppTextProps {
	coin: Coin
	address: string
}

/** An ADM address stays in one piece, as in chats; the others are grouped. */
const FullAddress: FC<FullAddressProps> = ({ coin, address, ...textProps }) =>
	COINS[coin].network === 'ADM' ? (
		<AppText
			maxFontSizeMultiplier={FONT_SCALES.unbroken}
			variant='mono'
			{...textProps}
		>
			{address}
		</AppText>
	) : (
		<AddressText address={address} {...textProps} />
	)

export default FullAddress
