import {
	COINS,
	type Coin,
	type InputErrorCode,
	detectAddressNetwork
} from '@sealpost/core'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import ScanLine from 'lucide-react-native/icons/scan-line'
import X from 'lucide-react-native/icons/x'
import { type FC, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type TextInput, View } from 'react-native'

import Avatar from '@/components/ui/Avatar'
import CameraDeniedNotice from '@/components/ui/CameraDeniedNotice'
import IconButton from '@/components/ui/IconButton'
import QrScanner from '@/components/ui/QrScanner'
import TextField from '@/components/ui/TextField'
import { useFieldErrorTexts } from '@/components/wallet/useFieldErrorTexts'

import { useHaptics } from '@/hooks/useHaptics'
import { usePasteFromClipboard } from '@/hooks/usePasteFromClipboard'
import { useToast } from '@/hooks/useToast'

import type { TransferQuote } from '@/types/transfer.type'

import { SPACING } from '@/config/theme.config'

import { readRecipientInput } from './read-recipient-input'

interface RecipientFieldProps {
	coin: Coin
	text: string
	quote: TransferQuote | null
	onChangeText(text: string): void
}

function getUriErrorKey(code: InputErrorCode) {
	switch (code) {
		case 'duplicate_parameter':
		case 'invalid_amount':
		case 'token_contract':
		case 'unsupported_chain':
		case 'unsupported_function':
		case 'unsupported_required_parameter':
		case 'unsupported_token':
			return `errors.${code}` as const
		default:
			return 'errors.invalid_link'
	}
}

const RecipientField: FC<RecipientFieldProps> = ({
	coin,
	text,
	quote,
	onChangeText
}) => {
	const { t } = useTranslation(['send', 'common'])
	const haptics = useHaptics()
	const pasteText = usePasteFromClipboard(onChangeText)
	const { showToast } = useToast()
	const inputRef = useRef<TextInput>(null)
	const [isScannerOpen, setIsScannerOpen] = useState(false)
	const [isCameraDenied, setIsCameraDenied] = useState(false)
	const input = readRecipientInput(text, coin)
	const addressErrorTexts = useFieldErrorTexts({
		text,
		coin,
		error: quote?.fieldErrors.recipient
	})

	function handleScan(scannedText: string): void {
		const scanned = readRecipientInput(scannedText, coin)
		if (scanned.kind === 'invalid_uri') {
			const message = t(getUriErrorKey(scanned.code))
			return showToast({ status: 'error', message })
		}
		if (scanned.kind === 'text' && !detectAddressNetwork(scannedText)) {
			const message = t('errors.not_payment_code')
			return showToast({ status: 'error', message })
		}
		haptics.playHaptic('success')
		setIsScannerOpen(false)
		setIsCameraDenied(false)
		onChangeText(scannedText.trim())
	}

	function handleDenial(): void {
		setIsCameraDenied(true)
		inputRef.current?.focus()
	}

	const buttons = (
		<View style={styles.buttons}>
			{text === '' ? (
				<IconButton
					icon={ClipboardPaste}
					label={t('common:actions.paste')}
					variant='plain'
					color='primaryText'
					onPress={pasteText}
				/>
			) : (
				<IconButton
					icon={X}
					label={t('common:actions.clear')}
					variant='plain'
					onPress={() => onChangeText('')}
				/>
			)}
			<IconButton
				icon={ScanLine}
				label={t('common:scanner.title')}
				variant='plain'
				color='primaryText'
				onPress={() => setIsScannerOpen(true)}
			/>
		</View>
	)

	return (
		<>
			<TextField
				ref={inputRef}
				label={t('recipient.label')}
				placeholder={t('recipient.placeholder', {
					network: COINS[COINS[coin].network].name
				})}
				{...(input.kind === 'invalid_uri'
					? { error: t(getUriErrorKey(input.code)) }
					: addressErrorTexts)}
				isMono
				autoComplete='off'
				value={text}
				onChangeText={onChangeText}
				leading={
					coin === 'ADM' &&
					quote?.toAddress && (
						<Avatar address={quote.toAddress} size={28} />
					)
				}
				accessory={buttons}
			/>
			{isCameraDenied && <CameraDeniedNotice />}
			<QrScanner
				isOpen={isScannerOpen}
				onScan={handleScan}
				onDenied={handleDenial}
				onClose={() => setIsScannerOpen(false)}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	buttons: { flexDirection: 'row', gap: SPACING.xs, marginLeft: -SPACING.md }
})

export default RecipientField
