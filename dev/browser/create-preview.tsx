import type { FC } from 'react'

import { TextSystemContext } from '@/providers/text-system.context'

import { createBrowserTextSystem } from './browser-text-system'

/** Returns the root component: `App` with text at `fontScale`. */
export function createPreview(App: FC, fontScale: number): FC {
	const textSystem = createBrowserTextSystem(fontScale)
	return function Preview() {
		return (
			<TextSystemContext value={textSystem}>
				<App />
			</TextSystemContext>
		)
	}
}
