import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'

import { SPACING } from '@/config/theme.config'

interface ScreenIntroProps {
	title: string
	message: string
	align?: 'center'
}

const ScreenIntro: FC<ScreenIntroProps> = ({ title, message, align }) => (
	<View style={styles.intro}>
		<AppText role='heading' variant='heading' align={align}>
			{title}
		</AppText>
		<AppText color='textBody' align={align}>
			{message}
		</AppText>
	</View>
)

const styles = StyleSheet.create({ intro: { gap: SPACING.sm } })

export default ScreenIntro
