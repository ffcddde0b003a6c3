import { SUPPORTED_COINS } from '@sealpost/core'

import { enterPin } from './support/actions'
import { getChatRow, getMessage } from './support/chat-actions'
import { test as baseTest, expect } from './support/fixtures'
import { createWalletActions, toBaseUnits } from './support/wallet-actions'

const SWAP_BALANCES = { ADM: '100000' }

const test = baseTest.extend({
	/** Opens the device of Alice, who holds `balances` and has a message from Bob. */
	openApp: ({ standIn, openDevice }, provideFixture) =>
		provideFixture(async (balances = { ADM: '1' }) => {
			const alice = standIn.createFundedAccount('alice', { balances })
			const bob = standIn.createFundedAccount('bob', {
				balances: { ADM: '1' }
			})
			standIn.seedMessages([
				{ sender: bob, recipient: alice, text: 'Hi Alice' }
			])
			const page = await openDevice({ account: alice })
			return { page, alice, bob, wallet: createWalletActions(page) }
		})
})

async function openChatTransfer(page, wallet) {
	await getChatRow(page, 'Hi Alice').click()
	await wallet.getButton('chat:composer.sendTransfer').click()
}

async function openEditWallets(wallet) {
	await wallet.openWallets()
	await wallet.getButton('wallets:edit.title').click()
}

/** Opens the swap form and asks for a quote of `amount` ADM in USDT. */
async function requestSwapQuote({ page, alice, wallet }, exchanger, amount) {
	exchanger.sendText(alice, 'Ready to swap')
	await getChatRow(page, 'Ready to swap').click()
	await page.getByRole('button', { name: /Swap/ }).click()
	await wallet.fillTransfer({ amount })
	await wallet.getButton('swap:requestQuote').click()
}

test('acceptance 6: an in-chat transfer goes from pending to confirmed on both sides', async ({
	standIn,
	openDevice,
	openApp
}) => {
	const { page, alice, bob, wallet } = await openApp({ ADM: '10' })
	await openChatTransfer(page, wallet)
	const bobPage = await openDevice({ account: bob })
	await wallet.fillTransfer({ amount: '0.5' })
	await expect(page.getByText('1 ADM', { exact: true })).toBeVisible()

	standIn.chains.ADM.pauseMining()
	await wallet.confirmTransfer()
	await expect(getMessage(page, 'You sent 0.5 ADM, Pending')).toBeVisible()
	standIn.chains.ADM.resumeMining()

	await expect(getMessage(page, 'You sent 0.5 ADM, Confirmed')).toBeVisible()
	await getChatRow(bobPage, alice.address.slice(0, 7)).click()
	await expect(
		getMessage(bobPage, 'You received 0.5 ADM, Confirmed')
	).toBeVisible()
	await wallet.getButton('actions.back').click()
	await wallet.openWallets()
	await expect(
		page.getByTestId('wallet-ADM').getByText('9 ADM', { exact: true })
	).toBeVisible()
})

test('acceptance 7: an amount that leaves nothing for the fee disables Confirm', async ({
	openApp
}) => {
	const { page, bob, wallet } = await openApp({ ADM: '1' })
	await wallet.openWallets()
	await wallet.getButton('wallets:send').click()

	await wallet.fillTransfer({ recipient: bob.address, amount: '1' })

	await expect(page.getByText('Insufficient balance')).toBeVisible()
	await expect(wallet.getButton('send:confirm')).toBeDisabled()
})

test('acceptance 8: a hidden coin is absent from Send', async ({ openApp }) => {
	const { page, wallet } = await openApp()
	await openEditWallets(wallet)
	await wallet.toggleCoin('DOGE')
	await wallet.getButton('actions.done').click()

	await wallet.getButton('wallets:send').click()
	await wallet.openCoinPicker()

	await expect(page.getByRole('radio')).toHaveCount(11)
	await expect(page.getByRole('radio', { name: 'Doge' })).toHaveCount(0)
})

test('acceptance 8: the last visible coin cannot be hidden', async ({
	openApp
}) => {
	const { page, wallet } = await openApp()
	await openEditWallets(wallet)
	for (const coin of SUPPORTED_COINS.filter(coin => coin !== 'ADM'))
		await wallet.toggleCoin(coin)

	await wallet.toggleCoin('ADM')

	await expect(
		page.getByText('At least one wallet must stay visible')
	).toBeVisible()
	await expect(
		page.getByRole('switch', { name: 'Show ADAMANT' })
	).toBeChecked()
})

test('dragging a coin changes the order of the wallets', async ({
	openApp
}) => {
	const { page, wallet } = await openApp()
	await openEditWallets(wallet)

	await wallet.dragCoin('ETH', -2)
	await page.mouse.up()

	await expect(page.getByRole('switch').first()).toHaveAccessibleName(
		'Show Ethereum'
	)
	await wallet.getButton('actions.done').click()
	await expect(page.getByTestId(/^wallet-[A-Z]/).first()).toContainText(
		'Ethereum'
	)
})

test('a tap on a drag handle leaves the list usable', async ({ openApp }) => {
	const { page, wallet } = await openApp()
	await openEditWallets(wallet)

	await page.getByRole('button', { name: 'Reorder Ethereum' }).click()
	await wallet.toggleCoin('DOGE')

	await expect(page.getByText('11 of 12 shown')).toBeVisible()
})

test('an in-chat token transfer pays the address that the partner published', async ({
	openApp
}) => {
	const { page, bob, wallet } = await openApp({
		ADM: '1',
		ETH: '1',
		USDT: '100'
	})
	await openChatTransfer(page, wallet)
	await wallet.chooseCoin('USDT')
	await wallet.fillTransfer({ amount: '25.5' })

	await wallet.confirmTransfer()

	await expect(
		getMessage(page, 'You sent 25.5 USDT, Confirmed')
	).toBeVisible()
	expect(bob.getBalance('USDT')).toBe(toBaseUnits('25.5', 'USDT'))
})

test('a sped-up transfer pays once', async ({ standIn, openApp }) => {
	const { page, bob, wallet } = await openApp({ ADM: '1', BTC: '1' })
	standIn.chains.BTC.pauseMining()
	await wallet.openWallet('BTC')
	await wallet.getButton('wallets:send').click()
	await wallet.fillTransfer({
		recipient: bob.getCoinAddress('BTC'),
		amount: '0.25'
	})
	await wallet.confirmTransfer()

	await page.getByRole('button', { name: /0\.25 BTC Pending/ }).click()
	await wallet.getButton('wallets:replacement.speed_up.action').click()
	await enterPin(page)
	await expect(page.getByText('Sped up with a higher fee')).toBeVisible()
	standIn.chains.BTC.resumeMining()

	await expect(wallet.getSheet().getByText('Confirmed')).toBeVisible()
	expect(standIn.chains.BTC.receivedBroadcasts).toHaveLength(2)
	expect(bob.getBalance('BTC')).toBe(toBaseUnits('0.25', 'BTC'))
})

test('a transfer behind a refused one waits until it is resumed', async ({
	standIn,
	openApp
}) => {
	const { page, bob, wallet } = await openApp({ ADM: '1', ETH: '1' })
	const chain = standIn.chains.ETH
	chain.setBroadcastBehavior('stall', 1)
	await wallet.openWallet('ETH')
	for (const amount of ['0.1', '0.25']) {
		await wallet.getButton('wallets:send').click()
		await wallet.fillTransfer({
			recipient: bob.getCoinAddress('ETH'),
			amount
		})
		await wallet.confirmTransfer()
	}
	const [firstHash] = chain.pool.keys()
	chain.pool.delete(firstHash)
	chain.setBroadcastBehavior('reject', 1)
	// Opening a transfer checks it at once.
	await page.getByRole('button', { name: /0\.1 ETH/ }).click()
	await expect(wallet.getSheet().getByText('Failed')).toBeVisible()
	await wallet.closeSheet()

	await page.getByRole('button', { name: /0\.25 ETH On hold/ }).click()
	await wallet.getButton('wallets:replacement.unblock.action').click()
	await enterPin(page)

	await expect(wallet.getSheet().getByText('Confirmed')).toBeVisible()
	expect(bob.getBalance('ETH')).toBe(toBaseUnits('0.25', 'ETH'))
})

test('a swap shows the quote and is paid out', async ({ standIn, openApp }) => {
	const app = await openApp(SWAP_BALANCES)
	const { page, alice, wallet } = app
	await requestSwapQuote(app, standIn.bots.exchanger, '5000')
	await expect(page.getByTestId('swap-reply')).toContainText(
		'you would get about'
	)

	await wallet.confirmTransfer('swap:reviewDeposit')

	await expect(
		getMessage(page, 'You sent 5,000 ADM, Confirmed, USDT')
	).toBeVisible()
	await expect(
		getMessage(page, /You received [\d.]+ USDT, Confirmed/)
	).toBeVisible({ timeout: 40_000 })
	expect(alice.getBalance('USDT')).toBeGreaterThan(toBaseUnits('90', 'USDT'))
})

test('a swap over the daily limit is refunded', async ({
	standIn,
	openApp
}) => {
	const app = await openApp(SWAP_BALANCES)
	const { page, wallet } = app
	await requestSwapQuote(app, standIn.bots.exchanger, '60000')
	await expect(page.getByTestId('swap-reply')).toContainText(
		'exceeds your daily limit'
	)

	await wallet.confirmTransfer('swap:reviewDeposit')

	await expect(
		getMessage(page, 'You received 59,999.5 ADM, Confirmed')
	).toBeVisible()
})
