export interface DateFormatters {
	formatTime(timeMs: number): string
	/** The time today, then "Yesterday", a weekday within a week, then the date. */
	formatChatListTime(timeMs: number): string
	/** "Today", "Yesterday", or the weekday and date. */
	formatDayLabel(timeMs: number): string
	/** "Today", "Yesterday", or the date with an abbreviated month. */
	formatShortDate(timeMs: number): string
	formatDateTime(timeMs: number): string
}

interface DateFormatterOptions {
	locale: string
	labels: { today: string; yesterday: string }
	getWallTimeMs(): number
}

const DAY_MS = 86_400_000
const DAYS_PER_WEEK = 7

const TIME = { hour: 'numeric', minute: '2-digit' } as const
const SHORT_DATE = { day: 'numeric', month: 'short' } as const
const LONG_DATE = { weekday: 'long', day: 'numeric', month: 'long' } as const
const YEAR = { year: 'numeric' } as const

/** Counts local calendar days, so that a 23-hour or 25-hour day counts as one. */
export function getLocalDayIndex(timeMs: number): number {
	const date = new Date(timeMs)
	return (
		Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS
	)
}

export function createDateFormatters({
	locale,
	labels,
	getWallTimeMs
}: DateFormatterOptions): DateFormatters {
	function createFormatter(options: Intl.DateTimeFormatOptions) {
		const format = new Intl.DateTimeFormat(locale, options)
		return (timeMs: number) => format.format(timeMs)
	}

	const getAgeInDays = (timeMs: number) =>
		getLocalDayIndex(getWallTimeMs()) - getLocalDayIndex(timeMs)

	function createRelativeFormatter(options: Intl.DateTimeFormatOptions) {
		const formatWithoutYear = createFormatter(options)
		const formatWithYear = createFormatter({ ...options, ...YEAR })
		return (timeMs: number) => {
			const ageInDays = getAgeInDays(timeMs)
			if (ageInDays === 0) return labels.today
			if (ageInDays === 1) return labels.yesterday
			const currentYear = new Date(getWallTimeMs()).getFullYear()
			return new Date(timeMs).getFullYear() === currentYear
				? formatWithoutYear(timeMs)
				: formatWithYear(timeMs)
		}
	}

	const formatTime = createFormatter(TIME)
	const formatWeekday = createFormatter({ weekday: 'short' })
	const formatShortDate = createRelativeFormatter(SHORT_DATE)
	const formatLongDate = createRelativeFormatter(LONG_DATE)

	return {
		formatTime,
		formatShortDate,
		formatDateTime: createFormatter({ ...SHORT_DATE, ...YEAR, ...TIME }),
		formatDayLabel(timeMs) {
			// Russian weekday names are lower case.
			const label = formatLongDate(timeMs)
			return label.charAt(0).toUpperCase() + label.slice(1)
		},
		formatChatListTime(timeMs) {
			const ageInDays = getAgeInDays(timeMs)
			if (ageInDays === 0) return formatTime(timeMs)
			const isWithinWeek = ageInDays > 1 && ageInDays < DAYS_PER_WEEK
			return isWithinWeek
				? formatWeekday(timeMs)
				: formatShortDate(timeMs)
		}
	}
}
