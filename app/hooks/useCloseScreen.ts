import { CommonActions, useRoute } from '@react-navigation/native'

import { useAppNavigation } from './useAppNavigation'

/** Returns a function that removes the calling screen. `goBack` would remove one that a link has opened above it. */
export function useCloseScreen(): () => void {
	const navigation = useAppNavigation()
	const { key } = useRoute()

	return () =>
		navigation.dispatch(state => {
			const routes = state.routes.filter(route => route.key !== key)
			return CommonActions.reset({
				...state,
				routes,
				index: routes.length - 1
			})
		})
}
