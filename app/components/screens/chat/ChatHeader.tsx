import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Lock from 'lucide-react-native/icons/lock'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import ConnectionBanner from '@/components/layout/ConnectionBanner'
import StackHeader from '@/components/layout/StackHeader'
import PartnerBadges from '@/components/screens/chats/PartnerBadges'
import Avatar from '@/components/ui/Avatar'
import Banner from '@/components/ui/Banner'
import BannerSlot from '@/components/ui/BannerSlot'
import IconButton from '@/components/ui/IconButton'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePartner } from '@/hooks/usePartner'
import { useAppSelector } from '@/hooks/useStore'

import { selectIsNetworkReachable } from '@/store/connection/connection.selector'

const ChatHeader: FC<{ address: string }> = ({ address }) => {
	const { t } = useTranslation(['chat', 'chats'])
	const navigation = useAppNavigation()
	const { name, isAssistant, botKind } = usePartner(address)
	const isOnline = useAppSelector(state =>
		selectIsNetworkReachable(state, 'ADM')
	)

	return (
		<>
			<StackHeader
				title={name}
				// An avatar and a name prove no identity, so the address is always in view.
				subtitle={isAssistant ? t('assistantSubtitle') : address}
				subtitleIcon={Lock}
				avatar={
					<Avatar
						address={address}
						size={40}
						isAssistant={isAssistant}
					/>
				}
				badge={<PartnerBadges address={address} />}
				onBack={navigation.goBack}
				action={
					<IconButton
						icon={Ellipsis}
						label={t('chats:actions.options')}
						onPress={() =>
							navigation.navigate('ChatOptions', { address })
						}
					/>
				}
			/>
			<ConnectionBanner subject='messages' />
			<BannerSlot>
				{botKind === 'exchanger' && isOnline && (
					<Banner
						tone='primary'
						icon={ArrowLeftRight}
						title={t('swap.title')}
						message={t('swap.message')}
						actionLabel={t('swap.action')}
						onPress={() =>
							navigation.navigate('Swap', {
								exchangerAddress: address
							})
						}
					/>
				)}
			</BannerSlot>
		</>
	)
}

export default ChatHeader
