import type { ReplacementKind } from '@sealpost/core'
import Ban from 'lucide-react-native/icons/ban'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Zap from 'lucide-react-native/icons/zap'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import ButtonRow from '@/components/ui/ButtonRow'

import type { Transfer } from '@/types/transfer.type'

export type TransferAction = ReplacementKind | 'send_again'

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
	if (!transfer.isReplaceable) return null
	return (
		<ButtonRow>
			<Button
				label={t('replacement.speed_up.action')}
				icon={Zap}
				onPress={() => onSelect('speed_up')}
			/>
			{transfer.replacement !== 'cancel' && (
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
