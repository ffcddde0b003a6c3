import EyeOff from 'lucide-react-native/icons/eye-off'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useStore'

import { SPACING } from '@/config/theme.config'

import { selectHiddenChats } from '@/store/chats/chats.selector'

import HiddenChatRow from './HiddenChatRow'

const HiddenChats: FC = () => {
	const { t } = useTranslation('settings')
	const navigation = useAppNavigation()
	const chats = useAppSelector(selectHiddenChats)
	const header = (
		<StackHeader
			title={t('hiddenChats.title')}
			onBack={navigation.goBack}
		/>
	)

	if (chats.length === 0) {
		return (
			<Screen header={header}>
				<EmptyState
					icon={EyeOff}
					title={t('hiddenChats.emptyTitle')}
					message={t('hiddenChats.emptyMessage')}
				/>
			</Screen>
		)
	}
	return (
		<Screen header={header} isScrollable={false}>
			<FlatList
				data={chats}
				keyExtractor={chat => chat.partnerAddress}
				renderItem={({ item }) => <HiddenChatRow chat={item} />}
				ListHeaderComponent={
					<AppText
						variant='detail'
						color='textBody'
						style={styles.intro}
					>
						{t('hiddenChats.intro')}
					</AppText>
				}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({
	intro: { padding: SPACING.xl, paddingBottom: SPACING.md }
})

export default HiddenChats
