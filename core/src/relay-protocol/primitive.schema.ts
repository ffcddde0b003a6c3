import { z } from 'zod'

import { NETWORKS, SUPPORTED_COINS } from '../coins/coin.constant'

export const coinSchema = z.enum(SUPPORTED_COINS)
export const networkSchema = z.enum(NETWORKS)
export const heightSchema = z.int().nonnegative()
/** The app stores reported times, and formatting an invalid date throws. */
export const unixTimeMsSchema = z.number().nonnegative().max(Date.UTC(2200, 0))

/** A decimal string of base units, at most 78 digits (2^256). */
export const baseUnitsSchema = z.string().regex(/^\d{1,78}$/)

// Addresses and ids are alphanumeric, so they are safe in a node's URL.
export const addressSchema = z.string().regex(/^[0-9A-Za-z]{1,100}$/)
export const transactionIdSchema = z.string().regex(/^[0-9a-fx]{1,66}$/)

export const publicKeySchema = z.string().regex(/^[0-9a-f]{64}$/)
export const hexSchema = z.string().regex(/^(0x)?[0-9a-f]*$/)
