import { fireEvent, screen, within } from '@testing-library/react-native'
import { Platform } from 'react-native'

import {
	enterPin,
	findHeading,
	pressButton,
	renderApp,
	setUpNetwork
} from '@/test-support/render-app'

import { createMemoryStorage } from '../../../dev/device/memory-storage'

const PASSPHRASE =
	'calm swamp absurd fringe ghost number great joke right recall diagram slush'
const ADDRESS = 'U11498332041253956233'

let network
let device
setUpNetwork(startedNetwork => (network = startedNetwork))

const getShownWords = () =>
	screen.getAllByTestId('passphrase-word').map(text => text.props.children)
const getCell = number => screen.getByLabelText(`Word ${number}`)
const getCellTexts = () =>
	screen.getAllByLabelText(/^Word \d+$/).map(cell => cell.props.value)

it('shows Welcome once storage can be read again', async () => {
	const secureStorage = createMemoryStorage('secureStorage')
	secureStorage.failOperations('read')
	await renderApp(network, { overrides: { secureStorage } })
	await screen.findByText('Sealpost can’t read its storage')
	secureStorage.clearFailures()
	await pressButton('Try again')

	expect(await screen.findByText('Create account')).toBeOnTheScreen()
})

it('keeps the shown passphrase after a double tap on Create account', async () => {
	device = await renderApp(network)
	const createButton = await screen.findByRole('button', {
		name: 'Create account'
	})

	fireEvent.press(createButton)
	fireEvent.press(createButton)

	expect(device.runtime.services.account.getPendingWords()).toEqual(
		getShownWords()
	)
})

describe('creating an account', () => {
	let words

	beforeEach(async () => {
		device = await renderApp(network)
		await pressButton('Create account')
		words = getShownWords()
	})

	/** Returns the word number that the question asks for. */
	function answerQuestion(questionIndex, answer: 'right' | 'wrong') {
		const question = screen.getAllByLabelText(/^Word \d+$/)[questionIndex]
		const number = Number(question.props['aria-label'].split(' ')[1])
		const choices = within(question).getAllByRole('radio')
		const rightChoice = within(question).getByRole('radio', {
			name: words[number - 1]
		})
		fireEvent.press(
			answer === 'right'
				? rightChoice
				: choices.find(choice => choice !== rightChoice)
		)
		return number
	}

	it('opens the chat list after three right words and a repeated PIN', async () => {
		await pressButton('I wrote it down')
		for (const questionIndex of [0, 1, 2])
			answerQuestion(questionIndex, 'right')
		await pressButton('Continue')
		await enterPin()
		await enterPin()

		expect(await findHeading('Chats')).toBeOnTheScreen()
		expect(device.getSession().context.keys.passphrase).toBe(
			words.join(' ')
		)
	})

	it('disables Continue until all three words match', async () => {
		await pressButton('I wrote it down')
		answerQuestion(0, 'right')
		answerQuestion(1, 'right')

		expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
	})

	it('names the number of a wrong word', async () => {
		await pressButton('I wrote it down')
		const number = answerQuestion(0, 'wrong')

		expect(
			screen.getByText(`That is not word ${number}. Check your notes.`)
		).toBeOnTheScreen()
	})

	it('shows the error in place of the label above the choices at a large font', async () => {
		await pressButton('I wrote it down')

		const number = answerQuestion(2, 'wrong')

		expect(screen.queryByText(`Word ${number}`)).toBeNull()
	})

	it('returns to the same passphrase after a second wrong word', async () => {
		await pressButton('I wrote it down')
		answerQuestion(0, 'wrong')
		answerQuestion(1, 'wrong')

		expect(getShownWords()).toEqual(words)
	})

	it('blocks screen capture until the user leaves the passphrase', async () => {
		expect(device.standIns.screenCapture.isCapturePrevented()).toBe(true)
		await pressButton('Back')

		expect(device.standIns.screenCapture.isCapturePrevented()).toBe(false)
	})

	it('discards the passphrase on the way back to Welcome', async () => {
		await pressButton('Back')

		expect(device.runtime.services.account.getPendingWords()).toEqual([])
	})

	it('masks the words on Hide', async () => {
		await pressButton('Hide')

		expect(new Set(getShownWords())).toEqual(new Set(['••••••']))
	})

	it('clears a copied passphrase after a minute', async () => {
		await pressButton('Copy')
		await screen.findByText(/^Copied/)
		expect(device.standIns.clipboard.text).toBe(words.join(' '))
		await network.advanceTime(60_000)

		expect(device.standIns.clipboard.text).toBe('')
	})

	it('reports a failed copy', async () => {
		jest.spyOn(device.standIns.clipboard, 'writeText').mockRejectedValue(
			new Error('denied')
		)
		await pressButton('Copy')

		expect(
			await screen.findByText('Couldn’t copy. Try again.')
		).toBeOnTheScreen()
	})
})

describe('logging in', () => {
	beforeEach(async () => {
		device = await renderApp(network)
		await pressButton('Log in with passphrase')
	})

	async function submitPassphrase(text = PASSPHRASE) {
		fireEvent.changeText(getCell(1), text)
		await pressButton('Log in')
	}

	it('restores the account from the Paste button', async () => {
		device.standIns.clipboard.text = PASSPHRASE.toUpperCase().replaceAll(
			' ',
			'\r\n'
		)
		await pressButton('Paste')
		await screen.findByText('12 of 12 words')
		await pressButton('Log in')
		await enterPin()
		await enterPin()
		await findHeading('Chats')

		expect(device.getState().account.address).toBe(ADDRESS)
	})

	it('refuses a bad checksum and keeps the words', async () => {
		const text = PASSPHRASE.replace('calm swamp', 'swamp calm')
		await submitPassphrase(text)

		expect(screen.getByText('Invalid passphrase')).toBeOnTheScreen()
		expect(getCellTexts().join(' ')).toBe(text)
	})

	it('names the cause when a paste has over 12 words', () => {
		fireEvent.changeText(getCell(1), `${PASSPHRASE} calm`)

		expect(screen.getByText(/more than 12 words/)).toBeOnTheScreen()
	})

	it('names an unknown word', () => {
		fireEvent.changeText(getCell(1), PASSPHRASE.replace('great', 'propane'))

		expect(
			screen.getByText(/^Word 7 is not a passphrase word/)
		).toBeOnTheScreen()
	})

	it('does not mark a word that is still being typed', () => {
		fireEvent.changeText(getCell(1), 'har')

		expect(screen.queryByRole('alert')).toBeNull()
	})

	it('completes a word from a suggestion', async () => {
		fireEvent.changeText(getCell(3), 'har')
		await pressButton('harvest')

		expect(getCell(3)).toHaveDisplayValue('harvest')
	})

	it('says when the clipboard is empty', async () => {
		await pressButton('Paste')

		expect(await screen.findByText('Nothing to paste')).toBeOnTheScreen()
	})

	it('empties every cell on Clear', async () => {
		fireEvent.changeText(getCell(1), PASSPHRASE)
		await pressButton('Clear')

		expect(getCellTexts().join('')).toBe('')
	})

	it('turns off autocorrection, autofill and keyboard learning', () => {
		expect(getCell(12).props).toMatchObject({
			autoComplete: 'off',
			autoCorrect: false,
			importantForAutofill: 'no',
			keyboardType:
				Platform.OS === 'android'
					? 'visible-password'
					: 'ascii-capable',
			spellCheck: false,
			textContentType: 'none'
		})
	})

	it('blocks screen capture', () => {
		expect(device.standIns.screenCapture.isCapturePrevented()).toBe(true)
	})

	it('starts the PIN again when its repetition differs', async () => {
		await submitPassphrase()
		await enterPin()
		await enterPin('999999')

		expect(screen.getByText('The PINs don’t match')).toBeOnTheScreen()
		expect(await findHeading('Choose a PIN')).toBeOnTheScreen()
	})

	it('keeps the passphrase for another try when the PIN cannot be saved', async () => {
		await submitPassphrase()
		device.standIns.secureStorage.failOperations('write', 1)
		await enterPin()
		await enterPin()
		await screen.findByText('Couldn’t save the PIN. Try again.')
		await enterPin()
		await enterPin()
		await findHeading('Chats')

		expect(device.getState().account.address).toBe(ADDRESS)
	})
})
