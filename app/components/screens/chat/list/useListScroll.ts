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
	/** The latest request has been carried out. */
	isSettled: boolean
	listProps: Pick<
		FlatListProps<MessageListItem>,
		'onScroll' | 'onScrollToIndexFailed' | 'scrollEventThrottle'
	> & { ref: RefObject<FlatList<MessageListItem> | null> }
}

const SCROLLED_UP_OFFSET = 240
const SCROLL_EVENT_INTERVAL_MS = 100
/** Long enough for the list to render and measure one more batch of rows. */
const RETRY_DELAY_MS = 60
/** In the inverted list, 1 is the top of the viewport. */
const VIEW_POSITIONS = { message: 0.5, unread: 0.9 }

export function useListScroll(
	items: readonly MessageListItem[],
	request: ScrollRequest | null
): ListScroll {
	const listRef = useRef<FlatList<MessageListItem>>(null)
	const [isScrolledUp, setIsScrolledUp] = useState(false)
	const [settledRequest, setSettledRequest] = useState<ScrollRequest | null>(
		null
	)
	const [failureCount, setFailureCount] = useState(0)

	const scrollToRequest = useEffectEvent(() => {
		if (!request) return
		setSettledRequest(request)
		if (request.kind === 'latest')
			return listRef.current?.scrollToOffset({ offset: 0 })
		const index = items.findIndex(
			({ message }) => message.id === request.messageId
		)
		if (index === -1) return
		listRef.current?.scrollToIndex({
			index,
			viewPosition: VIEW_POSITIONS[request.kind],
			animated: request.kind === 'message'
		})
	})

	useEffect(() => {
		const timer = setTimeout(scrollToRequest, RETRY_DELAY_MS)
		return () => clearTimeout(timer)
	}, [request, failureCount])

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
				listRef.current?.scrollToOffset({
					offset: index * averageItemLength,
					animated: false
				})
				setSettledRequest(null)
				setFailureCount(count => count + 1)
			}
		}
	}
}
