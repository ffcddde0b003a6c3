import { useEffect, useState } from 'react'

import { useDraftStorage } from '@/hooks/useDraftStorage'

/** The text of the search field, restored after a lock. */
export function useSearchText(): [string, (text: string) => void] {
	const { readDraft, saveDraft } = useDraftStorage('search')
	const [searchText, setSearchText] = useState('')

	useEffect(() => {
		void readDraft().then(
			values => values?.text && setSearchText(values.text)
		)
	}, [readDraft])

	function changeSearchText(text: string): void {
		setSearchText(text)
		saveDraft({ text })
	}

	return [searchText, changeSearchText]
}
