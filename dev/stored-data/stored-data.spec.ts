import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import initSqlJs from 'sql.js'

import { revealPassphrase } from '@/store/account/account.thunk'
import { selectChat } from '@/store/chats/chats.selector'
import { selectContact } from '@/store/contacts/contacts.selector'
import { selectDraft, selectOpenChat } from '@/store/messages/messages.selector'
import { openChat, searchMessages } from '@/store/messages/messages.thunk'
import { selectMessageTransfer } from '@/store/transfers/transfers.selector'
import { loadMessageTransfers } from '@/store/transfers/transfers.thunk'
import {
	selectVisibleCoins,
	selectWallet
} from '@/store/wallets/wallets.selector'

import { TEST_PIN } from '../development.config'
import { createSqlJsDatabaseStorage } from '../device/sql-js-database'
import { createTestDevice } from '../testing/create-test-device'
import { createTestNetwork } from '../testing/create-test-network'

import {
	DATABASE_FILE_NAME,
	FIXTURES_DIRECTORY,
	STORAGE_FILE_NAME,
	addRealScrypt
} from './fixture-format'

/** Unlocks an offline device, so that everything it shows comes from the fixture. */
async function openFixture(network, release) {
	const readFile = fileName =>
		readFileSync(path.join(FIXTURES_DIRECTORY, release, fileName))
	const items = JSON.parse(readFile(STORAGE_FILE_NAME).toString())
	const databaseStorage = createSqlJsDatabaseStorage({
		sqlJs: await initSqlJs(),
		initialFile: {
			keyHash: items.databaseKeyHash,
			bytes: readFile(DATABASE_FILE_NAME)
		}
	})
	const device = await createTestDevice(network, {
		overrides: {
			databaseStorage,
			crypto: addRealScrypt(network.chains.crypto)
		}
	})
	for (const storageName of ['secureStorage', 'keyValueStorage']) {
		for (const [key, value] of Object.entries(items[storageName]))
			await device.standIns[storageName].setItem(key, value)
	}
	device.setOnline(false)
	await network.awaitResult(device.runtime.start())
	await device.unlock()
	return device
}

const readSchema = device =>
	device.getSession().context.database.runRead(sql =>
		sql.selectRows(`
			SELECT entry.type, entry.name, field.name AS field_name
			FROM sqlite_master AS entry LEFT JOIN pragma_table_info(entry.name) AS field
			ORDER BY 1, 2, 3`)
	)

describe.each(readdirSync(FIXTURES_DIRECTORY))(
	'data stored by release %s',
	release => {
		let network
		let device
		let owner
		let partner
		let messages

		beforeAll(async () => {
			network = await createTestNetwork()
			owner = network.createEmptyAccount('alice')
			partner = network.createEmptyAccount('bob')
			device = await openFixture(network, release)
			await device.runThunk(openChat(partner.address))
			messages = [
				...selectOpenChat(device.getState(), partner.address).messages
			].reverse()
		})
		afterAll(() => network.stop())

		it('gives the passphrase for the PIN', async () => {
			const words = await device.runThunk(revealPassphrase(TEST_PIN))

			expect(words.join(' ')).toBe(owner.passphrase)
		})

		it('has every message in order', () => {
			expect(messages).toMatchObject([
				{
					direction: 'in',
					status: 'confirmed',
					content: { text: 'Привет 👋' },
					reactions: [{ emoji: '❤️' }]
				},
				{
					direction: 'out',
					status: 'confirmed',
					content: { text: 'Hello' },
					quote: { message: { id: messages[0].id } }
				},
				{
					direction: 'in',
					status: 'confirmed',
					content: { kind: 'transfer_claim' }
				},
				{
					direction: 'out',
					status: 'confirmed',
					content: { kind: 'adm_transfer' }
				},
				{
					direction: 'out',
					status: 'confirmed',
					content: { kind: 'transfer_claim' }
				},
				{
					direction: 'out',
					isQueued: true,
					content: { text: 'Queued offline' }
				}
			])
		})

		it('has every transfer with its status', async () => {
			const messageIds = messages.map(message => message.id)

			await device.runThunk(loadMessageTransfers(messageIds))

			expect(
				messageIds.flatMap(
					id => selectMessageTransfer(device.getState(), id) ?? []
				)
			).toMatchObject([
				{ coin: 'USDT', amount: '25000000', status: 'confirmed' },
				{
					coin: 'ADM',
					amount: '150000000',
					status: 'confirmed',
					comment: 'Rent'
				},
				{
					coin: 'BTC',
					amount: '100000',
					status: 'pending',
					comment: 'Rent'
				}
			])
		})

		it('has the draft', () => {
			expect(selectDraft(device.getState(), partner.address).text).toBe(
				'Unsent draft'
			)
		})

		it('has the search index', async () => {
			const { messages: matches } = await device.runThunk(
				searchMessages('привет')
			)

			expect(matches.map(match => match.id)).toEqual([messages[0].id])
		})

		it('has the contact', () => {
			expect(
				selectContact(device.getState(), partner.address)
			).toMatchObject({
				nickname: 'Bob',
				isVerified: true,
				publicKey: expect.any(String)
			})
		})

		it('has the pinned chat with its unread count', () => {
			expect(
				selectChat(device.getState(), partner.address)
			).toMatchObject({ isPinned: true, unreadCount: 2 })
		})

		it('has the hidden chat', () => {
			const spammer = network.createEmptyAccount('spammer')

			expect(
				selectChat(device.getState(), spammer.address).isHidden
			).toBe(true)
		})

		it('has the address and balance of a wallet', () => {
			expect(selectWallet(device.getState(), 'USDT')).toMatchObject({
				address: owner.getCoinAddress('USDT'),
				balance: expect.anything()
			})
		})

		it('has the hidden coin', () => {
			expect(selectVisibleCoins(device.getState())).not.toContain('DOGE')
		})

		it('has the settings', () => {
			expect(device.getState().settings).toMatchObject({
				appearance: 'light',
				language: 'ru',
				fiat: 'EUR',
				autoLockMinutes: 15
			})
		})

		it('has the relays and nodes', () => {
			expect(device.getState().nodes).toMatchObject({
				addedRelayUrls: ['wss://own-relay.test'],
				customNodes: [{ network: 'ETH', url: 'https://own-node.test' }],
				disabledNodeIds: ['ADM:https://adm-2.stand-in.test']
			})
		})

		it('migrates to the schema of a new database', async () => {
			const newDevice = await createTestDevice(network, {
				account: owner
			})

			expect(await readSchema(device)).toEqual(
				await readSchema(newDevice)
			)
		})
	}
)
