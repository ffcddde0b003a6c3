import { type FC, type PropsWithChildren, useEffect, useState } from 'react'

import { useAppSelector } from '@/hooks/useStore'

import { SlowConnectionContext } from './slow-connection.context'

/** Most connections take less, and a banner that flashes moves the content for nothing. */
const CONNECTING_DELAY_MS = 2000

/** One timer for all screens, so that a newly opened screen shows the banner from its first frame. */
const SlowConnectionProvider: FC<PropsWithChildren> = ({ children }) => {
	const isConnecting = useAppSelector(
		state => state.connection.status === 'connecting'
	)
	const [isConnectingSlowly, setIsConnectingSlowly] = useState(false)

	useEffect(() => {
		if (!isConnecting) return
		const timer = setTimeout(
			() => setIsConnectingSlowly(true),
			CONNECTING_DELAY_MS
		)
		return () => {
			clearTimeout(timer)
			setIsConnectingSlowly(false)
		}
	}, [isConnecting])

	return (
		<SlowConnectionContext value={isConnectingSlowly}>
			{children}
		</SlowConnectionContext>
	)
}

export default SlowConnectionProvider
