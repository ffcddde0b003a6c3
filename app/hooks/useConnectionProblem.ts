import type { Network } from '@sealpost/core'
import { useContext } from 'react'

import { SlowConnectionContext } from '@/providers/slow-connection.context'

import {
	type ConnectionProblem,
	selectConnectionProblem
} from '@/store/connection/connection.selector'

import { useAppSelector } from './useStore'

/** The problem to tell the user about: `connecting` counts only once it is slow. */
export function useConnectionProblem(
	network: Network
): ConnectionProblem | null {
	const problem = useAppSelector(state =>
		selectConnectionProblem(state, network)
	)
	const isConnectingSlowly = useContext(SlowConnectionContext)

	return problem === 'connecting' && !isConnectingSlowly ? null : problem
}
