import { createContext } from 'react'

import type { DateFormatters } from '@/utils/format-date'
import type { NumberFormatters } from '@/utils/format-number'

export interface Formatters extends NumberFormatters, DateFormatters {
	/** The BCP 47 tag that these formatters use; `parseAmount` takes the same tag. */
	locale: string
}

export const FormattersContext = createContext<Formatters | null>(null)
