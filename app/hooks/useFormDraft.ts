import { useEffect } from 'react'
import type { DefaultValues, UseFormReturn } from 'react-hook-form'

import { useDraftStorage } from './useDraftStorage'

/** Restores the screen's form after a lock. */
export const useFormDraft = <Values extends Record<string, string>>({
	reset,
	subscribe
}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>): void => {
	const { readDraft, saveDraft } = useDraftStorage('form')

	useEffect(() => {
		void readDraft().then(
			values => values && reset(values as DefaultValues<Values>)
		)
		return subscribe({
			formState: { values: true },
			callback: ({ values }) => saveDraft(values)
		})
	}, [readDraft, reset, saveDraft, subscribe])
}
