import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Card from '@/components/ui/Card'
import Skeleton from '@/components/ui/Skeleton'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { SPACING } from '@/config/theme.config'

const SKELETON_HEIGHT = 104

/** Shows a skeleton without `groups`. */
const SafetyCode: FC<{ groups: string[] | undefined }> = ({ groups }) => {
	const { t } = useTranslation('chats')
	const width = useIsLargeFont() ? '50%' : '25%'

	return (
		<Card overline={t('verify.safetyCode')}>
			{groups ? (
				<View style={styles.grid} testID='safety-code'>
					{groups.map((group, index) => (
						<AppText
							key={index}
							variant='mono'
							align='center'
							style={{ width }}
						>
							{group}
						</AppText>
					))}
				</View>
			) : (
				<Skeleton width='100%' height={SKELETON_HEIGHT} />
			)}
		</Card>
	)
}

const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md }
})

export default SafetyCode
