import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import QrCode from 'lucide-react-native/icons/qr-code'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Card from '@/components/ui/Card'
import SettingsRow from '@/components/ui/SettingsRow'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useDependencies } from '@/hooks/useDependencies'

interface NewChatShortcutsProps {
	onScan(): void
	onSelectBot(address: string): void
}

const NewChatShortcuts: FC<NewChatShortcutsProps> = ({
	onScan,
	onSelectBot
}) => {
	const { t } = useTranslation(['chats', 'common'])
	const navigation = useAppNavigation()
	const { exchangerAddress } = useDependencies().configuration

	return (
		<>
			<Card variant='rows'>
				<SettingsRow
					icon={ScanLine}
					title={t('common:scanner.title')}
					subtitle={t('newChat.scanNote')}
					onPress={onScan}
				/>
				<SettingsRow
					icon={QrCode}
					title={t('myQr.title')}
					subtitle={t('myQr.subtitle')}
					onPress={() => navigation.navigate('MyQr')}
				/>
			</Card>
			<Card variant='rows' overline={t('newChat.bots')}>
				<SettingsRow
					icon={ArrowLeftRight}
					title={t('exchanger')}
					subtitle={t('newChat.exchangerNote')}
					onPress={() => onSelectBot(exchangerAddress)}
				/>
			</Card>
		</>
	)
}

export default NewChatShortcuts
