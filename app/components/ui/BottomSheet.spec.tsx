import {
	NavigationContainer,
	createNavigationContainerRef
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, screen } from '@testing-library/react-native'
import { useState } from 'react'

import Screen from '@/components/layout/Screen'

import { pressButton, renderComponent } from '@/test-support/render-component'

import BottomSheet from './BottomSheet'
import Button from './Button'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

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
