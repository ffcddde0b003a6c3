import { z } from 'zod'

const decimalSchema = z.string().regex(/^\d{1,30}(\.\d{1,30})?$/)

/** One row of `GET /rates`: the price of one coin in one fiat currency. */
export const rateSchema = z.object({
	coin: z.string(),
	usdPrice: decimalSchema,
	fiat: z.string().regex(/^[A-Z]{3}$/),
	fiatPerUsd: decimalSchema,
	fetchedAt: z.iso.datetime({ offset: true })
})
export type Rate = z.infer<typeof rateSchema>
