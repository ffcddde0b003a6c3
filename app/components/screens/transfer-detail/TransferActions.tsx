import Ban from 'lucide-react-native/icons/ban'
import Play from 'lucide-react-native/icons/play'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Zap from 'lucide-react-native/icons/zap'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import ButtonRow from '@/components/ui/ButtonRow'

import type { ReplacementAction, Transfer } from '@/types/transfer.type'

export type TransferAction = ReplacementAction | 'send_again'

interface TransferActionsProps {
	transfer: Transfer
	onSelect(action: TransferAction): void
}

const TransferActions: FC<TransferActionsProps> = ({ transfer, onSelect }) => {
	const { t } = useTranslation('wallets')

	if (transfer.canSendAgain) {
		return (
			<Button
				label={t('sendAgain.action')}
				icon={RotateCw}
				onPress={() => onSelect('send_again')}
			/>
		)
	}
	if (!transfer.isReplaceable && !transfer.isBlocked) return null
	return (
		<ButtonRow>
			{transfer.isBlocked ? (
				<Button
					label={t('replacement.unblock.action')}
					icon={Play}
					onPress={() => onSelect('unblock')}
				/>
			) : (
				<Button
					label={t('replacement.speed_up.action')}
					icon={Zap}
					onPress={() => onSelect('speed_up')}
				/>
			)}
			{transfer.isReplaceable && transfer.replacement !== 'cancel' && (
				<Button
					label={t('replacement.cancel.action')}
					icon={Ban}
					variant='danger'
					onPress={() => onSelect('cancel')}
				/>
			)}
		</ButtonRow>
	)
}

export default TransferActions
