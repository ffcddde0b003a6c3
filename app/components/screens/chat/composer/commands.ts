const COMMAND_PREFIX = '/'
const MAX_SUGGESTION_COUNT = 12

/** The commands of the open-source ADAMANT exchanger. */
const EXCHANGER_COMMANDS = [
	'/help',
	'/rates',
	'/calc',
	'/test',
	'/balances',
	'/cancel',
	'/version'
]

interface CommandInput {
	text: string
	/** Sent commands, newest first and without duplicates. */
	history: readonly string[]
}

export const isCommand = (text: string): boolean =>
	text.startsWith(COMMAND_PREFIX)

export const getCommandName = (text: string): string =>
	text.replace(/\s[^]*/, '').toLowerCase()

/** Command names, recent ones first. While a name is being typed, only those that complete it. */
export function suggestCommands({
	text,
	history,
	isExchanger
}: CommandInput & { isExchanger: boolean }): string[] {
	const names = new Set([
		...history.map(getCommandName),
		...(isExchanger ? EXCHANGER_COMMANDS : [])
	])
	const typedName = getCommandName(text)
	return [...names]
		.filter(name => names.has(typedName) || name.startsWith(typedName))
		.slice(0, MAX_SUGGESTION_COUNT)
}

/** Cycles through `history`. From any other `text`, `older` selects the newest command. */
export function stepCommand({
	text,
	history,
	direction
}: CommandInput & { direction: 'older' | 'newer' }): string {
	const index = history.indexOf(text)
	const nextIndex =
		direction === 'older'
			? (index + 1) % history.length
			: Math.max(index, 0) - 1
	return history.at(nextIndex) ?? text
}
