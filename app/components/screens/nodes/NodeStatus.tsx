import Check from 'lucide-react-native/icons/check'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Pause from 'lucide-react-native/icons/pause'
import X from 'lucide-react-native/icons/x'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import StatusPill from '@/components/ui/StatusPill'

import { useFormatters } from '@/hooks/useFormatters'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { SPACING } from '@/config/theme.config'

import type { NodeItem } from '@/store/nodes/nodes.selector'

const PILLS = {
	online: { icon: Check, tone: 'success' },
	slow: { icon: Hourglass, tone: 'warning' },
	offline: { icon: X, tone: 'error' },
	disabled: { icon: Pause, tone: 'neutral' },
	checking: { icon: Ellipsis, tone: 'neutral' },
	unchecked: { icon: Ellipsis, tone: 'neutral' }
} as const

interface NodeStatusProps {
	node: NodeItem
	/** The relay checks a custom node only while it is selected. */
	isBeingChecked: boolean
	isStale: boolean
}

const NodeStatus: FC<NodeStatusProps> = ({
	node: { health, isEnabled },
	isBeingChecked,
	isStale
}) => {
	const { t } = useTranslation('nodes')
	const { formatInteger } = useFormatters()
	const isLargeFont = useIsLargeFont()
	const unknownStatus = isBeingChecked ? 'checking' : 'unchecked'
	const status = isEnabled ? (health?.status ?? unknownStatus) : 'disabled'

	function describeHealth(): string | null {
		if (!isEnabled) return t('notUsed')
		if (!health) return null
		if (
			health.status === 'offline' ||
			health.pingMs === null ||
			health.height === null
		)
			return t('noAnswer')
		return [
			t('ping', { ping: formatInteger(Math.round(health.pingMs)) }),
			t('height', { height: formatInteger(health.height) })
		].join(isLargeFont ? '\n' : ' · ')
	}

	return (
		<View style={[styles.line, isLargeFont && styles.stackedLine]}>
			<StatusPill
				label={t(`status.${status}`)}
				icon={PILLS[status].icon}
				tone={isStale ? 'neutral' : PILLS[status].tone}
			/>
			<AppText
				variant='caption'
				color={isStale ? 'textStale' : 'textBody'}
				isTabular
			>
				{describeHealth()}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	line: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		rowGap: SPACING.xxs,
		columnGap: SPACING.md,
		marginTop: SPACING.sm
	},
	stackedLine: {
		flexDirection: 'column',
		flexWrap: 'nowrap',
		alignItems: 'flex-start'
	}
})

export default NodeStatus
