/** A transaction that may belong to a history; its receipt decides. */
export interface Candidate {
	id: string
	height: number
}

/** A source's candidates, complete from `lowestHeight` up to the requested height. */
export interface CandidateRange {
	candidates: Candidate[]
	lowestHeight: number
}

export interface HistoryScope {
	/** EIP-55. */
	address: string
	/** The token's contract; absent for ETH. */
	contract?: string
	/** The highest block of the page. */
	toHeight: number
}
