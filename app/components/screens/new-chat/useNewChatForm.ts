import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useEffectEvent } from 'react'
import { type UseFormReturn, useForm, useWatch } from 'react-hook-form'
import { useStore } from 'react-redux'

import { useFormDraft } from '@/hooks/useFormDraft'

import { selectContact } from '@/store/contacts/contacts.selector'
import type { RootState } from '@/store/root.reducer'

import {
	type NewChatForm,
	newChatFormSchema,
	parseContactUri
} from '@/schemas/contact.schema'

interface NewChatFormModel {
	form: UseFormReturn<NewChatForm>
	/** Whether a field holds text other than what the opening link filled in. */
	hasTypedText: boolean
	/** Fills the form from an address or a URI. Returns `false`, and changes nothing, for any other `text`. */
	fillFromUri(text: string): boolean
}

export function useNewChatForm(
	initialUri: string | undefined
): NewChatFormModel {
	const store = useStore<RootState>()
	const form = useForm<NewChatForm>({
		defaultValues: { address: '', nickname: '', uri: '' },
		resolver: zodResolver(newChatFormSchema)
	})

	function fillFromUri(text: string): boolean {
		const uri = parseContactUri(text)
		if (!uri) return false
		const previous = form.getValues()
		const isNicknameTyped =
			previous.nickname !== (parseContactUri(previous.uri)?.label ?? '')
		// A stranger's link must not rename a contact.
		const hasNickname = Boolean(
			selectContact(store.getState(), uri.address)?.nickname
		)
		form.setValue('address', uri.address, { shouldValidate: true })
		form.setValue('uri', text)
		if (!isNicknameTyped || previous.nickname === '')
			form.setValue('nickname', hasNickname ? '' : (uri.label ?? ''))
		return true
	}

	const fillFromLink = useEffectEvent(fillFromUri)
	useEffect(() => {
		if (initialUri) fillFromLink(initialUri)
	}, [initialUri])
	useFormDraft(form)

	const [address, nickname] = useWatch({
		control: form.control,
		name: ['address', 'nickname']
	})
	const link = parseContactUri(initialUri ?? '')
	const hasTypedText =
		(address !== '' && address !== link?.address) ||
		(nickname !== '' && nickname !== link?.label)

	return { form, hasTypedText, fillFromUri }
}
