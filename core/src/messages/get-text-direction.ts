const ISOLATE_INITIATOR_PATTERN = /[\u2066-\u2068]/
const ISOLATE_TERMINATOR = '\u2069'

// Regular expressions have no Bidi_Class property. Letters, spacing marks and
// the three directional marks approximate the strong classes L, R and AL.
const STRONG_PATTERN = /[\p{L}\p{Mc}\u200E\u200F\u061C]/u
const RIGHT_TO_LEFT_PATTERN =
	/[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFE\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u

/** Direction of the first strong character outside isolates (UAX 9, rules P2 and P3). */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
	let isolateDepth = 0
	for (const character of text) {
		if (ISOLATE_INITIATOR_PATTERN.test(character)) {
			isolateDepth++
		} else if (character === ISOLATE_TERMINATOR) {
			isolateDepth = Math.max(0, isolateDepth - 1)
		} else if (character === '\n') {
			isolateDepth = 0
		} else if (isolateDepth === 0 && STRONG_PATTERN.test(character)) {
			return RIGHT_TO_LEFT_PATTERN.test(character) ? 'rtl' : 'ltr'
		}
	}
	return 'ltr'
}
