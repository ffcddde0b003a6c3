import { useEffect, useState } from 'react'

const DEBOUNCE_MS = 800

/** `true` from a change of `text` until it has been unchanged for a moment. */
export function useIsTyping(text: string): boolean {
	const [settledText, setSettledText] = useState(text)

	useEffect(() => {
		const timer = setTimeout(() => setSettledText(text), DEBOUNCE_MS)
		return () => clearTimeout(timer)
	}, [text])

	return text !== settledText
}
