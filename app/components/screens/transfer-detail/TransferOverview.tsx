import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import ConfirmationProgress from '@/components/ui/ConfirmationProgress'
import Notice from '@/components/ui/Notice'
import StatusPill from '@/components/ui/StatusPill'
import AmountHeadline from '@/components/wallet/AmountHeadline'

import type { Transfer } from '@/types/transfer.type'

import { SPACING } from '@/config/theme.config'

import { useDescribeTransfer } from './useDescribeTransfer'

/** The amount, the status and the explanation of that status. */
const TransferOverview: FC<{ transfer: Transfer }> = ({ transfer }) => {
	const { t } = useTranslation('wallets')
	const description = useDescribeTransfer()(transfer)
	const { tone, icon, explanation, warning, progress } = description

	return (
		<>
			<AmountHeadline
				coin={transfer.coin}
				amount={transfer.amount}
				hasLogo
				isStruckThrough={description.isMismatch}
			/>
			<View style={styles.status}>
				<StatusPill
					label={description.statusLabel}
					icon={icon}
					tone={tone}
				/>
				{transfer.replacement === 'speed_up' && (
					<AppText variant='caption' color='textHint' align='center'>
						{t('transfer.spedUp')}
					</AppText>
				)}
			</View>
			{progress && <ConfirmationProgress {...progress} />}
			{explanation !== null && (
				<Notice tone={tone} icon={icon} message={explanation} />
			)}
			{warning !== null && <Notice tone='warning' message={warning} />}
		</>
	)
}

const styles = StyleSheet.create({
	status: { alignItems: 'center', gap: SPACING.sm, marginTop: -SPACING.md }
})

export default TransferOverview
