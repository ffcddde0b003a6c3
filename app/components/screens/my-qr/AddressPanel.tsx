import Copy from 'lucide-react-native/icons/copy'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import ButtonRow from '@/components/ui/ButtonRow'

import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'

import AddressBox from './AddressBox'

interface AddressPanelProps {
	address: string
	qrLabel: string
	onShowQr(): void
}

/** An ADM address with its Copy and QR buttons, for the content of a card. */
const AddressPanel: FC<AddressPanelProps> = ({
	address,
	qrLabel,
	onShowQr
}) => {
	const { t } = useTranslation(['chats', 'common'])
	const copyText = useCopyToClipboard()

	return (
		<>
			<AddressBox address={address} />
			<ButtonRow>
				<Button
					label={t('actions.copyAddress')}
					icon={Copy}
					variant='tonal'
					size='small'
					onPress={() =>
						copyText(address, t('common:clipboard.addressCopied'))
					}
				/>
				<Button
					label={qrLabel}
					icon={QrCode}
					variant='tonal'
					size='small'
					onPress={onShowQr}
				/>
			</ButtonRow>
		</>
	)
}

export default AddressPanel
