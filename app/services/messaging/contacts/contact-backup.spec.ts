import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	selectChangedNicknameCount,
	selectContact,
	selectContactBackupStatus
} from '@/store/contacts/contacts.selector'
import { backUpContacts, setNickname } from '@/store/contacts/contacts.thunk'

import {
	type ChatDevice,
	createChatDevice,
	createChatFixture
} from '../test-support/chat-fixture'

const CAROL_ADDRESS = 'U123456789'

const fixture = createFixturePerTest(createChatFixture)

const getNickname = (device: ChatDevice, address = fixture.bob.address) =>
	selectContact(device.getState(), address)?.nickname
const restoreAccount = () =>
	createChatDevice(fixture.network, fixture.alice, fixture.bob)
const renameBob = (nickname: string) =>
	fixture.device.runThunk(setNickname(fixture.bob.address, nickname))

async function backUp(): Promise<void> {
	await fixture.device.runThunk(backUpContacts())
	await fixture.waitForBlock()
}

async function writeFromOtherDevice(
	names: Record<string, string>
): Promise<void> {
	fixture.alice.writeContactList(names)
	await fixture.waitForBlock()
}

it('reads the newest list on log-in', async () => {
	await writeFromOtherDevice({ [fixture.bob.address]: 'Old' })
	await writeFromOtherDevice({ [fixture.bob.address]: 'New' })

	expect(getNickname(await restoreAccount())).toBe('New')
})

it('writes nothing until the user asks', async () => {
	await renameBob('Bob')
	await fixture.network.advanceTime(120_000)

	expect(fixture.chain.receivedBroadcasts).toEqual([])
	expect(selectChangedNicknameCount(fixture.device.getState())).toBe(1)
})

it('counts no changed nickname after the backup confirms', async () => {
	await renameBob('Bob')

	await backUp()

	expect(selectChangedNicknameCount(fixture.device.getState())).toBe(0)
})

it('merges with a list that this device had not seen', async () => {
	fixture.device.rewriteFrames(frame => (frame.type === 'tx' ? null : frame))
	await writeFromOtherDevice({ [CAROL_ADDRESS]: 'Carol' })
	await renameBob('Bob')

	await backUp()

	const device = await restoreAccount()
	expect([getNickname(device), getNickname(device, CAROL_ADDRESS)]).toEqual([
		'Bob',
		'Carol'
	])
})

it('keeps a local change when another device writes the list', async () => {
	await renameBob('Local')

	await writeFromOtherDevice({ [fixture.bob.address]: 'Remote' })

	expect(getNickname(fixture.device)).toBe('Local')
})

it('keeps a nickname that a later list omits, as a change', async () => {
	await writeFromOtherDevice({ [fixture.bob.address]: 'Bob' })

	await writeFromOtherDevice({ [CAROL_ADDRESS]: 'Carol' })

	expect(
		selectContact(fixture.device.getState(), fixture.bob.address)
	).toMatchObject({ nickname: 'Bob', isBackedUp: false })
})

it('keeps a nickname that is changed back while its backup is pending', async () => {
	await writeFromOtherDevice({ [fixture.bob.address]: 'Bob' })
	await renameBob('Robert')
	await fixture.device.runThunk(backUpContacts())

	await renameBob('Bob')
	await fixture.waitForBlock()

	expect(getNickname(fixture.device)).toBe('Bob')
})

it('backs up the removal of a nickname', async () => {
	await writeFromOtherDevice({ [fixture.bob.address]: 'Bob' })
	await renameBob('')

	await backUp()

	expect(getNickname(await restoreAccount())).toBeNull()
})

it('pays once for two taps', async () => {
	await renameBob('Bob')

	await Promise.all([backUp(), fixture.device.dispatch(backUpContacts())])

	expect(fixture.countSignedTransactions()).toBe(1)
})

it('refuses to write without reading the list first', async () => {
	await renameBob('Bob')
	fixture.device.setOnline(false)

	await expect(backUp()).rejects.toMatchObject({ name: 'RelayError' })
})

it('reports a rejected backup', async () => {
	await renameBob('Bob')
	fixture.chain.setBroadcastBehavior('reject')

	await backUp()

	expect(selectContactBackupStatus(fixture.device.getState())).toBe('failed')
})
