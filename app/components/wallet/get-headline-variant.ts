const MAX_DISPLAY_LENGTH = 13
const MAX_HEADING_LENGTH = 18

/** An amount never ends in an ellipsis, so a long one takes a smaller style and then wraps. */
export function getHeadlineVariant(
	text: string
): 'display' | 'heading' | 'title' {
	if (text.length <= MAX_DISPLAY_LENGTH) return 'display'
	return text.length <= MAX_HEADING_LENGTH ? 'heading' : 'title'
}
