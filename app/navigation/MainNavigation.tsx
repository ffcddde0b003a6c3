import {
	NavigationContainer,
	type NavigationState,
	StackActions,
	useNavigationContainerRef
} from '@react-navigation/native'
import { type FC, type RefObject, useContext, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import Nodes from '@/components/screens/nodes/Nodes'
import SheetHost from '@/components/ui/SheetHost'

import { useToast } from '@/hooks/useToast'

import SlowConnectionProvider from '@/providers/SlowConnectionProvider'
import { ActivityContext } from '@/providers/activity.context'

import StackNavigator from './StackNavigator'
import TabNavigator from './TabNavigator'
import { SETTINGS_ROUTES } from './account.routes'
import { CHAT_ROUTES } from './chat.routes'
import type { MainParamList } from './param-list.type'
import { resolveLink } from './resolve-link'
import { useNavigationTheme } from './useNavigationTheme'
import type { PendingLink } from './usePendingLink'
import { useStaleDraftCleanup } from './useStaleDraftCleanup'
import { WALLET_ROUTES } from './wallet.routes'

const MAIN_ROUTES = {
	Tabs: TabNavigator,
	Nodes,
	...CHAT_ROUTES,
	...WALLET_ROUTES,
	...SETTINGS_ROUTES
}

interface MainNavigationProps {
	/** Outlives a lock, so that unlocking returns to the same screen. */
	savedState: RefObject<NavigationState | undefined>
	pendingLink: PendingLink
}

const MainNavigation: FC<MainNavigationProps> = ({
	savedState,
	pendingLink: { url, clearUrl }
}) => {
	const { t } = useTranslation()
	const { showToast, clearToast } = useToast()
	const navigation = useNavigationContainerRef<MainParamList>()
	const reportActivity = useContext(ActivityContext)
	const [isReady, setIsReady] = useState(false)
	useStaleDraftCleanup(savedState.current !== undefined)

	// A toast can name a chat, so it must not stay above the Unlock screen.
	useEffect(() => clearToast, [clearToast])

	useEffect(() => {
		if (!isReady || url === null) return
		clearUrl()
		const target = resolveLink(url)
		if (target === 'invalid')
			return showToast({
				status: 'error',
				message: t('errors.invalidLink')
			})
		// A new screen, so that a link cannot change a form that the user is filling in.
		navigation.dispatch(StackActions.push(target, { uri: url }))
		// The link can resume the app past its auto-lock, which then precedes `onStateChange`.
		savedState.current = navigation.getRootState()
	}, [clearUrl, isReady, navigation, savedState, showToast, t, url])

	function handleReady(): void {
		// The initial state is not reported as a change, and drafts depend on its route keys.
		savedState.current = navigation.getRootState()
		setIsReady(true)
	}

	function handleStateChange(state: NavigationState | undefined): void {
		savedState.current = state
		// The system's back button and gesture navigate without a touch event.
		reportActivity()
	}

	return (
		<NavigationContainer
			ref={navigation}
			theme={useNavigationTheme()}
			initialState={savedState.current}
			onStateChange={handleStateChange}
			onReady={handleReady}
		>
			<SlowConnectionProvider>
				<SheetHost>
					<StackNavigator routes={MAIN_ROUTES} />
				</SheetHost>
			</SlowConnectionProvider>
		</NavigationContainer>
	)
}

export default MainNavigation
