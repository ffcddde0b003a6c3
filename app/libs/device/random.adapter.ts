import { getRandomValues } from 'expo-crypto'

/** expo-crypto's own `getRandomBytes` falls back to `Math.random` in development builds. */
export function getRandomBytes(byteCount: number): Uint8Array {
	return getRandomValues(new Uint8Array(byteCount))
}
