import { bytesToHex } from '@noble/hashes/utils.js'

import {
	copySecret,
	enableBiometrics,
	exportKeys,
	revealPassphrase,
	setNotificationsEnabled,
	verifyPin
} from '@/store/account/account.thunk'

import {
	type AccountFixture,
	TEST_PIN,
	WRONG_PIN,
	setUpAccount
} from './test-support/set-up-account'

const TEXTS = {
	incoming: 'meet me at the lighthouse',
	outgoing: 'bring the blue folder',
	draft: 'half-written reply',
	nickname: 'Captain Nemo'
}
let fixture: AccountFixture
let secrets: string[]
let unlockedStateJson: string
/** Every value ever written, including those that were replaced. */
const writtenValues = { keyValueStorage: [], secureStorage: [] }

function encodeSecret(secret: string | Uint8Array): string[] {
	const bytes = Buffer.from(secret)
	return [
		bytes.toString('hex'),
		bytes.toString('base64'),
		typeof secret === 'string' ? secret : bytes.join(',')
	]
}

const findLeaks = (values: string[], text: string) =>
	values.filter(value => text.includes(value))

beforeAll(async () => {
	fixture = await setUpAccount({ isLoggedIn: false })
	const { device, network, owner, standIns } = fixture
	for (const [storageName, values] of Object.entries(writtenValues)) {
		const { setItem } = standIns[storageName]
		standIns[storageName].setItem = (key, value) => {
			values.push(key, value)
			return setItem(key, value)
		}
	}
	const partner = network.createFundedAccount('partner', {
		balances: { ADM: '1' },
		hasAddressRecords: false
	})
	await device.logIn(owner)
	await device.waitUntilConnected()

	standIns.biometrics.isEnrolled = true
	await device.runThunk(enableBiometrics({ pin: TEST_PIN, prompt: 'Unlock' }))
	await device.runThunk(setNotificationsEnabled(true))
	await device.runThunk(verifyPin(WRONG_PIN)).catch(() => undefined)
	await device.runThunk(
		copySecret(
			(await device.runThunk(revealPassphrase(TEST_PIN))).join(' ')
		)
	)
	const exportedKeys = await device.runThunk(exportKeys(TEST_PIN))

	const { messaging } = device.getSession()
	partner.sendText(owner, TEXTS.incoming)
	await network.awaitResult(
		messaging.startChat({
			address: partner.address,
			publicKey: bytesToHex(partner.publicKey),
			nickname: TEXTS.nickname
		})
	)
	await network.awaitResult(messaging.openChat(partner.address))
	await network.awaitResult(
		messaging.sendText({
			partnerAddress: partner.address,
			text: TEXTS.outgoing
		})
	)
	await network.awaitResult(
		messaging.saveDraft(partner.address, {
			text: TEXTS.draft,
			replyToMessageId: null
		})
	)
	await network.waitUntil(() =>
		JSON.stringify(device.getState()).includes(TEXTS.incoming)
	)
	await network.advanceTime(5000)
	unlockedStateJson = JSON.stringify(device.getState())
	await device.lock()
	await network.advanceTime(100)

	secrets = [
		...[
			owner.passphrase,
			owner.seed,
			owner.secretKey.subarray(0, 32)
		].flatMap(encodeSecret),
		...exportedKeys.map(key => key.privateKey),
		standIns.biometrics.storedKey,
		TEST_PIN
	]
})
afterAll(() => fixture.network.stop())

const getPrivateValues = () => [
	...secrets,
	...Object.values(TEXTS).flatMap(encodeSecret)
]

it.each(['keyValueStorage', 'secureStorage'])(
	'writes no secret and no text to %s',
	storageName => {
		expect(writtenValues[storageName]).not.toEqual([])
		expect(
			findLeaks(getPrivateValues(), writtenValues[storageName].join('\n'))
		).toEqual([])
	}
)

it('logs no secret and no text', () => {
	expect(
		findLeaks(
			getPrivateValues(),
			JSON.stringify(fixture.standIns.logger.warnings)
		)
	).toEqual([])
})

it('sends no secret and no text to the relay', () => {
	expect(
		findLeaks(
			getPrivateValues(),
			fixture.device.link.frames.map(frame => frame.text).join('\n')
		)
	).toEqual([])
})

it('keeps no secret in the state of an unlocked account', () => {
	expect(findLeaks(secrets, unlockedStateJson)).toEqual([])
})

it('keeps no text in the state of a locked account', () => {
	expect(
		findLeaks(getPrivateValues(), JSON.stringify(fixture.device.getState()))
	).toEqual([])
})
