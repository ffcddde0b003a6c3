import { useCallback, useEffect, useRef, useState } from 'react'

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
	const [isOpen, setIsOpen] = useState(isInitiallyOpen)
	const [initialText, setInitialText] = useState('')
	// The keyboard can still change the text while the sheet closes.
	const isClosedRef = useRef(!isInitiallyOpen)

	const openSheet = useCallback((text: string) => {
		isClosedRef.current = false
		setInitialText(text)
		setIsOpen(true)
	}, [])

	useEffect(() => {
		void readDraft().then(values => values && openSheet(values.text ?? ''))
	}, [openSheet, readDraft])

	function saveText(text: string): void {
		if (!isClosedRef.current) saveDraft({ text })
	}

	function closeSheet(): void {
		isClosedRef.current = true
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
