import { lookup } from 'node:dns'
import { type LookupFunction, isIP } from 'node:net'
import { Agent, type Dispatcher, buildConnector } from 'undici'

import { NodeError } from './node-error'

const CONNECT_TIMEOUT_MS = 5000

type AddressFilter = (address: string) => boolean

/** The socket connects to the addresses checked here, so a second DNS answer cannot replace them. */
function createFilteredLookup(isAllowed: AddressFilter): LookupFunction {
	return (hostname, options, callback) =>
		lookup(hostname, { ...options, all: true }, (error, answers) => {
			if (error) return callback(error, [])
			const [firstAnswer] = answers
			if (
				!firstAnswer ||
				!answers.every(({ address }) => isAllowed(address))
			) {
				return callback(
					new Error('hostname resolves to a forbidden address'),
					[]
				)
			}
			if (options.all) callback(null, answers)
			else callback(null, firstAnswer.address, firstAnswer.family)
		})
}

/** Connects only to addresses that pass `isAllowed`, and reports every connection failure as `unreachable`. */
export function createDispatcher(isAllowed: AddressFilter): Dispatcher {
	const connectSocket = buildConnector({
		timeout: CONNECT_TIMEOUT_MS,
		lookup: createFilteredLookup(isAllowed)
	})
	return new Agent({
		connect(options, callback) {
			const reportFailure = () =>
				callback(
					new NodeError(
						'unreachable',
						'connection failed or is not allowed'
					),
					null
				)
			// Node calls no lookup function for an IP literal.
			if (isIP(options.hostname) && !isAllowed(options.hostname))
				return queueMicrotask(reportFailure)
			connectSocket(options, (error, socket) =>
				error ? reportFailure() : callback(null, socket)
			)
		}
	})
}
