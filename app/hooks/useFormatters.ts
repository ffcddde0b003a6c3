import { useContext } from 'react'

import {
	type Formatters,
	FormattersContext
} from '@/providers/formatters.context'

export const useFormatters = (): Formatters => {
	const formatters = useContext(FormattersContext)
	if (!formatters) throw new Error('FormattersContext has no provider')
	return formatters
}
