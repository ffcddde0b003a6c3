import { COINS, type Coin, InputError, parseAmount } from '@sealpost/core'
import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import type { FC } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import AppText from '@/components/ui/AppText'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import QrCode from '@/components/ui/QrCode'
import TextField from '@/components/ui/TextField'
import CoinField from '@/components/wallet/CoinField'
import FullAddress from '@/components/wallet/FullAddress'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'
import { useDefaultCoin } from '@/components/wallet/useDefaultCoin'
import { useFieldErrorTexts } from '@/components/wallet/useFieldErrorTexts'
import { usePaymentRequest } from '@/components/wallet/usePaymentRequest'

import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation'
import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'
import { useFormDraft } from '@/hooks/useFormDraft'
import { useFormatters } from '@/hooks/useFormatters'
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'

import { SPACING } from '@/config/theme.config'

function readOptionalAmount(input: {
	text: string
	coin: Coin
	locale: string
}): { amount?: bigint; error?: InputError } {
	if (input.text.trim() === '') return {}
	try {
		return { amount: parseAmount(input) }
	} catch (error) {
		if (error instanceof InputError) return { error }
		throw error
	}
}

const Receive: FC = () => {
	const { t } = useTranslation(['wallets', 'common'])
	const { locale } = useFormatters()
	const { formatFullCoins } = useCoinFormatters()
	const navigation = useAppNavigation()
	const copyToClipboard = useCopyToClipboard()
	const isNarrow = useIsNarrowLayout()
	const defaultCoin = useDefaultCoin()
	const initialCoin = useRouteParams<'Receive'>()?.coin ?? defaultCoin
	const form = useForm({ defaultValues: { coin: initialCoin, amount: '' } })
	useFormDraft(form)

	const { coin, amount: text } = form.watch()
	const { amount, error } = readOptionalAmount({ text, coin, locale })
	const errorTexts = useFieldErrorTexts({ text, error, coin })
	const request = usePaymentRequest(coin, amount)

	return (
		<Screen
			header={
				<StackHeader title={t('receive')} onBack={navigation.goBack} />
			}
		>
			<CoinField
				label={t('picker.coin')}
				coin={coin}
				onChange={nextCoin => form.setValue('coin', nextCoin)}
			/>
			{COINS[coin].network === 'ETH' && (
				<Notice
					tone='warning'
					title={t('request.networkTitle')}
					message={t('request.networkMessage', { coin })}
				/>
			)}
			{request && (
				<Card style={styles.card}>
					<QrCode
						value={request.qrText}
						size={isNarrow ? 180 : undefined}
						label={t('request.qrCode', { name: COINS[coin].name })}
					/>
					{amount !== undefined && (
						<AppText variant='label' align='center' isTabular>
							{formatFullCoins(amount, coin)}
						</AppText>
					)}
					<FullAddress
						coin={coin}
						address={request.address}
						align='center'
						testID='receive-address'
					/>
					<Button
						label={t('detail.copyAddress')}
						icon={Copy}
						onPress={() =>
							copyToClipboard(
								request.address,
								t('common:clipboard.addressCopied')
							)
						}
					/>
				</Card>
			)}
			<TextField
				label={t('request.amount')}
				labelNote={t('common:optional')}
				hint={t('request.amountHint')}
				{...errorTexts}
				placeholder='0'
				inputMode='decimal'
				value={text}
				onChangeText={nextText => form.setValue('amount', nextText)}
				accessory={
					<AppText
						variant='label'
						color='textHint'
						style={styles.ticker}
					>
						{coin}
					</AppText>
				}
			/>
			{request && amount !== undefined && (
				<Button
					label={t('request.copyLink')}
					icon={Link}
					variant='tonal'
					onPress={() =>
						copyToClipboard(request.qrText, t('request.linkCopied'))
					}
				/>
			)}
		</Screen>
	)
}

const styles = StyleSheet.create({
	card: { gap: SPACING.xl, paddingTop: SPACING.xxl },
	ticker: { paddingRight: SPACING.md }
})

export default Receive
