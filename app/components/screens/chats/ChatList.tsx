import { type FC, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native'

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton'
import SearchField from '@/components/ui/SearchField'
import SectionTitle from '@/components/ui/SectionTitle'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useStore'

import { SPACING } from '@/config/theme.config'

import { selectVisibleChats } from '@/store/chats/chats.selector'

import ChatListFooter from './ChatListFooter'
import ChatRow from './ChatRow'
import SearchResultRow from './SearchResultRow'
import SearchStatus from './SearchStatus'
import { type ChatListItem, useChatListItems } from './useChatListItems'
import { useMessageSearch } from './useMessageSearch'
import { useSearchText } from './useSearchText'

/** `onLongPress` must be stable, or every row re-renders with the list. */
const ChatList: FC<{ onLongPress(address: string): void }> = ({
	onLongPress
}) => {
	const { t } = useTranslation('chats')

	const navigation = useAppNavigation()
	const [searchText, setSearchText] = useSearchText()
	const query = searchText.trim()
	const search = useMessageSearch(query)
	const items = useChatListItems(query, search.messages)
	const hasChats = useAppSelector(state =>
		selectVisibleChats(state).some(
			chat => !chat.isAssistant || chat.lastMessage
		)
	)

	const openChat = useCallback(
		(address: string, messageId?: string) =>
			navigation.navigate('Chat', { address, messageId }),
		[navigation]
	)

	const renderItem: ListRenderItem<ChatListItem> = ({ item }) => {
		switch (item.kind) {
			case 'section':
				return (
					<SectionTitle style={styles.section}>
						{t(`search.${item.section}`)}
					</SectionTitle>
				)
			case 'chat':
				return (
					<ChatRow
						chat={item.chat}
						onOpen={openChat}
						onLongPress={onLongPress}
					/>
				)
			case 'message':
				return (
					<SearchResultRow
						message={item.message}
						query={query}
						onOpen={openChat}
					/>
				)
		}
	}

	const searchField = (
		<View style={styles.search}>
			<SearchField
				placeholder={t('search.placeholder')}
				value={searchText}
				onChangeText={setSearchText}
			/>
		</View>
	)
	const footer = query ? (
		<SearchStatus
			status={search.status}
			hasResults={items.length > 0}
			onRetry={search.retrySearch}
		/>
	) : (
		<ChatListFooter hasChats={hasChats} />
	)

	return (
		<FlatList
			data={items}
			renderItem={renderItem}
			ListHeaderComponent={hasChats || searchText ? searchField : null}
			ListFooterComponent={footer}
			onEndReached={search.loadMore}
			keyboardShouldPersistTaps='handled'
			keyboardDismissMode='on-drag'
			contentContainerStyle={styles.content}
		/>
	)
}

const styles = StyleSheet.create({
	content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
	search: {
		paddingTop: SPACING.lg,
		paddingBottom: SPACING.xs,
		paddingHorizontal: SPACING.xl
	},
	section: {
		paddingTop: SPACING.xl,
		paddingBottom: SPACING.xs,
		paddingHorizontal: SPACING.xl
	}
})

export default ChatList
