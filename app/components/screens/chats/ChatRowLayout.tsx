import type { FC, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Avatar from '@/components/ui/Avatar'
import ListRow from '@/components/ui/ListRow'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { usePartner } from '@/hooks/usePartner'

import { SPACING } from '@/config/theme.config'

import PartnerBadges from './PartnerBadges'

interface ChatRowLayoutProps {
	address: string
	/** What a screen reader reads after the partner's name. It starts with the visible text, for voice control. */
	description: string
	time: ReactNode
	/** Nested text. */
	preview: ReactNode
	isEmphasized?: boolean
	/** An unread count or a pin. */
	mark?: ReactNode
	onPress(): void
	onLongPress?(): void
}

const ROW_HEIGHT = 72

/** The layout that a chat and a search result share. */
const ChatRowLayout: FC<ChatRowLayoutProps> = ({
	address,
	description,
	time,
	preview,
	isEmphasized,
	mark,
	onPress,
	onLongPress
}) => {
	const { t } = useTranslation(['chats', 'common'])
	const isLargeFont = useIsLargeFont()
	const { name, isAssistant, botKind, isVerified } = usePartner(address)
	const label = [
		name,
		botKind && t('common:badges.bot'),
		description,
		isVerified && t('row.verified')
	]

	return (
		<ListRow
			aria-label={label.filter(Boolean).join(', ')}
			accessibilityActions={
				onLongPress && [{ name: 'longpress', label: t('row.actions') }]
			}
			onAccessibilityAction={onLongPress}
			leading={<Avatar address={address} isAssistant={isAssistant} />}
			trailing={!time && mark}
			minHeight={ROW_HEIGHT}
			hasDivider
			onPress={onPress}
			onLongPress={onLongPress}
			testID='chat-row'
		>
			<View style={!isLargeFont && styles.line}>
				<View style={[styles.name, !isLargeFont && styles.fill]}>
					<AppText
						variant='label'
						numberOfLines={1}
						style={styles.shrinkable}
					>
						{name}
					</AppText>
					<PartnerBadges address={address} />
				</View>
				<View style={styles.time}>{time}</View>
			</View>
			<View style={[styles.line, styles.previewLine]}>
				<AppText
					variant='detail'
					color={isEmphasized ? 'textPrimary' : 'textBody'}
					numberOfLines={isLargeFont ? 2 : 1}
					style={[styles.fill, styles.preview]}
				>
					{preview}
				</AppText>
				{!!time && mark}
			</View>
		</ListRow>
	)
}

const styles = StyleSheet.create({
	line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
	previewLine: { minHeight: 22, marginTop: SPACING.xxs },
	preview: { textAlign: 'left' },
	name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
	time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
	fill: { flex: 1 },
	shrinkable: { flexShrink: 1 }
})

export default ChatRowLayout
