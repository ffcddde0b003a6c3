import { COINS } from '@sealpost/core'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import Clock from 'lucide-react-native/icons/clock'
import EyeOff from 'lucide-react-native/icons/eye-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import CoinLogo from '@/components/ui/CoinLogo'
import ListRow from '@/components/ui/ListRow'
import StatusPill from '@/components/ui/StatusPill'

import { useAppSelector } from '@/hooks/useStore'

import type { CoinNetwork } from '@/types/wallet.type'

import { shortenAddress } from '@/utils/format-address'

import { SPACING } from '@/config/theme.config'

import {
	selectAddressRecordStatus,
	selectWalletAddress
} from '@/store/wallets/wallets.selector'

const APPEARANCES = {
	unknown: { tone: 'neutral', icon: CircleDashed },
	unpublished: { tone: 'neutral', icon: EyeOff },
	different: { tone: 'warning', icon: TriangleAlert },
	confirming: { tone: 'warning', icon: Clock },
	published: { tone: 'success', icon: CircleCheck }
} as const

const AddressRecordRow: FC<{ network: CoinNetwork }> = ({ network }) => {
	const { t } = useTranslation('wallets')
	const address = useAppSelector(state => selectWalletAddress(state, network))
	const status = useAppSelector(state =>
		selectAddressRecordStatus(state, network)
	)

	return (
		<ListRow accessible leading={<CoinLogo coin={network} size={36} />}>
			<View style={styles.content}>
				<View style={styles.text}>
					<AppText variant='label'>{COINS[network].name}</AppText>
					<AppText variant='mono' color='textHint'>
						{shortenAddress(address ?? '')}
					</AppText>
				</View>
				<StatusPill
					{...APPEARANCES[status]}
					label={t(`records.statuses.${status}`)}
				/>
			</View>
		</ListRow>
	)
}

const styles = StyleSheet.create({
	content: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		gap: SPACING.xs
	},
	text: { maxWidth: '100%' }
})

export default AddressRecordRow
