import { COINS, type Coin } from '@sealpost/core'
import type { FC } from 'react'

import AddressText from '@/components/ui/AddressText'
import AppText, { type AppTextProps } from '@/components/ui/AppText'

interface FullAddressProps extends AppTextProps {
	coin: Coin
	address: string
}

/** An ADM address stays in one piece, as in chats; the others are grouped. */
const FullAddress: FC<FullAddressProps> = ({ coin, address, ...textProps }) =>
	COINS[coin].network === 'ADM' ? (
		<AppText variant='mono' {...textProps}>
			{address}
		</AppText>
	) : (
		<AddressText address={address} {...textProps} />
	)

export default FullAddress
