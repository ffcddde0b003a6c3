import { Buffer } from 'buffer'

// Every entry point imports this module first. Without a global `Buffer`,
// bip39's `validateMnemonic` returns false for a valid passphrase.
globalThis.Buffer ??= Buffer
