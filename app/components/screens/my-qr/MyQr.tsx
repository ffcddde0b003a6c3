import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import AppText from '@/components/ui/AppText'
import Button from '@/components/ui/Button'
import ButtonRow from '@/components/ui/ButtonRow'
import Card from '@/components/ui/Card'
import QrCode from '@/components/ui/QrCode'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCopyToClipboard } from '@/hooks/useCopyToClipboard'

import { SPACING } from '@/config/theme.config'

import AddressBox from './AddressBox'
import { useOwnIdentity } from './useOwnIdentity'

const MyQr: FC = () => {
	const { t } = useTranslation(['chats', 'common'])
	const navigation = useAppNavigation()
	const copyText = useCopyToClipboard()
	const { address, uri } = useOwnIdentity()

	const footer = (
		<ButtonRow>
			<Button
				label={t('actions.copyAddress')}
				icon={Copy}
				onPress={() =>
					copyText(address, t('common:clipboard.addressCopied'))
				}
			/>
			<Button
				label={t('myQr.copyLink')}
				icon={Link}
				variant='tonal'
				onPress={() => copyText(uri, t('myQr.linkCopied'))}
			/>
		</ButtonRow>
	)

	return (
		<Screen
			header={
				<StackHeader
					title={t('myQr.title')}
					onBack={navigation.goBack}
				/>
			}
			footer={footer}
			contentStyle={styles.content}
		>
			<Card style={styles.card}>
				<QrCode value={uri} />
				<AddressBox address={address} />
			</Card>
			<AppText variant='detail' color='textBody' align='center'>
				{t('myQr.message')}
			</AppText>
		</Screen>
	)
}

const styles = StyleSheet.create({
	content: { justifyContent: 'center' },
	card: { gap: SPACING.xl, paddingTop: SPACING.xxxl }
})

export default MyQr
