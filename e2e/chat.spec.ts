import {
	getChatRow,
	getComposer,
	getMessage,
	pressAndHold,
	sendMessage
} from './support/chat-actions'
import { expect, test } from './support/fixtures'

const FUNDING = { balances: { ADM: '10' }, hasAddressRecords: false }

/** Opens Alice's device on a chat list in which Bob has sent `texts`. */
async function openChatList({ standIn, openDevice }, texts) {
	const alice = standIn.createFundedAccount('alice', FUNDING)
	const bob = standIn.createFundedAccount('bob', FUNDING)
	const messageIds = standIn.seedMessages(
		texts.map(text => ({ sender: bob, recipient: alice, text }))
	)
	const page = await openDevice({ account: alice })
	await expect(getChatRow(page, texts.at(-1))).toBeVisible()
	return { page, alice, bob, messageIds }
}

async function openChatWithBob(fixtures, texts = ['Hi Alice']) {
	const chat = await openChatList(fixtures, texts)
	await getChatRow(chat.page, texts.at(-1)).click()
	return chat
}

const createNumberedTexts = count =>
	Array.from({ length: count }, (_, index) => `Message ${index}.`)

test('acceptance 4: a message goes from pending to confirmed, and the partner reads it in order', async ({
	standIn,
	openDevice
}) => {
	const alice = standIn.createFundedAccount('alice')
	const bob = standIn.createFundedAccount('bob')
	const [alicePage, bobPage] = await Promise.all([
		openDevice({ account: alice }),
		openDevice({ account: bob })
	])
	await alicePage.getByRole('button', { name: 'New chat' }).click()
	await alicePage.getByRole('textbox', { name: 'Address' }).fill(bob.address)
	await alicePage.getByRole('button', { name: 'Start chat' }).click()

	standIn.chains.ADM.pauseMining()
	await sendMessage(alicePage, 'hello')
	await expect(getMessage(alicePage, /hello.*Pending/)).toBeVisible()
	await sendMessage(alicePage, 'how are you?')
	standIn.chains.ADM.resumeMining()

	await expect(getMessage(alicePage, /hello.*Confirmed/)).toBeVisible()
	await expect(getMessage(alicePage, /how are you.*Confirmed/)).toBeVisible()
	await getChatRow(bobPage, 'how are you?').click()
	// The list is inverted, so the newest message comes first in the document.
	for (const page of [alicePage, bobPage])
		await expect(page.getByRole('article')).toHaveText([
			/^how are you\?/,
			/^hello/
		])
})

test('acceptance 5: a zero balance blocks sending and keeps the draft', async ({
	standIn,
	openDevice
}) => {
	const page = await openDevice({ account: standIn.getAccount('newcomer') })
	await getChatRow(page, 'AI assistant').click()

	await sendMessage(page, 'hello')

	await expect(
		page.getByText(
			'You need a small balance of the network coin to send messages'
		)
	).toBeVisible()
	await expect(getComposer(page)).toHaveValue('hello')
	await expect(page.getByRole('article')).toHaveCount(0)
	expect(standIn.chains.ADM.receivedBroadcasts).toEqual([])
})

test('acceptance 9: a message queued offline is confirmed after reconnecting', async ({
	standIn,
	openDevice
}) => {
	const { page, bob } = await openChatWithBob({ standIn, openDevice })
	await page.context().setOffline(true)
	await expect(
		page.getByRole('button', { name: 'Send transfer' })
	).toBeDisabled()

	await sendMessage(page, 'from the plane')
	await expect(getMessage(page, /from the plane.*Queued/)).toBeVisible()
	await page.context().setOffline(false)

	await expect(getMessage(page, /from the plane.*Confirmed/)).toBeVisible()
	expect(bob.readMessages().map(({ payload }) => payload.text)).toEqual([
		'from the plane'
	])
})

test('acceptance 11: pressing up twice after "/" fills in the older command', async ({
	standIn,
	openDevice
}) => {
	const page = await openDevice({
		account: standIn.createFundedAccount('alice', FUNDING)
	})
	await getChatRow(page, 'AI assistant').click()
	for (const command of ['/help', '/height']) {
		await sendMessage(page, command)
		await expect(getMessage(page, `You: ${command}`)).toBeVisible()
	}

	await getComposer(page).fill('/')
	await page.getByRole('button', { name: 'Older command' }).click()
	await expect(getComposer(page)).toHaveValue('/height')
	await page.getByRole('button', { name: 'Older command' }).click()

	await expect(getComposer(page)).toHaveValue('/help')
})

test('Retry sends a rejected message', async ({ standIn, openDevice }) => {
	const { page } = await openChatWithBob({ standIn, openDevice })
	standIn.chains.ADM.setBroadcastBehavior('reject')
	await sendMessage(page, 'Window or aisle?')
	await expect(getMessage(page, /aisle.*Not sent/)).toBeVisible()

	standIn.chains.ADM.setBroadcastBehavior('accept')
	await page.getByRole('button', { name: 'Retry' }).click()

	await expect(getMessage(page, /aisle.*Confirmed/)).toBeVisible()
})

test('a swipe to the left replies to a message', async ({
	standIn,
	openDevice
}) => {
	const { page, bob, messageIds } = await openChatWithBob(
		{ standIn, openDevice },
		['Train or car?']
	)
	await getMessage(page, 'Train or car?').hover()
	const { y, height } = await getMessage(page, 'Train or car?').boundingBox()
	await page.mouse.move(300, y + height / 2)
	await page.mouse.down()
	await page.mouse.move(180, y + height / 2, { steps: 8 })
	await page.mouse.up()
	await expect(
		page.getByRole('button', { name: 'Cancel reply' })
	).toBeVisible()

	await sendMessage(page, 'The train')

	await expect(getMessage(page, /The train.*Confirmed/)).toContainText(
		'Train or car?'
	)
	expect(bob.readMessages()[0].payload).toEqual({
		kind: 'text',
		text: 'The train',
		replyToId: messageIds[0]
	})
})

test('a reaction reaches the partner', async ({ standIn, openDevice }) => {
	const { page, bob, messageIds } = await openChatWithBob({
		standIn,
		openDevice
	})
	await pressAndHold(getMessage(page, 'Hi Alice'))

	await page.getByRole('button', { name: 'React with 👍' }).click()

	await expect(
		page.getByRole('button', { name: 'You: 👍, Confirmed' })
	).toBeVisible()
	expect(bob.readMessages()[0].payload).toEqual({
		kind: 'reaction',
		targetId: messageIds[0],
		emoji: '👍'
	})
})

test('a tap on a quote scrolls to a message on an older page', async ({
	standIn,
	openDevice
}) => {
	const { page, alice, bob, messageIds } = await openChatWithBob(
		{ standIn, openDevice },
		createNumberedTexts(200)
	)
	bob.sendPayload(alice, {
		kind: 'text',
		text: 'About this',
		replyToId: messageIds[60]
	})

	await getMessage(page, 'About this').getByRole('button').click()

	await expect(getMessage(page, 'Message 60.')).toBeInViewport()
})

test('a tap on a quote finds a loaded message among rows of different heights', async ({
	standIn,
	openDevice
}) => {
	const tallTexts = Array(10).fill('A line\n'.repeat(20))
	const { page, alice, bob, messageIds } = await openChatWithBob(
		{ standIn, openDevice },
		[...tallTexts, ...createNumberedTexts(30)]
	)
	await expect(page.getByRole('article')).toHaveCount(40)
	bob.sendPayload(alice, {
		kind: 'text',
		text: 'About this',
		replyToId: messageIds[tallTexts.length + 5]
	})

	await getMessage(page, 'About this').getByRole('button').click()

	await expect(getMessage(page, 'Message 5.')).toBeInViewport()
})

test('a search result opens at its message, and the jump button returns to the latest', async ({
	standIn,
	openDevice
}) => {
	const { page } = await openChatList(
		{ standIn, openDevice },
		createNumberedTexts(200).with(60, 'Код от двери 4711')
	)

	await page.getByRole('searchbox').fill('ДВЕРИ')
	await getChatRow(page, '4711').click()
	await expect(getMessage(page, '4711')).toBeInViewport()

	await page.getByRole('button', { name: 'Jump to latest' }).click()
	await expect(getMessage(page, 'Message 199.')).toBeInViewport()
})

test('scrolling from a search result pages to both ends of the chat', async ({
	standIn,
	openDevice
}) => {
	const { page } = await openChatList(
		{ standIn, openDevice },
		createNumberedTexts(120).with(60, 'The door code')
	)
	await page.getByRole('searchbox').fill('door')
	await getChatRow(page, 'The door code').click()
	await expect(getMessage(page, 'The door code')).toBeInViewport()
	await page.getByTestId('message-list').hover()

	for (const [deltaY, text] of [
		[-1500, 'Message 0.'],
		[1500, 'Message 119.']
	])
		await expect(async () => {
			await page.mouse.wheel(0, deltaY)
			await expect(getMessage(page, text)).toBeInViewport({
				timeout: 500
			})
		}).toPass({ intervals: [0] })
})
