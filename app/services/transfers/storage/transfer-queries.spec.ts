import { WALLET_TABLES } from '@/services/database/migrations/001-wallet-tables'

import { createDeviceStandIns } from '../../../../dev/testing/create-device-stand-ins'

import {
	findLastPaymentToPartner,
	findRecordsByHash,
	listPaymentsToAddress,
	listRecipientsWithSameSuffix,
	listTrackedIds,
	listUnsettledPayments,
	listWalletRecords
} from './transfer-queries'

async function explainQuery(runQuery) {
	const { databaseStorage } = await createDeviceStandIns()
	const connection = await databaseStorage.openDatabase(new Uint8Array(32))
	await connection.executeScript(WALLET_TABLES)
	const steps = []
	await runQuery({
		async selectRows(sql, parameters) {
			steps.push(
				...(await connection.selectRows(
					`EXPLAIN QUERY PLAN ${sql}`,
					parameters
				))
			)
			return []
		}
	})
	await connection.close()
	return steps.map(({ detail }) => detail).join('\n')
}

it.each([
	[
		'a page',
		sql =>
			listWalletRecords(sql, {
				coin: 'BTC',
				address: 'a',
				before: null,
				oldestTimeMs: 0,
				limit: 20
			}),
		/transfers_by_wallet .*\(time_ms,hash,id\)</
	],
	[
		'the tracked transfers',
		sql => listTrackedIds(sql, { network: 'BTC', tracking: 'active' }),
		/transfers_by_tracking \(network=\? AND tracking=\?/
	],
	[
		'the unsettled payments',
		sql => listUnsettledPayments(sql, 'BTC', 'a'),
		/transfers_by_tracking \(network=\? AND tracking=\?/
	],
	[
		'the payments to an address',
		sql =>
			listPaymentsToAddress(sql, {
				network: 'BTC',
				address: 'a',
				limit: 10
			}),
		/recipient_address=\?/
	],
	[
		'the last payment to a partner',
		sql => findLastPaymentToPartner(sql, 'BTC', 'U1'),
		/partner_address=\?/
	],
	[
		'the similar recipients',
		sql => listRecipientsWithSameSuffix(sql, 'BTC', 'a'),
		/<expr>=\?/
	],
	[
		'a hash',
		sql => findRecordsByHash(sql, 'BTC', 'a'),
		/kind=\? AND value=\?/
	]
])(
	'finds %s through an index, without a scan or a sort',
	async (_name, runQuery, expectedSearch) => {
		const plan = await explainQuery(runQuery)

		expect(plan).toMatch(expectedSearch)
		expect(plan).not.toMatch(/SCAN transfer|TEMP B-TREE/)
	}
)
