import { addr } from 'micro-eth-signer'

/** The EIP-55 form of `0x` and 40 hexadecimal digits in any case. Throws on other text. */
export function toChecksumAddress(address: string): string {
	return addr.addChecksum(address)
}

/** Mixed case has to match EIP-55; a single case carries no checksum. */
export function normalizeEthereumAddress(address: string): string | null {
	const isValid = /^0x[0-9a-fA-F]{40}$/.test(address) && addr.isValid(address)
	return isValid ? toChecksumAddress(address) : null
}
