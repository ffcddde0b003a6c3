import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Badge from '@/components/ui/Badge'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { SPACING } from '@/config/theme.config'

/** Only a protocol without TLS is worth the space. */
export const formatServerUrl = (url: string): string =>
	url.replace(/^(https|wss):\/\//, '')

interface ServerTitleProps {
	url: string
	isInUse: boolean
	isCustom?: boolean
	isDimmed?: boolean
}

const ServerTitle: FC<ServerTitleProps> = ({
	url,
	isInUse,
	isCustom,
	isDimmed
}) => {
	const { t } = useTranslation('nodes')
	const isLargeFont = useIsLargeFont()

	return (
		<View style={styles.line}>
			<AppText
				color={isDimmed ? 'textHint' : 'textPrimary'}
				numberOfLines={isLargeFont ? undefined : 1}
				ellipsizeMode='middle'
				style={styles.url}
			>
				{formatServerUrl(url)}
			</AppText>
			{isInUse && <Badge label={t('inUse')} tone='primary' />}
			{isCustom && <Badge label={t('custom')} tone='neutral' />}
		</View>
	)
}

const styles = StyleSheet.create({
	line: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		columnGap: SPACING.sm
	},
	url: { flexShrink: 1, minWidth: 0, fontWeight: '500' }
})

export default ServerTitle
