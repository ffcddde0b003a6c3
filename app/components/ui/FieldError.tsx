import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'

import { SPACING } from '@/config/theme.config'

import AppText from './AppText'
import Icon from './Icon'

interface FieldErrorProps {
	message: string
	detail?: string
}

const FieldError: FC<FieldErrorProps> = ({ message, detail }) => {
	useAnnouncement(message)

	return (
		<View accessible role='alert' style={styles.row}>
			<View style={styles.icon}>
				<Icon icon={CircleAlert} size='inline' color='errorText' />
			</View>
			<View style={styles.text}>
				<AppText variant='detailStrong' color='errorText'>
					{message}
				</AppText>
				{!!detail && (
					<AppText variant='detail' color='textBody'>
						{detail}
					</AppText>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: SPACING.sm },
	icon: { paddingTop: SPACING.xxs },
	text: { flex: 1 }
})

export default FieldError
