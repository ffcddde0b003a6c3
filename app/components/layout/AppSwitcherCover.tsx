import type { FC } from 'react'

import { useDependencies } from '@/hooks/useDependencies'
import { useObservable } from '@/hooks/useObservable'

import BrandCover from './BrandCover'

/** Covers its parent while the app is not active. A `Modal` is a separate native window and needs its own. */
const AppSwitcherCover: FC = () => {
	const appState = useObservable(useDependencies().appState)

	return appState === 'active' ? null : <BrandCover />
}

export default AppSwitcherCover
