import { getRandomValues } from 'expo-crypto'
import nacl from 'tweetnacl'

/** expo-crypto's own `getRandomBytes` falls back to `Math.random` in development builds. */
export function getRandomBytes(byteCount: number): Uint8Array {
	return getRandomValues(new Uint8Array(byteCount))
}

/** Hermes has no global `crypto`, so tweetnacl finds no random source by itself. */
export function installNaclRandomSource(): void {
	nacl.setPRNG((bytes, byteCount) => bytes.set(getRandomBytes(byteCount)))
}
