import { sha256 } from '@noble/hashes/sha2.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'

/** The key material of the sender of every funding transaction. */
export const FAUCET_SECRET = sha256(utf8ToBytes('sealpost/stand-in-faucet'))
