import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WINDOW_HEIGHT = 720

export const useIsShortWindow = (): boolean =>
	useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT
