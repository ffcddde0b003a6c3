import {
	type BottomTabBarProps,
	type BottomTabNavigationOptions,
	createBottomTabNavigator
} from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Settings from 'lucide-react-native/icons/settings'
import Wallet from 'lucide-react-native/icons/wallet'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import TabBar from '@/components/layout/TabBar'

import { useAppSelector } from '@/hooks/useStore'

import { selectUnreadTotal } from '@/store/chats/chats.selector'

import { SettingsTab } from './account.routes'
import { ChatsTab } from './chat.routes'
import type { TabParamList } from './param-list.type'
import { WalletsTab } from './wallet.routes'

const Tab = createBottomTabNavigator<TabParamList>()

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />

function createTabOptions(
	title: string,
	TabIcon: LucideIcon
): BottomTabNavigationOptions {
	return {
		title,
		tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />
	}
}

const TabNavigator: FC = () => {
	const { t } = useTranslation()
	const unreadTotal = useAppSelector(selectUnreadTotal)

	return (
		<Tab.Navigator
			tabBar={renderTabBar}
			screenOptions={{ headerShown: false }}
		>
			<Tab.Screen
				name='Chats'
				component={ChatsTab}
				options={{
					...createTabOptions(t('tabs.chats'), MessageCircle),
					tabBarBadge: unreadTotal
				}}
			/>
			<Tab.Screen
				name='Wallets'
				component={WalletsTab}
				options={createTabOptions(t('tabs.wallets'), Wallet)}
			/>
			<Tab.Screen
				name='Settings'
				component={SettingsTab}
				options={createTabOptions(t('tabs.settings'), Settings)}
			/>
		</Tab.Navigator>
	)
}

export default TabNavigator
