import type { DerivationScheme } from '@sealpost/core'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Chip from '@/components/ui/Chip'
import Notice from '@/components/ui/Notice'

import { useAppSelector } from '@/hooks/useStore'

import type { ExportedKey } from '@/types/wallet.type'

import { SPACING } from '@/config/theme.config'

import { selectScheme } from '@/store/wallets/wallets.selector'

import KeyCard from './KeyCard'

const SCHEMES: readonly DerivationScheme[] = ['standard', 'adamant']

const KeyList: FC<{ keys: readonly ExportedKey[] }> = ({ keys }) => {
	const { t } = useTranslation(['settings', 'wallets'])
	const activeScheme = useAppSelector(selectScheme)
	const [scheme, setScheme] = useState(activeScheme)
	// The ADM key is the same in both schemes and is always in use.
	const shownKeys = keys.filter(
		key =>
			key.scheme === scheme &&
			(key.network !== 'ADM' || scheme === activeScheme)
	)

	return (
		<>
			<Notice
				tone='warning'
				title={t('keys.warningTitle')}
				message={t('keys.warningMessage')}
			/>
			<View
				role='radiogroup'
				aria-label={t('wallets:addresses.title')}
				style={styles.schemes}
			>
				{SCHEMES.map(option => (
					<Chip
						key={option}
						label={t(`wallets:addresses.schemes.${option}.name`)}
						isSelected={option === scheme}
						onPress={() => setScheme(option)}
					/>
				))}
			</View>
			<AppText
				variant='detail'
				color='textBody'
				style={styles.schemeNote}
			>
				{t(
					scheme === activeScheme
						? 'keys.activeScheme'
						: 'keys.inactiveScheme'
				)}
			</AppText>
			{scheme === 'adamant' && (
				<Notice
					tone='warning'
					title={t('keys.sharedKeyTitle')}
					message={t('keys.sharedKeyMessage')}
				/>
			)}
			{shownKeys.map(key => (
				<KeyCard key={`${scheme}-${key.network}`} exportedKey={key} />
			))}
		</>
	)
}

const styles = StyleSheet.create({
	schemes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
	schemeNote: { marginTop: -SPACING.md }
})

export default KeyList
