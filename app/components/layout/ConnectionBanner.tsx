import type { Network } from '@sealpost/core'
import ServerOff from 'lucide-react-native/icons/server-off'
import Unplug from 'lucide-react-native/icons/unplug'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/ui/Banner'
import BannerSlot from '@/components/ui/BannerSlot'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConnectionProblem } from '@/hooks/useConnectionProblem'

const APPEARANCES = {
	offline: { tone: 'warning', icon: WifiOff },
	no_relay: { tone: 'error', icon: ServerOff },
	no_node: { tone: 'error', icon: Unplug },
	connecting: { tone: 'primary', icon: undefined }
} as const

interface ConnectionBannerProps {
	/** Selects the second line, which says what still works. */
	subject: 'messages' | 'balances' | 'transfers' | 'nodes'
	network?: Network
}

const ConnectionBanner: FC<ConnectionBannerProps> = ({
	subject,
	network = 'ADM'
}) => {
	const { t } = useTranslation('nodes')
	const navigation = useAppNavigation()
	const problem = useConnectionProblem(network)
	const link = subject !== 'nodes' && {
		actionLabel: t('title'),
		onPress: () => navigation.navigate('Nodes')
	}
	return (
		<BannerSlot>
			{problem && (
				<Banner
					{...APPEARANCES[problem]}
					title={t(`banner.${problem}`)}
					message={
						problem === 'no_relay'
							? t('banner.addRelay')
							: t(`banner.${subject}`)
					}
					{...link}
				/>
			)}
		</BannerSlot>
	)
}

export default ConnectionBanner
