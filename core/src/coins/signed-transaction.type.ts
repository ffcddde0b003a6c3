export interface SignedCoinTransaction {
	/** Computed from `rawTx`, never taken from a node. */
	id: string
	/** Lower-case hexadecimal; with `0x` on Ethereum. */
	rawTx: string
}
