import { zodResolver } from '@hookform/resolvers/zod'
import type { FC } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import TextField from '@/components/ui/TextField'

import type { FieldDraft } from '@/hooks/useSheetDraft'

import {
	type ServerUrlIssue,
	type ServerUrlRules,
	createServerUrlSchema
} from '@/schemas/server-url.schema'

interface ServerUrlFormProps extends ServerUrlRules {
	kind: 'node' | 'relay'
	draft: FieldDraft
	onAdd(url: string): void
}

const ServerUrlForm: FC<ServerUrlFormProps> = ({
	kind,
	protocols,
	existingUrls,
	draft,
	onAdd
}) => {
	const { t } = useTranslation('nodes')
	const { control, handleSubmit } = useForm({
		values: { url: draft.initialText },
		resolver: zodResolver(
			createServerUrlSchema({ protocols, existingUrls })
		)
	})
	const { field, fieldState } = useController({ control, name: 'url' })
	const issue = fieldState.error?.message as ServerUrlIssue | undefined
	const submitForm = handleSubmit(({ url }) => onAdd(url))

	function changeText(text: string): void {
		field.onChange(text)
		draft.saveText(text)
	}

	return (
		<>
			<TextField
				label={t(`form.${kind}.label`)}
				hint={t(`form.${kind}.hint`)}
				error={issue && t(`form.${kind}.${issue}`)}
				placeholder={`${protocols[0]}//${kind}.example.org`}
				inputMode='url'
				returnKeyType='done'
				isMono
				autoFocus
				value={field.value}
				onChangeText={changeText}
				onBlur={field.onBlur}
				onSubmitEditing={() => submitForm()}
			/>
			<Button
				label={t('form.add')}
				isDisabled={field.value.trim() === ''}
				onPress={submitForm}
			/>
		</>
	)
}

export default ServerUrlForm
