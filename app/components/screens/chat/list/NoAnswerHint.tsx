import Hourglass from 'lucide-react-native/icons/hourglass'
import { type FC, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDependencies } from '@/hooks/useDependencies'

import ListNote from './ListNote'

const ANSWER_TIMEOUT_MS = 60_000

/** Appears once a bot has left the message sent at `sentAtMs` unanswered for a minute. */
const NoAnswerHint: FC<{ sentAtMs: number }> = ({ sentAtMs }) => {
	const { t } = useTranslation('chat')
	const { clock } = useDependencies()
	const [isOverdue, setIsOverdue] = useState(false)

	useEffect(() => {
		// A wrong device clock can make the age negative.
		const ageMs = Math.max(0, clock.getWallTimeMs() - sentAtMs)
		return clock.scheduleTimeout(
			() => setIsOverdue(true),
			Math.max(0, ANSWER_TIMEOUT_MS - ageMs)
		)
	}, [clock, sentAtMs])

	return isOverdue && <ListNote icon={Hourglass} text={t('list.noAnswer')} />
}

export default NoAnswerHint
