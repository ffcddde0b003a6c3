import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import TextField from '@/components/ui/TextField'

interface NicknameFieldProps {
	value: string
	isTooLong: boolean
	autoFocus?: boolean
	onChange(text: string): void
	onSubmit(): void
}

const NicknameField: FC<NicknameFieldProps> = ({
	value,
	isTooLong,
	autoFocus,
	onChange,
	onSubmit
}) => {
	const { t } = useTranslation('chats')

	return (
		<TextField
			label={t('nickname.label')}
			labelNote={t('nickname.note')}
			placeholder={t('nickname.placeholder')}
			error={isTooLong ? t('errors.nickname_too_long') : undefined}
			autoCapitalize='words'
			autoFocus={autoFocus}
			returnKeyType='done'
			value={value}
			onChangeText={onChange}
			onSubmitEditing={onSubmit}
		/>
	)
}

export default NicknameField
