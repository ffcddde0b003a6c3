import {
	type RefObject,
	useEffect,
	useEffectEvent,
	useRef,
	useState
} from 'react'
import type { FlatList, FlatListProps } from 'react-native'

import type { MessageListItem } from './create-list-items'

/** A new object starts a new scroll, also to the same position. */
export type ScrollRequest =
	{ kind: 'latest' } | { kind: 'message' | 'unread'; messageId: string }

interface ListScroll {
	isScrolledUp: boolean
	/** The request has been carried out or abandoned. */
	isSettled: boolean
	listProps: Pick<
		FlatListProps<MessageListItem>,
		'onScroll' | 'onScrollToIndexFailed' | 'scrollEventThrottle'
	> & { ref: RefObject<FlatList<MessageListItem> | null> }
}

const SCROLLED_UP_OFFSET = 240
const SCROLL_EVENT_INTERVAL_MS = 100
/** Long enough for the list to render and measure one more batch of rows. */
const ATTEMPT_INTERVAL_MS = 60
const MAX_ATTEMPT_COUNT = 50
/** In the inverted list, 1 is the top of the viewport. */
const VIEW_POSITIONS = { message: 0.5, unread: 0.9 }

export function useListScroll(
	items: readonly MessageListItem[],
	request: ScrollRequest | null
): ListScroll {
	const listRef = useRef<FlatList<MessageListItem>>(null)
	const hasAttemptFailedRef = useRef(false)
	const [isScrolledUp, setIsScrolledUp] = useState(false)
	const [settledRequest, setSettledRequest] = useState<ScrollRequest | null>(
		null
	)

	/** Returns `false` while the row has not been measured. */
	const attemptScroll = useEffectEvent((target: ScrollRequest): boolean => {
		hasAttemptFailedRef.current = false
		if (target.kind === 'latest')
			listRef.current?.scrollToOffset({ offset: 0 })
		else {
			const index = items.findIndex(
				({ message }) => message.id === target.messageId
			)
			if (index !== -1)
				listRef.current?.scrollToIndex({
					index,
					viewPosition: VIEW_POSITIONS[target.kind],
					animated: false
				})
		}
		return !hasAttemptFailedRef.current
	})

	useEffect(() => {
		if (!request) return
		let attemptCount = 0
		const timer = setInterval(() => {
			attemptCount++
			if (!attemptScroll(request) && attemptCount < MAX_ATTEMPT_COUNT)
				return
			clearInterval(timer)
			setSettledRequest(request)
		}, ATTEMPT_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [request])

	return {
		isScrolledUp,
		isSettled: settledRequest === request,
		listProps: {
			ref: listRef,
			scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
			onScroll: ({ nativeEvent }) =>
				setIsScrolledUp(
					nativeEvent.contentOffset.y > SCROLLED_UP_OFFSET
				),
			// Rows differ in height, so one that was never rendered has no known offset.
			onScrollToIndexFailed: ({ index, averageItemLength }) => {
				hasAttemptFailedRef.current = true
				listRef.current?.scrollToOffset({
					offset: index * averageItemLength,
					animated: false
				})
			}
		}
	}
}
