import { COINS } from '@sealpost/core'

import { createHash, useStubNode } from '../../coins/test-support/stub-node'
import { TRANSFER_TOPIC } from '../convert-transaction'
import { formatQuantity, padAddress } from '../ethereum-reply.schema'

export const ALICE = '0x54bb74dAd6FC49E033971a6663f7f2954cD669Ea'
export const BOB = '0x55a1354836b9D44F668ED5B3c66aA7Fd6a002b99'
export const ROUTER = `0x${'77'.repeat(20)}`
export const USDT = COINS.USDT.contract
export const TIP_HEIGHT = 100_000

export const createWord = (value: number) => `0x${createHash(value)}`
export const getBlockTime = (height: number) => 1_700_000_000 + height * 12

export const createTransferLog = ({
	contract = USDT,
	from = BOB,
	to = ALICE,
	amount = 5
} = {}) => ({
	address: contract.toLowerCase(),
	topics: [TRANSFER_TOPIC, `0x${padAddress(from)}`, `0x${padAddress(to)}`],
	data: createWord(amount)
})

const formatTransaction = ({ hash, height, from, to, value, input }) => ({
	hash,
	blockHash: height === null ? null : createWord(height),
	from: from.toLowerCase(),
	to: to?.toLowerCase() ?? null,
	value: formatQuantity(value),
	nonce: '0x7',
	input
})

const formatReceipt = ({ hash, height, status, logs }) => ({
	transactionHash: hash,
	blockHash: createWord(height),
	status,
	gasUsed: '0x5208',
	effectiveGasPrice: '0x2',
	logs
})

function matchesIndexerQuery(entry, query) {
	const isTransferCall = entry.input.startsWith('0xa9059cbb')
	if (!query.and)
		return (
			!isTransferCall &&
			(query.txfrom === `eq.${entry.from}` ||
				query.txto === `eq.${entry.to}`)
		)
	const [, contract, sender, recipientWord] =
		/^\(txto\.eq\.(\w+),or\(txfrom\.eq\.(\w+),contract_to\.eq\.(\w+)\)\)$/.exec(
			query.and
		)
	return (
		entry.to === contract &&
		(entry.from === sender || entry.input.slice(10, 74) === recipientWord)
	)
}

function selectIndexerRows(entries, query) {
	const [operator, time] = query.time.split('.')
	return entries
		.filter(entry => matchesIndexerQuery(entry, query))
		.map(({ hash, height, value }) => ({
			time: getBlockTime(height),
			block: height,
			txhash: hash,
			value
		}))
		.filter(row =>
			operator === 'eq'
				? row.time === Number(time)
				: row.time <= Number(time)
		)
		.sort(
			(first, second) =>
				second.time - first.time ||
				second.txhash.localeCompare(first.txhash)
		)
		.slice(0, Number(query.limit))
}

/**
 * A node with the indexer, which serves the entries of `node.addTransaction`. The hash of
 * a block is its height. An entry with `isRemoved` remains only in the indexer.
 */
export function useStubChain() {
	let entries
	const listChainEntries = () => entries.filter(({ isRemoved }) => !isRemoved)
	const listBlockEntries = height =>
		listChainEntries().filter(entry => entry.height === Number(height))

	function findEntry(hash, formatEntry) {
		const entry = listChainEntries().find(
			candidate => candidate.hash === hash
		)
		return entry ? formatEntry(entry) : null
	}

	function getBlock(heightOrHash, hasBodies) {
		const height = Number(heightOrHash)
		if (height > TIP_HEIGHT) return null
		return {
			number: formatQuantity(height),
			hash: createWord(height),
			parentHash: createWord(Math.max(height - 1, 0)),
			timestamp: formatQuantity(getBlockTime(height)),
			transactions: listBlockEntries(height).map(entry =>
				hasBodies ? formatTransaction(entry) : entry.hash
			)
		}
	}

	const getLogs = ({ address, fromBlock, toBlock, topics }) =>
		listChainEntries()
			.filter(
				({ height }) =>
					height >= Number(fromBlock) && height <= Number(toBlock)
			)
			.flatMap(({ hash, height, logs }) =>
				logs.map(log => ({
					...log,
					transactionHash: hash,
					blockNumber: formatQuantity(height),
					removed: false
				}))
			)
			.filter(
				log =>
					log.address === address[0].toLowerCase() &&
					topics.every(
						(topic, index) =>
							topic === null || topic === log.topics[index]
					)
			)

	const node = useStubNode('ETH', () => {
		entries = []
		node.indexedHeight = TIP_HEIGHT
		return {
			eth_chainId: '0x1',
			eth_blockNumber: formatQuantity(TIP_HEIGHT),
			eth_getBlockByNumber: getBlock,
			eth_getBlockByHash: getBlock,
			eth_getBlockReceipts: hash =>
				listBlockEntries(hash).map(formatReceipt),
			eth_getTransactionByHash: hash =>
				findEntry(hash, formatTransaction),
			eth_getTransactionReceipt: hash => findEntry(hash, formatReceipt),
			eth_getLogs: getLogs,
			'/max_block': () => [{ max: node.indexedHeight, version: '2.5.0' }],
			'/ethtxs': query =>
				selectIndexerRows(
					entries.filter(
						({ height }) => height <= node.indexedHeight
					),
					query
				)
		}
	})

	/** By default a payment of ETH from Bob to Alice. Returns its hash. */
	node.addTransaction = fields => {
		const hash = createWord(1_000_000 + entries.length)
		entries.push({
			hash,
			height: 90,
			from: BOB,
			to: ALICE,
			value: 10n ** 18n + 1n,
			input: '0x',
			status: '0x1',
			logs: [],
			...fields
		})
		return hash
	}
	/** A direct transfer of 5 base units of USDT from Bob to Alice. */
	node.addTokenTransfer = fields =>
		node.addTransaction({
			to: USDT,
			value: 0n,
			input: `0xa9059cbb${padAddress(ALICE)}${createHash(5)}`,
			logs: [createTransferLog()],
			...fields
		})
	return node
}
