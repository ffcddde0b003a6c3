import { createDevelopmentConfiguration } from '../development.config'
import {
	type TestNetwork,
	createTestNetwork
} from '../testing/create-test-network'

const ADM = 100_000_000n
const SETTLEMENT_TIME_MS = 15_000

let network: TestNetwork
let user, bots

beforeEach(async () => {
	network = await createTestNetwork({ relayCount: 0 })
	user = network.createFundedAccount('user', {
		balances: { ADM: '2000', ETH: '1' }
	})
	bots = network.startBots()
})
afterEach(() => network.stop())

async function waitForReplies() {
	await network.advanceTime(SETTLEMENT_TIME_MS)
	return user.readMessages()
}

async function askBot(bot, text) {
	user.sendText(bot, text)
	return (await waitForReplies()).at(-1).payload.text
}

const getAdmPayments = replies =>
	replies.map(({ amount }) => amount).filter(amount => amount > 0n)

it('runs the bots at the configured addresses', () => {
	expect(createDevelopmentConfiguration([])).toMatchObject({
		assistantAddress: bots.assistant.address,
		exchangerAddress: bots.exchanger.address
	})
})

it('has the assistant say that it is a stand-in', async () => {
	expect(await askBot(bots.assistant, 'Who are you?')).toContain('stand-in')
})

describe('exchanger', () => {
	it.each([
		['/help', 'My fee is **5%**'],
		['/RATES eth', 'ETH/USD: **3 000**'],
		['/calc 2 ETH in EUR', '**5 520.00 EUR**'],
		['/test 0.1 ETH to ADM', '**14 249.5 ADM**'],
		['/test 1 ETH to ADM', 'daily limit'],
		['/test 0,1 ETH to ADM', 'Write it like this'],
		['/balances', '**5 000 000** _ADM_'],
		['/fees', 'I do not know that command']
	])('answers %s', async (command, expectedText) => {
		expect(await askBot(bots.exchanger, command)).toContain(expectedText)
	})

	it('pays out ADM for an ETH deposit, after both fees', async () => {
		user.sendChatTransfer(bots.exchanger, {
			coin: 'ETH',
			amount: 10n ** 17n,
			comment: ' "adm" '
		})

		expect(getAdmPayments(await waitForReplies())).toEqual([
			1_424_950_000_000n
		])
	})

	it('pays out BTC to the published address, with a claim', async () => {
		user.sendChatTransfer(bots.exchanger, {
			coin: 'ADM',
			amount: 1800n * ADM,
			comment: 'BTC'
		})

		const replies = await waitForReplies()

		expect(replies.at(-1).payload).toMatchObject({
			kind: 'transfer_claim',
			coin: 'BTC',
			amount: '37400'
		})
		expect(user.getBalance('BTC')).toBe(37_400n)
	})

	it('refunds the second of two deposits that together reach the daily limit', async () => {
		bots.exchangerSettings.dailyLimitUsd = 20
		user.sendChatTransfer(bots.exchanger, {
			coin: 'ADM',
			amount: 500n * ADM,
			comment: 'DASH'
		})
		user.sendChatTransfer(bots.exchanger, {
			coin: 'ADM',
			amount: 500n * ADM,
			comment: 'DASH'
		})

		expect(getAdmPayments(await waitForReplies())).toEqual([
			49_950_000_000n
		])
	})

	it('refunds a coin that it does not accept', async () => {
		bots.exchangerSettings.acceptedCoins = ['BTC']
		user.sendChatTransfer(bots.exchanger, {
			coin: 'ADM',
			amount: 10n * ADM,
			comment: 'DASH'
		})

		expect(getAdmPayments(await waitForReplies())).toEqual([950_000_000n])
	})

	it('refunds when the published payout address is invalid', async () => {
		user.writeRecord('dash:address', 'not an address')
		user.sendChatTransfer(bots.exchanger, {
			coin: 'ADM',
			amount: 10n * ADM,
			comment: 'DASH'
		})

		expect(getAdmPayments(await waitForReplies())).toEqual([950_000_000n])
	})

	it('reads any text as the missing payout coin', async () => {
		user.sendChatTransfer(bots.exchanger, {
			coin: 'ADM',
			amount: 10n * ADM,
			comment: 'to BTC'
		})

		expect(await askBot(bots.exchanger, '/help')).toContain('Which coin')
	})

	it('refunds a deposit without a payout coin on /cancel', async () => {
		user.sendChatTransfer(bots.exchanger, {
			coin: 'ADM',
			amount: 10n * ADM
		})
		user.sendText(bots.exchanger, '/cancel')

		expect(getAdmPayments(await waitForReplies())).toEqual([950_000_000n])
	})

	it('pays nothing for a claim that overstates its amount', async () => {
		const hash = user.sendCoins({
			coin: 'ETH',
			recipient: bots.exchanger.getCoinAddress('ETH'),
			amount: 10n ** 16n
		})
		user.sendPayload(bots.exchanger, {
			kind: 'transfer_claim',
			coin: 'ETH',
			amount: String(10n ** 17n),
			hash,
			comment: 'ADM'
		})

		expect(
			(await waitForReplies()).map(({ payload }) => payload.text)
		).toEqual([expect.stringContaining('did not pay me that amount')])
	})

	it('pays once for a repeated claim', async () => {
		const amount = 10n ** 16n
		const { hash } = user.sendChatTransfer(bots.exchanger, {
			coin: 'ETH',
			amount,
			comment: 'ADM'
		})
		user.sendPayload(bots.exchanger, {
			kind: 'transfer_claim',
			coin: 'ETH',
			amount: String(amount),
			hash,
			comment: 'ADM'
		})

		expect(getAdmPayments(await waitForReplies())).toHaveLength(1)
	})
})
