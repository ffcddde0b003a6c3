import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Skeleton from '@/components/ui/Skeleton'

import { RADII, SPACING } from '@/config/theme.config'

const BUBBLES = [
	{ width: '55%', height: 38, alignItems: 'flex-start' },
	{ width: '70%', height: 60, alignItems: 'flex-start' },
	{ width: '60%', height: 38, alignItems: 'flex-end' },
	{ width: '40%', height: 38, alignItems: 'flex-start' },
	{ width: '65%', height: 60, alignItems: 'flex-end' }
] as const

const SkeletonBubbles: FC = () => {
	const { t } = useTranslation()

	return (
		<View
			accessible
			role='progressbar'
			aria-label={t('loading')}
			style={styles.list}
		>
			{BUBBLES.map(({ alignItems, ...size }, index) => (
				<View key={index} style={{ alignItems }}>
					<Skeleton {...size} radius={RADII.bubble} />
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	list: {
		flex: 1,
		justifyContent: 'flex-end',
		gap: SPACING.md,
		padding: SPACING.lg
	}
})

export default SkeletonBubbles
