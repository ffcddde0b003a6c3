import type {
	ReceivedMessage,
	ScriptedAccount
} from '../accounts/scripted-account'
import type { StandInChains } from '../chains/create-stand-in-chains'

/** After each ADM block, passes on the messages that `account` has newly received. */
export function followMessages(
	chains: StandInChains,
	account: ScriptedAccount,
	onBlock: (messages: ReceivedMessage[]) => void
): void {
	// A reorganization confirms a message a second time.
	const seenIds = new Set<string>()
	let previousHeight = chains.ADM.ledger.getHeight()
	chains.ADM.subscribe({
		onHeight(height) {
			const messages = account
				.readMessages(previousHeight + 1)
				.filter(({ id }) => !seenIds.has(id))
			for (const { id } of messages) seenIds.add(id)
			previousHeight = height
			onBlock(messages)
		}
	})
}
