import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDescribeTransfer } from '@/components/screens/transfer-detail/useDescribeTransfer'
import AppText from '@/components/ui/AppText'
import CoinLogo from '@/components/ui/CoinLogo'
import ConfirmationProgress from '@/components/ui/ConfirmationProgress'
import Icon from '@/components/ui/Icon'
import FiatText from '@/components/wallet/FiatText'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'
import { useFiatValue } from '@/components/wallet/useFiatValue'

import { useFormatters } from '@/hooks/useFormatters'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { useTheme } from '@/hooks/useTheme'

import type { Message } from '@/types/message.type'
import type { Transfer } from '@/types/transfer.type'

import { RADII, SPACING, TONES, type Tone } from '@/config/theme.config'

import { useChatActions } from '../chat-actions.context'

import MessageFrame from './MessageFrame'
import TextBlocks from './TextBlocks'
import { getMessageText } from './get-message-text'
import { MESSAGE_PALETTES } from './message-palette.constant'
import { useTextBlocks } from './useTextBlocks'

interface TransferCardProps {
	message: Message
	transfer: Transfer
}

export const CARD_WIDTH = 264

const CardNote: FC<{ tone: Tone; text: string }> = ({ tone, text }) => {
	const { colors } = useTheme()
	const { background, foreground } = TONES[tone]

	return (
		<View style={[styles.note, { backgroundColor: colors[background] }]}>
			<AppText variant='detail' color={foreground}>
				{text}
			</AppText>
		</View>
	)
}

const TransferCard: FC<TransferCardProps> = ({ message, transfer }) => {
	const { t } = useTranslation('wallets')
	const { formatTime } = useFormatters()
	const { formatCoins } = useCoinFormatters()
	const { openLink, openTransfer } = useChatActions()
	const isLargeFont = useIsLargeFont()
	const comment = useTextBlocks(getMessageText(message.content))
	const fiatValue = useFiatValue(
		transfer.coin,
		transfer.status === 'failed' ? null : transfer.amount
	)
	const {
		title,
		statusLabel,
		tone,
		icon,
		explanation,
		warning,
		progress,
		isMismatch
	} = useDescribeTransfer()(transfer)

	const amount = formatCoins(transfer.amount, transfer.coin)
	const time = formatTime(message.timeMs)
	const speedUpNote =
		transfer.replacement === 'speed_up' && t('transfer.spedUp')
	const statusColor = TONES[tone].foreground
	const palette = isMismatch
		? MESSAGE_PALETTES.mismatch
		: MESSAGE_PALETTES[
				message.direction === 'out' ? 'outgoingTransfer' : 'in'
			]
	// The status precedes the comment, which the sender could word like one.
	const label = [
		`${title} ${amount}`,
		statusLabel,
		explanation,
		warning,
		speedUpNote,
		comment.plainText,
		time
	]

	return (
		<MessageFrame
			message={message}

			palette={palette}
			label={label.filter(Boolean).join(', ')}
			urls={comment.urls}
			onPress={() => openTransfer(transfer.id)}
			style={[styles.card, isLargeFont && styles.wideCard]}
			testID='transfer-card'
		>
			<View style={styles.summary}>
				<CoinLogo coin={transfer.coin} />
				<View style={styles.fill}>
					<View style={styles.line}>
						<AppText variant='caption' color='textBody'>
							{title}
						</AppText>
						<FiatText fiatValue={fiatValue} />
					</View>
					<AppText
						variant='title'
						color={
							transfer.status === 'failed'
								? 'textHint'
								: 'textPrimary'
						}
						isTabular
						style={isMismatch && styles.struck}
					>
						{amount}
					</AppText>
				</View>
			</View>
			{comment.plainText !== '' && (
				<TextBlocks
					blocks={comment.blocks}
					variant='detail'
					color='textPrimary'
					onLinkPress={openLink}
				/>
			)}
			{explanation && <CardNote tone={tone} text={explanation} />}
			{warning && <CardNote tone='warning' text={warning} />}
			{speedUpNote && (
				<AppText variant='caption' color='textHint'>
					{speedUpNote}
				</AppText>
			)}
			{progress && <ConfirmationProgress {...progress} />}
			<View style={styles.line}>
				<View style={styles.status}>
					<Icon icon={icon} size='status' color={statusColor} />
					<AppText
						variant='caption'
						color={statusColor}
						isTabular
						style={styles.statusLabel}
					>
						{statusLabel}
					</AppText>
				</View>
				<AppText
					variant='caption'
					color='textHint'
					isTabular
					style={styles.time}
				>
					{time}
				</AppText>
			</View>
		</MessageFrame>
	)
}

const styles = StyleSheet.create({
	card: {
		width: CARD_WIDTH,
		gap: SPACING.md,
		paddingVertical: SPACING.lg - 1
	},
	wideCard: { width: '100%' },
	summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
	fill: { flex: 1 },
	line: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: SPACING.md
	},
	struck: { textDecorationLine: 'line-through' },
	note: {
		paddingVertical: SPACING.md,
		paddingHorizontal: 10,
		borderRadius: RADII.quote
	},
	status: {
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs
	},
	statusLabel: { flexShrink: 1, fontWeight: '600' },
	time: { marginLeft: 'auto' }
})

export default TransferCard
