import CircleCheck from 'lucide-react-native/icons/circle-check'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import type { FC } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ChatErrorCode } from '@/components/screens/chats/get-chat-error-code'
import Avatar from '@/components/ui/Avatar'
import Button from '@/components/ui/Button'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'
import TextField from '@/components/ui/TextField'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { usePasteFromClipboard } from '@/hooks/usePasteFromClipboard'

import { SPACING } from '@/config/theme.config'

import { type NewChatForm, parseContactUri } from '@/schemas/contact.schema'

interface AddressFieldProps {
	control: Control<NewChatForm>
	fillFromUri(text: string): boolean
	onSubmit(): void
}

const AddressField: FC<AddressFieldProps> = ({
	control,
	fillFromUri,
	onSubmit
}) => {
	const { t } = useTranslation(['chats', 'common'])
	const { field, fieldState } = useController({ control, name: 'address' })
	const isLargeFont = useIsLargeFont()
	const errorCode = fieldState.error?.message as ChatErrorCode | undefined
	const address = parseContactUri(field.value)?.address

	function changeText(text: string): void {
		// A URI that is being typed is valid long before it is complete, so only a paste is expanded.
		const isPaste = text.length > field.value.length + 1
		if (!isPaste || !fillFromUri(text)) field.onChange(text)
	}

	const pasteText = usePasteFromClipboard(changeText)

	const pasteButton = isLargeFont ? (
		<IconButton
			icon={ClipboardPaste}
			label={t('common:actions.paste')}
			variant='plain'
			color='primaryText'
			onPress={pasteText}
		/>
	) : (
		<Button
			label={t('common:actions.paste')}
			variant='tonal'
			size='small'
			onPress={pasteText}
		/>
	)
	const validMark = (
		<View style={styles.validMark}>
			<Icon icon={CircleCheck} color='successText' />
		</View>
	)

	return (
		<TextField
			ref={field.ref}
			label={t('newChat.address')}
			placeholder='U1234567890123456789'
			error={errorCode && t(`errors.${errorCode}`)}
			errorDetail={
				errorCode === 'no_public_key'
					? t('newChat.noKeyDetail')
					: undefined
			}
			isMono
			leading={address && <Avatar address={address} size={28} />}
			accessory={
				field.value === ''
					? pasteButton
					: address && !errorCode && validMark
			}
			returnKeyType='done'
			value={field.value}
			onChangeText={changeText}
			onBlur={field.onBlur}
			onSubmitEditing={onSubmit}
		/>
	)
}

const styles = StyleSheet.create({ validMark: { paddingRight: SPACING.md } })

export default AddressField
