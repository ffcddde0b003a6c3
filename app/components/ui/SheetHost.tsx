import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import {
	type FC,
	type PropsWithChildren,
	useCallback,
	useEffect,
	useState
} from 'react'
import { BackHandler, Platform, StyleSheet, View } from 'react-native'

import { SheetContext } from '@/providers/overlay.context'

type BackListener = () => void

/** Draws sheets above `children`, hides `children` from screen readers meanwhile, and routes Android's back button. */
const SheetHost: FC<PropsWithChildren> = ({ children }) => {
	const [backListeners, setBackListeners] = useState<BackListener[]>([])
	const topBackListener = backListeners.at(-1)
	const hasOpenSheet = backListeners.length > 0

	const registerOpenSheet = useCallback((listener: BackListener) => {
		setBackListeners(listeners => [...listeners, listener])
		return () =>
			setBackListeners(listeners =>
				listeners.filter(other => other !== listener)
			)
	}, [])

	useEffect(() => {
		if (!topBackListener || Platform.OS !== 'android') return
		const subscription = BackHandler.addEventListener(
			'hardwareBackPress',
			() => {
				topBackListener()
				return true
			}
		)
		return () => subscription.remove()
	}, [topBackListener])

	return (
		<SheetContext value={registerOpenSheet}>
			<BottomSheetModalProvider>
				<View
					collapsable={false}
					accessibilityElementsHidden={hasOpenSheet}
					importantForAccessibility={
						hasOpenSheet ? 'no-hide-descendants' : 'auto'
					}
					style={styles.content}
				>
					{children}
				</View>
			</BottomSheetModalProvider>
		</SheetContext>
	)
}

const styles = StyleSheet.create({ content: { flex: 1 } })

export default SheetHost
