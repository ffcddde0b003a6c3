import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

import { MIN_TOUCH_SIZE } from '@/config/theme.config'

import AppTextInput from './AppTextInput'
import Icon from './Icon'
import IconButton from './IconButton'

interface SearchFieldProps {
	value: string
	onChangeText(text: string): void
	/** Also the accessibility label. */
	placeholder: string
}

const SearchField: FC<SearchFieldProps> = ({
	value,
	onChangeText,
	placeholder
}) => {
	const { t } = useTranslation()
	const styles = useStyles()

	return (
		<View style={styles.field}>
			<Icon icon={Search} size='compact' color='textHint' />
			<AppTextInput
				role='searchbox'
				aria-label={placeholder}
				placeholder={placeholder}
				value={value}
				onChangeText={onChangeText}
				autoCapitalize='none'
				autoCorrect={false}
				enterKeyHint='search'
				style={styles.input}
			/>
			{value !== '' && (
				<IconButton
					icon={X}
					label={t('actions.clear')}
					variant='plain'
					onPress={() => onChangeText('')}
				/>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	field: {
		minHeight: 40,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		paddingLeft: spacing.lg,
		borderRadius: radii.field,
		backgroundColor: colors.surfaceElevated
	},
	input: {
		flex: 1,
		minHeight: MIN_TOUCH_SIZE,
		paddingVertical: spacing.md,
		marginVertical: -spacing.xxs
	}
}))

export default SearchField
