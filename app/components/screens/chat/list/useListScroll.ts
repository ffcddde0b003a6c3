import {
	type RefObject,
	useCallback,
	useEffect,
	useEffectEvent,
	useRef,
	useState
} from 'react'
import type { FlatList, FlatListProps, ViewToken } from 'react-native'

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
		| 'onScroll'
		| 'onScrollBeginDrag'
		| 'onScrollToIndexFailed'
		| 'onViewableItemsChanged'
		| 'scrollEventThrottle'
	> & { ref: RefObject<FlatList<MessageListItem> | null> }
}

const SCROLLED_UP_OFFSET = 240
/** Android drops a throttled event, and the list would miss the offset of the last attempt. */
const SCROLL_EVENT_INTERVAL_MS = 16
/** Long enough for the list to render and measure one more batch of rows. */
const ATTEMPT_INTERVAL_MS = 60
const MAX_ATTEMPT_COUNT = 50
/** In the inverted list, 1 is the top of the viewport. */
const VIEW_POSITIONS = { center: 0.5, top: 1 }

export function useListScroll(
	items: readonly MessageListItem[],
	request: ScrollRequest | null
): ListScroll {
	const listRef = useRef<FlatList<MessageListItem>>(null)
	const viewableIdsRef = useRef<string[]>([])
	const [isScrolledUp, setIsScrolledUp] = useState(false)
	const [settledRequest, setSettledRequest] = useState<ScrollRequest | null>(
		null
	)
	const isSettled = settledRequest === request

	/**
	 * Returns whether the scroll is complete. The list estimates the offset of a
	 * row that it has not measured and learns its own offset asynchronously, so
	 * only its viewability report proves that it has reached the row.
	 */
	const attemptScroll = useEffectEvent((target: ScrollRequest): boolean => {
		if (target.kind === 'latest') {
			listRef.current?.scrollToOffset({ offset: 0 })
			return true
		}
		const index = items.findIndex(
			({ message }) => message.id === target.messageId
		)
		if (index === -1) return true
		const isViewable = viewableIdsRef.current.includes(target.messageId)
		const fillsViewport = isViewable && viewableIdsRef.current.length === 1
		listRef.current?.scrollToIndex({
			index,
			viewPosition:
				target.kind === 'unread' || fillsViewport
					? VIEW_POSITIONS.top
					: VIEW_POSITIONS.center,
			animated: false
		})
		return isViewable
	})

	useEffect(() => {
		if (!request || isSettled) return
		let attemptCount = 0
		const timer = setInterval(() => {
			attemptCount++
			if (!attemptScroll(request) && attemptCount < MAX_ATTEMPT_COUNT)
				return
			clearInterval(timer)
			setSettledRequest(request)
		}, ATTEMPT_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [isSettled, request])

	const storeViewableIds = useCallback(
		({ viewableItems }: { viewableItems: ViewToken[] }) => {
			viewableIdsRef.current = viewableItems.map(({ key }) => key)
		},
		[]
	)

	return {
		isScrolledUp,
		isSettled,
		listProps: {
			ref: listRef,
			scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
			onScroll: ({ nativeEvent }) =>
				setIsScrolledUp(
					nativeEvent.contentOffset.y > SCROLLED_UP_OFFSET
				),
			onScrollBeginDrag: () => setSettledRequest(request),
			onViewableItemsChanged: storeViewableIds,
			// Rows differ in height, so one that was never rendered has no known offset.
			onScrollToIndexFailed: ({ index, averageItemLength }) =>
				listRef.current?.scrollToOffset({
					offset: index * averageItemLength,
					animated: false
				})
		}
	}
}
