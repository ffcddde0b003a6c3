import {
	NavigationContainer,
	type NavigationState
} from '@react-navigation/native'
import { type FC, useEffect, useRef } from 'react'

import BrandCover from '@/components/layout/BrandCover'
import SheetHost from '@/components/ui/SheetHost'

import { useAppSelector } from '@/hooks/useStore'

import { selectAccountStatus } from '@/store/account/account.selector'

import MainNavigation from './MainNavigation'
import StackNavigator from './StackNavigator'
import { ONBOARDING_ROUTES, UnlockScreen } from './account.routes'
import { useNavigationTheme } from './useNavigationTheme'
import { usePendingLink } from './usePendingLink'

const LOCKED_ROUTES = { Unlock: UnlockScreen }

/** Mounts only the screens of the account's status, so locking unmounts all decrypted content. */
const AccountNavigation: FC = () => {
	const status = useAppSelector(selectAccountStatus)
	const theme = useNavigationTheme()
	const pendingLink = usePendingLink()
	const savedState = useRef<NavigationState>(undefined)

	useEffect(() => {
		if (status === 'absent') savedState.current = undefined
	}, [status])

	if (status === 'loading') return <BrandCover />
	if (status === 'unlocked')
		return (
			<MainNavigation savedState={savedState} pendingLink={pendingLink} />
		)
	return (
		<NavigationContainer key={status} theme={theme}>
			<SheetHost>
				<StackNavigator
					routes={
						status === 'locked' ? LOCKED_ROUTES : ONBOARDING_ROUTES
					}
				/>
			</SheetHost>
		</NavigationContainer>
	)
}

export default AccountNavigation
