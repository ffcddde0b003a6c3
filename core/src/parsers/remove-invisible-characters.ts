const INVISIBLE_CHARACTERS =
	/[\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g

/**
 * Removes the zero-width and bidirectional control characters that copying
 * from a web page or a chat adds. Whitespace is kept.
 */
export function removeInvisibleCharacters(text: string): string {
	return text.replace(INVISIBLE_CHARACTERS, '')
}
