const MAX_DISPLAY_LENGTH = 13
const MAX_HEADING_LENGTH = 17

/** An amount never ends in an ellipsis, so a long one takes a smaller style and then wraps. */
export function getHeadlineVariant(
	characterCount: number
): 'display' | 'heading' | 'title' {
	if (characterCount <= MAX_DISPLAY_LENGTH) return 'display'
	return characterCount <= MAX_HEADING_LENGTH ? 'heading' : 'title'
}
