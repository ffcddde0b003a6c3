import Bot from 'lucide-react-native/icons/bot'
import Lock from 'lucide-react-native/icons/lock'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import EmptyState from '@/components/ui/EmptyState'

import { usePartner } from '@/hooks/usePartner'

import { SPACING } from '@/config/theme.config'

const INTROS = {
	person: { icon: Lock, key: 'person' },
	ai: { icon: Sparkles, key: 'ai' },
	exchanger: { icon: Bot, key: 'bot' },
	other: { icon: Bot, key: 'bot' }
} as const

/** Fills a chat that has no messages. */
const ChatIntro: FC<{ address: string }> = ({ address }) => {
	const { t } = useTranslation('chat')
	const { name, botKind } = usePartner(address)
	const { icon, key } = INTROS[botKind ?? 'person']

	return (
		<ScrollView style={styles.intro} contentContainerStyle={styles.content}>
			<EmptyState
				icon={icon}
				title={t(`intro.${key}.title`, { name })}
				message={t(`intro.${key}.message`)}
			/>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	intro: { flex: 1 },
	content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl }
})

export default ChatIntro
