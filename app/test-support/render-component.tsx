import { act, fireEvent, render, screen } from '@testing-library/react-native'

import SheetHost from '@/components/ui/SheetHost'
import ToastHost from '@/components/ui/ToastHost'

import LocaleProvider from '@/providers/LocaleProvider'
import { DependenciesContext } from '@/providers/dependencies.context'

import { createControllableValue } from '../../dev/device/controllable-value'

/** Renders `element` in the providers that shared components need, and returns the dependencies. */
export function renderComponent(element, overrides = {}) {
	const dependencies = {
		getDeviceLocale: () => 'en-US',
		clock: { getMonotonicTimeMs: () => 0 },
		appState: createControllableValue('active'),
		haptics: { playHaptic: jest.fn() },
		logger: { logWarning: jest.fn() },
		...overrides
	}
	render(
		<DependenciesContext value={dependencies}>
			<LocaleProvider language='en'>
				<ToastHost>
					<SheetHost>{element}</SheetHost>
				</ToastHost>
			</LocaleProvider>
		</DependenciesContext>
	)
	return dependencies
}

export const pressButton = name =>
	act(async () => fireEvent.press(screen.getByRole('button', { name })))
