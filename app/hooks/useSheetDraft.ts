import { useCallback, useEffect, useRef, useState } from 'react'

import { useAppNavigation } from './useAppNavigation'
import { useDraftStorage } from './useDraftStorage'

/** What the field in the sheet needs. The field keeps the current text itself. */
export interface FieldDraft {
	initialText: string
	saveText(text: string): void
}

interface SheetDraft {
	isOpen: boolean
	fieldDraft: FieldDraft
	openSheet(initialText: string): void
	closeSheet(): void
}

/** A sheet with one field, which opens again with its text after a lock. */
export function useSheetDraft(
	draftName: string,
	isInitiallyOpen = false
): SheetDraft {
	const { readDraft, saveDraft, deleteDraft } = useDraftStorage(draftName)
	const navigation = useAppNavigation()
	const [isOpen, setIsOpen] = useState(isInitiallyOpen)
	const [initialText, setInitialText] = useState('')
	// `null` once closed: the keyboard can still change the text while the sheet closes.
	const textRef = useRef(isInitiallyOpen ? '' : null)

	const openSheet = useCallback((text: string) => {
		textRef.current = text
		setInitialText(text)
		setIsOpen(true)
	}, [])

	useEffect(() => {
		void readDraft().then(values => values && openSheet(values.text ?? ''))
	}, [openSheet, readDraft])

	// The sheet unmounts its field while a link's screen covers this one.
	useEffect(
		() =>
			navigation.addListener('blur', () =>
				setInitialText(textRef.current ?? '')
			),
		[navigation]
	)

	function saveText(text: string): void {
		if (textRef.current === null) return
		textRef.current = text
		saveDraft({ text })
	}

	function closeSheet(): void {
		textRef.current = null
		setIsOpen(false)
		deleteDraft()
	}

	return {
		isOpen,
		fieldDraft: { initialText, saveText },
		openSheet,
		closeSheet
	}
}
