import type { NodeError } from '../adapters/node-error'

import type { UpstreamNode } from './upstream-node'

interface FailoverOptions<Value> {
	nodes: readonly UpstreamNode[]
	hedgeDelayMs: number
	/** Rejects only with `NodeError`. */
	sendAttempt(node: UpstreamNode): Promise<Value>
	/** An inconclusive value, such as "not found", is returned only when no other node has a better one. */
	isConclusive?(value: Value): boolean
}

export interface FailoverFailure {
	isAnswered: false
	errors: NodeError[]
	/** A refusal ended the failover while another node still had the request. */
	hasPendingAttempt: boolean
}

type FailoverOutcome<Value> =
	{ isAnswered: true; value: Value } | FailoverFailure

/**
 * Tries `nodes` in order until one answers or refuses. The next attempt starts
 * when the previous one fails or exceeds `hedgeDelayMs`; a slow attempt keeps
 * running and can still win.
 */
export function requestWithFailover<Value>(
	options: FailoverOptions<Value>
): Promise<FailoverOutcome<Value>> {
	const { hedgeDelayMs, sendAttempt, isConclusive = () => true } = options
	const untriedNodes = [...options.nodes]
	const errors: NodeError[] = []
	let inconclusiveOutcome: FailoverOutcome<Value> | undefined
	let pendingCount = 0
	let isFinished = false
	let hedgeTimer: ReturnType<typeof setTimeout> | undefined

	return new Promise(resolve => {
		function finishFailover(outcome = inconclusiveOutcome): void {
			isFinished = true
			clearTimeout(hedgeTimer)
			resolve(
				outcome ?? {
					isAnswered: false,
					errors: [...errors],
					hasPendingAttempt: pendingCount > 0
				}
			)
		}

		function handleValue(value: Value): void {
			pendingCount -= 1
			if (isConclusive(value))
				return finishFailover({ isAnswered: true, value })
			inconclusiveOutcome ??= { isAnswered: true, value }
			startNextAttempt()
		}

		function handleError(error: NodeError): void {
			pendingCount -= 1
			errors.push(error)
			if (error.kind === 'refused') finishFailover()
			else startNextAttempt()
		}

		function handleHedgeTimeout(): void {
			if (untriedNodes.length > 0) startNextAttempt()
			else if (inconclusiveOutcome) finishFailover()
		}

		function startNextAttempt(): void {
			if (isFinished) return
			const node = untriedNodes.shift()
			if (!node && pendingCount === 0) return finishFailover()
			clearTimeout(hedgeTimer)
			hedgeTimer = setTimeout(handleHedgeTimeout, hedgeDelayMs)
			if (!node) return
			pendingCount += 1
			sendAttempt(node).then(handleValue, handleError)
		}

		startNextAttempt()
	})
}
