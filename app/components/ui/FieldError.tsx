import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'

import { SPACING } from '@/config/theme.config'

import AppText from './AppText'
import FirstLineIcon from './FirstLineIcon'

interface FieldErrorProps {
	message: string
	detail?: string
}

const FieldError: FC<FieldErrorProps> = ({ message, detail }) => {
	useAnnouncement(message)

	return (
		<View accessible role='alert' style={styles.row}>
			<FirstLineIcon
				icon={CircleAlert}
				size='inline'
				color='errorText'
				textVariant='detail'
			/>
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
	text: { flex: 1 }
})

export default FieldError
