import { getRandomValues } from 'expo-crypto'
import nacl from 'tweetnacl'

import { getRandomBytes } from './random.adapter'

// Hermes has no global `crypto`. A phone entry point imports this module before
// the app, because @noble/curves blinds secret scalars only if one exists.
globalThis.crypto ??= { getRandomValues } as Crypto

nacl.setPRNG((bytes, byteCount) => bytes.set(getRandomBytes(byteCount)))
