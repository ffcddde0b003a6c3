import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { NavigationContainer } from '@react-navigation/native'
import { act, fireEvent, screen } from '@testing-library/react-native'

import AppText from '@/components/ui/AppText'

import { pressButton, renderComponent } from '@/test-support/render-component'

import ErrorBoundary from './ErrorBoundary'
import Screen from './Screen'
import TabBar from './TabBar'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('opens the screen of a pressed tab', async () => {
	const Tabs = createBottomTabNavigator()
	const TabScreen = ({ route }) => (
		<Screen>
			<AppText>{route.name} screen</AppText>
		</Screen>
	)
	renderComponent(
		<NavigationContainer>
			<Tabs.Navigator tabBar={props => <TabBar {...props} />}>
				<Tabs.Screen name='Chats' component={TabScreen} />
				<Tabs.Screen name='Wallets' component={TabScreen} />
			</Tabs.Navigator>
		</NavigationContainer>
	)

	await act(async () =>
		fireEvent.press(screen.getByRole('tab', { name: 'Wallets' }))
	)

	expect(screen.getByText('Wallets screen')).toBeOnTheScreen()
})

describe('ErrorBoundary', () => {
	function renderFailingScreen() {
		const consoleError = jest.spyOn(console, 'error').mockImplementation()
		const failure = { isActive: true }
		function FailingScreen() {
			if (failure.isActive) throw new Error('decrypted text')
			return <AppText>Recovered</AppText>
		}
		const { logger } = renderComponent(
			<ErrorBoundary>
				<FailingScreen />
			</ErrorBoundary>
		)
		consoleError.mockRestore()
		return { failure, logger }
	}

	it('logs the failure without its message', () => {
		const { logger } = renderFailingScreen()

		expect(logger.logWarning.mock.calls).toEqual([['render_failed']])
	})

	it('renders its children again on "Try again"', async () => {
		const { failure } = renderFailingScreen()

		failure.isActive = false
		await pressButton('Try again')

		expect(screen.getByText('Recovered')).toBeOnTheScreen()
	})
})
