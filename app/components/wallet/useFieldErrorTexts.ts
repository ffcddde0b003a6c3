import {
	COINS,
	type Coin,
	MAX_MESSAGE_CODE_POINT_COUNT,
	NETWORKS
} from '@sealpost/core'
import { useTranslation } from 'react-i18next'

import type { FieldTexts } from '@/components/ui/Field'

import { useFormatters } from '@/hooks/useFormatters'

import type { TransferFieldError } from '@/types/transfer.type'

import { useCoinFormatters } from './useCoinFormatters'
import { useIsTyping } from './useIsTyping'

type ErrorTexts = Pick<FieldTexts, 'error' | 'errorDetail'>

interface FieldState {
	text: string
	error: TransferFieldError | undefined
	coin: Coin
	/** Base units; named when the balance is insufficient. */
	maxAmount?: string | null
}

/** Further typing can make these valid, as "0" becomes "0.5". */
const INCOMPLETE_INPUT_CODES: readonly TransferFieldError['code'][] = [
	'invalid_address',
	'invalid_format',
	'ambiguous_separator',
	'not_positive',
	'below_minimum'
]

/** 1.5 ADM, formatted to show the locale's decimal separator. */
const EXAMPLE_AMOUNT = '150000000'

/** The message beside a field of a transfer. Errors of incomplete input wait for a pause in typing. */
export function useFieldErrorTexts({
	text,
	error,
	coin,
	maxAmount
}: FieldState): ErrorTexts {
	const { t } = useTranslation('send')
	const { formatInputAmount, formatInteger } = useFormatters()
	const { formatFullCoins } = useCoinFormatters()
	const isTyping = useIsTyping(text)
	if (!error || (isTyping && INCOMPLETE_INPUT_CODES.includes(error.code)))
		return {}

	const { code, details } = error
	const { contract, decimals, minimumAmount, network } = COINS[coin]
	const example = formatInputAmount(EXAMPLE_AMOUNT, 'ADM')

	switch (code) {
		case 'invalid_address': {
			const actualNetwork = NETWORKS.find(
				candidate => candidate === details.network
			)
			return {
				error: t(`errors.invalid_address.${network}`),
				errorDetail:
					actualNetwork &&
					t('errors.other_network', {
						network: COINS[actualNetwork].name
					})
			}
		}
		case 'insufficient_balance':
			return {
				error: t('errors.insufficient_balance'),
				errorDetail:
					maxAmount && maxAmount !== '0'
						? t(
								contract
									? 'errors.max_of_token'
									: 'errors.max_after_fee',
								{ amount: formatFullCoins(maxAmount, coin) }
							)
						: undefined
			}
		case 'invalid_format':
			return { error: t('errors.invalid_format', { example }) }
		case 'not_positive':
			return { error: t('errors.not_positive') }
		case 'too_many_decimals':
			return { error: t('errors.too_many_decimals', { count: decimals }) }
		case 'below_minimum':
			return {
				error: t('errors.below_minimum', {
					amount: formatFullCoins(minimumAmount, coin)
				})
			}
		case 'message_too_long':
			return {
				error: t('errors.message_too_long', {
					limit: formatInteger(MAX_MESSAGE_CODE_POINT_COUNT)
				})
			}
		case 'ambiguous_separator':
		case 'contains_passphrase':
		case 'insufficient_fee_balance':
		case 'reserved_comment':
		case 'token_contract':
			return {
				error: t(`errors.${code}`),
				errorDetail: t(`errors.${code}_detail`, { example })
			}
		default:
			return { error: t('errors.invalid_input') }
	}
}
