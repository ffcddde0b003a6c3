import Copy from 'lucide-react-native/icons/copy'
import type { FC, PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import IconButton from '@/components/ui/IconButton'

import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'

import { SPACING } from '@/config/theme.config'

interface CopyableValueProps extends PropsWithChildren {
	label: string
	copyLabel: string
	/** What is copied; `children` show it. */
	value: string
}

const CopyableValue: FC<CopyableValueProps> = ({
	label,
	copyLabel,
	value,
	children
}) => {
	const copyToClipboard = useCopyToClipboard()

	return (
		<View style={styles.row}>
			<View accessible style={styles.text}>
				<AppText variant='detail' color='textHint'>
					{label}
				</AppText>
				{children}
			</View>
			<IconButton
				icon={Copy}
				label={copyLabel}
				variant='plain'
				onPress={() => copyToClipboard(value)}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md,
		marginRight: -SPACING.md
	},
	text: { flex: 1 }
})

export default CopyableValue
