import type { BotKind, Contact } from '@/types/chat.type'
import type { BuildConfiguration } from '@/types/dependencies.type'
import type { SqlExecutor } from '@/types/storage.type'

import type { DatabaseTransaction } from '@/services/database/database.service'

import type { MessagingContext } from '../messaging-context.type'
import { JSON_LIST } from '../storage/message-table'

/** The network's bounty, donation and betting bots. Nothing on the chain marks a bot. */
const OTHER_BOT_ADDRESSES = [
	'U1644771796259136854',
	'U380651761819723095',
	'U17840858470710371662'
]

interface ContactRow {
	address: string
	public_key: string | null
	nickname: string | null
	backed_up_nickname: string | null
	bot_kind: BotKind | null
	is_verified: number
}

function getKnownBotKind(
	configuration: BuildConfiguration,
	address: string
): BotKind | null {
	if (address === configuration.assistantAddress) return 'ai'
	if (address === configuration.exchangerAddress) return 'exchanger'
	return OTHER_BOT_ADDRESSES.includes(address) ? 'other' : null
}

function createContact(
	configuration: BuildConfiguration,
	address: string,
	row?: ContactRow
): Contact {
	const knownBotKind = getKnownBotKind(configuration, address)
	return {
		address,
		publicKey: row?.public_key ?? null,
		nickname: row?.nickname ?? null,
		isBackedUp: row?.nickname === row?.backed_up_nickname,
		botKind: knownBotKind ?? row?.bot_kind ?? null,
		isKnownBot: knownBotKind !== null,
		isVerified: row?.is_verified === 1
	}
}

/** Returns a contact for each of `addresses`, with defaults where nothing is stored. */
export async function selectContacts(
	sql: SqlExecutor,
	configuration: BuildConfiguration,
	addresses: readonly string[]
): Promise<Contact[]> {
	const rows = await sql.selectRows<ContactRow>(
		`SELECT * FROM contacts WHERE address IN ${JSON_LIST}`,
		[JSON.stringify(addresses)]
	)
	const rowsByAddress = new Map(rows.map(row => [row.address, row]))
	return addresses.map(address =>
		createContact(configuration, address, rowsByAddress.get(address))
	)
}

/** The stored contacts, the assistant and the exchanger. */
export async function selectAllContacts(
	sql: SqlExecutor,
	configuration: BuildConfiguration
): Promise<Contact[]> {
	const rows = await sql.selectRows<ContactRow>('SELECT * FROM contacts')
	const unstoredAddresses = [
		configuration.assistantAddress,
		configuration.exchangerAddress
	].filter(address => !rows.some(row => row.address === address))
	return [
		...rows.map(row => createContact(configuration, row.address, row)),
		...unstoredAddresses.map(address =>
			createContact(configuration, address)
		)
	]
}

export async function publishContacts(
	{ configuration, emitEvent }: MessagingContext,
	transaction: DatabaseTransaction,
	addresses: readonly string[]
): Promise<void> {
	const contacts = await selectContacts(transaction, configuration, addresses)
	transaction.addCommitListener(() =>
		emitEvent({ type: 'messaging/contactsChanged', payload: contacts })
	)
}

/** The pinned keys of `addresses`, by address. */
export async function selectPublicKeys(
	sql: SqlExecutor,
	addresses: readonly string[]
): Promise<Map<string, string>> {
	const rows = await sql.selectRows<{ address: string; public_key: string }>(
		`SELECT address, public_key FROM contacts WHERE address IN ${JSON_LIST} AND public_key IS NOT NULL`,
		[JSON.stringify(addresses)]
	)
	return new Map(rows.map(row => [row.address, row.public_key]))
}

export async function selectPublicKey(
	sql: SqlExecutor,
	address: string
): Promise<string | null> {
	return (await selectPublicKeys(sql, [address])).get(address) ?? null
}

/** An address binds its key with only 64 bits, so the first key is never replaced. */
export async function insertPublicKeys(
	sql: SqlExecutor,
	publicKeys: ReadonlyMap<string, string>
): Promise<void> {
	await sql.runStatement(
		`INSERT INTO contacts (address, public_key) SELECT key, value FROM json_each(?) WHERE true
		ON CONFLICT (address) DO UPDATE SET public_key = excluded.public_key WHERE public_key IS NULL`,
		[JSON.stringify(Object.fromEntries(publicKeys))]
	)
}

export async function saveContactField(
	sql: SqlExecutor,
	address: string,
	column: 'nickname' | 'bot_kind' | 'is_verified',
	value: string | number | null
): Promise<void> {
	await sql.runStatement(
		`INSERT INTO contacts (address, ${column}) VALUES (?, ?) ON CONFLICT (address) DO UPDATE SET ${column} = excluded.${column}`,
		[address, value]
	)
}

/**
 * Takes the names of the list on the chain (`null` clears one), except where the
 * user has changed a nickname since the previous list. A list that this device
 * wrote changes no nickname, since the user may have edited one while it was pending.
 */
export async function mergeBackedUpNicknames(
	sql: SqlExecutor,
	names: Record<string, string | null>,
	{ isOwnList }: { isOwnList: boolean }
): Promise<void> {
	const parameters = [JSON.stringify(names)]
	// Another device's write can omit an entry; the nickname then needs a new backup.
	await sql.runStatement(
		'UPDATE contacts SET backed_up_nickname = NULL WHERE address NOT IN (SELECT key FROM json_each(?))',
		parameters
	)
	await sql.runStatement(
		`INSERT INTO contacts (address, nickname, backed_up_nickname) SELECT key, value, value FROM json_each(?) WHERE true
		ON CONFLICT (address) DO UPDATE SET
			nickname = CASE WHEN NOT ? AND nickname IS backed_up_nickname THEN excluded.nickname ELSE nickname END,
			backed_up_nickname = excluded.backed_up_nickname`,
		[...parameters, Number(isOwnList)]
	)
}
