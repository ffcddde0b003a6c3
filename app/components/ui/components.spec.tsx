import { act, fireEvent, screen } from '@testing-library/react-native'

import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'

import { ActivityContext } from '@/providers/activity.context'

import { pressButton, renderComponent } from '@/test-support/render-component'

import { createMemoryLinks } from '../../../dev/device/memory-system'

import Button from './Button'
import CameraDeniedNotice from './CameraDeniedNotice'
import PassphraseGrid from './PassphraseGrid'
import QrScanner from './QrScanner'
import TextField from './TextField'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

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
