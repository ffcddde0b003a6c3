import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import {
	NavigationContainer,
	createNavigationContainerRef
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'

import ErrorBoundary from '@/components/layout/ErrorBoundary'
import Screen from '@/components/layout/Screen'
import TabBar from '@/components/layout/TabBar'

import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'

import LocaleProvider from '@/providers/LocaleProvider'
import { ActivityContext } from '@/providers/activity.context'
import { DependenciesContext } from '@/providers/dependencies.context'

import { createMemoryLinks } from '../../../dev/device/memory-system'

import AppText from './AppText'
import BottomSheet from './BottomSheet'
import Button from './Button'
import CameraDeniedNotice from './CameraDeniedNotice'
import PassphraseGrid from './PassphraseGrid'
import QrScanner from './QrScanner'
import SheetHost from './SheetHost'
import TextField from './TextField'
import ToastHost from './ToastHost'
import PinPad from './pin-pad/PinPad'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function renderComponent(element, overrides = {}) {
	const dependencies = {
		getDeviceLocale: () => 'en-US',
		clock: { getMonotonicTimeMs: () => 0 },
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

const pressButton = name =>
	act(async () => fireEvent.press(screen.getByRole('button', { name })))

async function enterDigits(digits) {
	for (const digit of digits) await pressButton(digit)
}

describe('Button', () => {
	it.each(['isDisabled', 'isLoading'])(
		'ignores a press when %s',
		async prop => {
			const onPress = jest.fn()
			renderComponent(
				<Button label='Send' onPress={onPress} {...{ [prop]: true }} />
			)

			await pressButton('Send')

			expect(onPress).not.toHaveBeenCalled()
		}
	)
})

describe('PinPad', () => {
	it('submits once, on the sixth digit', async () => {
		const onSubmit = jest.fn(() => true)
		renderComponent(<PinPad onSubmit={onSubmit} />)

		await enterDigits('012345')

		expect(onSubmit.mock.calls).toEqual([['012345']])
	})

	it('removes the last digit on delete', async () => {
		const onSubmit = jest.fn(() => true)
		renderComponent(<PinPad onSubmit={onSubmit} />)

		await enterDigits('129')
		await pressButton('Delete digit')
		await enterDigits('3456')

		expect(onSubmit).toHaveBeenCalledWith('123456')
	})

	it('keeps every digit of taps that arrive before a render', async () => {
		const onSubmit = jest.fn(() => true)
		renderComponent(<PinPad onSubmit={onSubmit} />)

		await act(async () => {
			for (const name of '1234567')
				fireEvent.press(screen.getByRole('button', { name }))
		})

		expect(onSubmit.mock.calls).toEqual([['123456']])
	})

	it('ignores keys while a submission is pending', async () => {
		const onSubmit = jest.fn(() => new Promise(() => {}))
		renderComponent(<PinPad onSubmit={onSubmit} />)

		await enterDigits('123456')
		await pressButton('Delete digit')
		await enterDigits('7')

		expect(onSubmit).toHaveBeenCalledTimes(1)
	})

	it('clears the dots and plays the error haptic after a refused PIN', async () => {
		const { haptics } = renderComponent(<PinPad onSubmit={() => false} />)

		await enterDigits('123456')

		expect(
			screen.getByLabelText('Digits entered: 0 of 6')
		).toBeOnTheScreen()
		expect(haptics.playHaptic).toHaveBeenLastCalledWith('error')
	})
})

describe('BottomSheet', () => {
	function SheetExample({ isDismissible = true }) {
		const [isOpen, setIsOpen] = useState(false)
		return (
			<>
				<Button label='Open' onPress={() => setIsOpen(true)} />
				<BottomSheet
					title='Review'
					isOpen={isOpen}
					isDismissible={isDismissible}
					onClose={() => setIsOpen(false)}
				/>
			</>
		)
	}

	it('removes its content when closed', async () => {
		renderComponent(<SheetExample />)

		await pressButton('Open')
		await pressButton('Close')

		expect(screen.queryByText('Review')).toBeNull()
	})

	it('opens again after it was closed', async () => {
		renderComponent(<SheetExample />)

		await pressButton('Open')
		await pressButton('Close')
		await pressButton('Open')

		expect(screen.getByText('Review')).toBeOnTheScreen()
	})

	it('stays open when it is not dismissible', async () => {
		renderComponent(<SheetExample isDismissible={false} />)

		await pressButton('Open')
		await pressButton('Close')

		expect(screen.getByText('Review')).toBeOnTheScreen()
	})

	it('is hidden while another screen covers its own', async () => {
		const Stack = createNativeStackNavigator()
		const navigation = createNavigationContainerRef()
		renderComponent(
			<NavigationContainer ref={navigation}>
				<Stack.Navigator>
					<Stack.Screen name='Form' component={SheetExample} />
					<Stack.Screen name='Link' component={Screen} />
				</Stack.Navigator>
			</NavigationContainer>
		)
		await pressButton('Open')

		await act(async () => navigation.navigate('Link'))

		expect(screen.queryByText('Review')).toBeNull()
	})

	it('hides the screen behind it from screen readers', async () => {
		renderComponent(<SheetExample />)

		await pressButton('Open')

		expect(screen.queryByRole('button', { name: 'Open' })).toBeNull()
	})
})

describe('QrScanner', () => {
	const createCamera = isGranted => ({
		requestPermission: async () => isGranted,
		Preview: ({ onScan }) => (
			<Button label='Frame' onPress={() => onScan('U1')} />
		)
	})

	async function renderScanner(isGranted) {
		const handlers = {
			onScan: jest.fn(),
			onDenied: jest.fn(),
			onClose: jest.fn()
		}
		renderComponent(<QrScanner isOpen {...handlers} />, {
			camera: createCamera(isGranted)
		})
		await act(async () => {})
		return handlers
	}

	it('reports a denied permission and closes', async () => {
		const { onDenied, onClose } = await renderScanner(false)

		expect(onDenied).toHaveBeenCalledTimes(1)
		expect(onClose).toHaveBeenCalledTimes(1)
	})

	it('reports a code once while it stays in view', async () => {
		const { onScan } = await renderScanner(true)

		await pressButton('Frame')
		await pressButton('Frame')

		expect(onScan.mock.calls).toEqual([['U1']])
	})
})

it('reports typing as activity', () => {
	const reportActivity = jest.fn()
	renderComponent(
		<ActivityContext value={reportActivity}>
			<TextField label='Amount' />
		</ActivityContext>
	)

	fireEvent.changeText(screen.getByLabelText('Amount'), '1')

	expect(reportActivity).toHaveBeenCalledTimes(1)
})

it('opens the system settings from the notice of a denied camera', async () => {
	const links = createMemoryLinks()
	renderComponent(<CameraDeniedNotice />, { links })

	await pressButton('Open phone settings')

	expect(links.openedSettingsCount).toBe(1)
})

it('renders no word of a masked passphrase', () => {
	renderComponent(<PassphraseGrid words={['orbit', 'velvet']} isMasked />)

	expect(JSON.stringify(screen.toJSON())).not.toMatch(/orbit|velvet/)
})

it('shows a toast when copying fails', async () => {
	function CopyButton() {
		const copyToClipboard = useCopyToClipboard()
		return <Button label='Copy' onPress={() => copyToClipboard('U1')} />
	}
	const clipboard = { writeText: () => Promise.reject(new Error('denied')) }
	renderComponent(<CopyButton />, { clipboard })

	await pressButton('Copy')

	expect(screen.getByText('Couldn’t copy. Try again.')).toBeOnTheScreen()
})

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
