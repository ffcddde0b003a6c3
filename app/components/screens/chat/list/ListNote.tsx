import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import FirstLineIcon from '@/components/ui/FirstLineIcon'

import { SPACING } from '@/config/theme.config'

const ListNote: FC<{ icon: LucideIcon; text: string }> = ({ icon, text }) => (
	<View style={styles.note}>
		<FirstLineIcon
			textVariant='caption'
			icon={icon}
			size='status'
			color='textHint'
		/>
		<AppText variant='caption' color='textHint' style={styles.text}>
			{text}
		</AppText>
	</View>
)

const styles = StyleSheet.create({
	note: {
		flexDirection: 'row',
		justifyContent: 'center',
		gap: SPACING.sm,
		paddingTop: SPACING.lg,
		paddingHorizontal: SPACING.section
	},
	text: { flexShrink: 1 }
})

export default ListNote
