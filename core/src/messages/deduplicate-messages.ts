interface ReportedMessage {
	id: string
	/** `null` while the message is pending. */
	height: number | null
}

/** Keeps the last copy of each id, except that a pending copy never replaces a confirmed one. */
export function deduplicateMessages<Message extends ReportedMessage>(
	messages: readonly Message[]
): Message[] {
	const messagesById = new Map<string, Message>()
	for (const message of messages) {
		const previousHeight = messagesById.get(message.id)?.height ?? null
		if (message.height !== null || previousHeight === null)
			messagesById.set(message.id, message)
	}
	return [...messagesById.values()]
}
