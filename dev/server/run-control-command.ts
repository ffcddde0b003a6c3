import {
	COINS,
	NETWORKS,
	type Network,
	SUPPORTED_COINS,
	parseAddress,
	parseAmount
} from '@sealpost/core'
import { z } from 'zod'

import { createAccountIdentity } from '../accounts/account-identity'
import type { Bots } from '../bots/start-bots'
import type { BroadcastBehavior, ChainControls } from '../chains/chain.type'
import type { NodeCondition } from '../chains/create-node'
import type { StandInChains } from '../chains/create-stand-in-chains'

import { TEST_LOGINS } from './seed-test-logins'

export interface ControlTarget {
	chains: StandInChains
	bots: Bots
}

interface ControlCommand {
	usage: string
	run(target: ControlTarget, commandArguments: string[]): void
}

const networkSchema = z.string().toUpperCase().pipe(z.enum(NETWORKS))
const coinSchema = z.string().toUpperCase().pipe(z.enum(SUPPORTED_COINS))
const countSchema = z.coerce.number().int().min(0).max(1000)
const coinListSchema = z
	.string()
	.transform(text => text.split(','))
	.pipe(z.array(coinSchema))

/** `usage` omits the optional leading network, without which the command applies to all five. */
function createChainCommand(
	usage: string,
	applyCommand: (chain: ChainControls, count?: number) => void
): ControlCommand {
	return {
		usage: `[network] ${usage}`.trim(),
		run({ chains }, commandArguments) {
			const network = networkSchema.safeParse(commandArguments[0]).data
			const count = countSchema
				.optional()
				.parse(commandArguments[network ? 1 : 0])
			const networks: readonly Network[] = network ? [network] : NETWORKS
			for (const selectedNetwork of networks)
				applyCommand(chains[selectedNetwork], count)
		}
	}
}

function createBehaviorCommand(behavior: BroadcastBehavior): ControlCommand {
	return createChainCommand('[broadcast count]', (chain, count) =>
		chain.setBroadcastBehavior(behavior, count)
	)
}

function createConditionCommand(condition: NodeCondition): ControlCommand {
	return {
		usage: '<network> [node number]',
		run({ chains }, [networkName, nodeNumber]) {
			const network = networkSchema.parse(networkName)
			const nodes = nodeNumber
				? [chains.getNode(network, countSchema.parse(nodeNumber))]
				: chains.listedNodes.filter(node => node.network === network)
			for (const node of nodes) node.setCondition(condition)
		}
	}
}

const COMMANDS = new Map<string, ControlCommand>(
	Object.entries({
		reject: createBehaviorCommand('reject'),
		stall: createBehaviorCommand('stall'),
		drop: createBehaviorCommand('drop'),
		'reject-yet-mine': createBehaviorCommand('reject_yet_mine'),
		'lose-reply': createBehaviorCommand('lose_reply'),
		accept: createChainCommand('', chain => {
			chain.setBroadcastBehavior('accept')
			chain.releaseTransactions()
		}),
		pause: createChainCommand('', chain => chain.pauseMining()),
		resume: createChainCommand('', chain => chain.resumeMining()),
		mine: createChainCommand('[block count]', (chain, count) =>
			chain.mineBlocks(count)
		),
		reorganize: createChainCommand('[depth]', (chain, depth = 1) =>
			chain.reorganizeBlocks(depth)
		),
		'stop-node': createConditionCommand('stopped'),
		'stall-node': createConditionCommand('stalled'),
		'start-node': createConditionCommand('running'),
		'lag-node': {
			usage: '<network> <node number> <block count>',
			run({ chains }, [network, nodeNumber, blockCount]) {
				chains
					.getNode(
						networkSchema.parse(network),
						countSchema.parse(nodeNumber)
					)
					.setLag(countSchema.parse(blockCount))
			}
		},
		fund: {
			usage: "<the coin's address, or a test login> <amount> <coin>",
			run({ chains }, [recipient = '', text = '', ticker]) {
				const coin = coinSchema.parse(ticker)
				const amount = parseAmount({ text, coin, locale: 'en' })
				if (amount < COINS[coin].minimumAmount)
					throw new RangeError(
						`amount ${text} is below the minimum of ${coin}`
					)
				const isTestLogin = TEST_LOGINS.some(
					({ name }) => name === recipient
				)
				chains.fundAddress(
					coin,
					isTestLogin
						? createAccountIdentity(recipient).getCoinAddress(coin)
						: parseAddress({ text: recipient, coin }),
					amount
				)
			}
		},
		exchanger: {
			usage: '<fee percent> <daily limit in USD> [accepted coins] [payout coins]',
			run(
				{ bots },
				[feePercent, dailyLimitUsd, acceptedCoins, payoutCoins]
			) {
				Object.assign(bots.exchangerSettings, {
					feePercent: z.coerce
						.number()
						.min(0)
						.max(100)
						.parse(feePercent),
					dailyLimitUsd: z.coerce
						.number()
						.min(0)
						.parse(dailyLimitUsd),
					acceptedCoins:
						coinListSchema.optional().parse(acceptedCoins) ??
						SUPPORTED_COINS,
					payoutCoins:
						coinListSchema.optional().parse(payoutCoins) ??
						SUPPORTED_COINS
				})
			}
		}
	} satisfies Record<string, ControlCommand>)
)

/** Throws an error whose message gives the cause and the usage. */
export function runControlCommand(
	target: ControlTarget,
	[name = '', ...commandArguments]: string[]
): void {
	const command = COMMANDS.get(name)
	if (!command)
		throw new Error(
			[
				'Commands:',
				...[...COMMANDS].map(
					([commandName, { usage }]) => `  ${commandName} ${usage}`
				)
			].join('\n')
		)
	try {
		command.run(target, commandArguments)
	} catch (cause) {
		const reason =
			cause instanceof z.ZodError
				? z.prettifyError(cause)
				: (cause as Error).message
		throw new Error(`${reason}\nUsage: ${name} ${command.usage}`, { cause })
	}
}
