import { COINS } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import SecretActions from '@/components/account/SecretActions'
import { useSecretMask } from '@/components/account/useSecretMask'
import AppText from '@/components/ui/AppText'
import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import CoinLogo from '@/components/ui/CoinLogo'
import FullAddress from '@/components/wallet/FullAddress'

import { createThemedStyles } from '@/hooks/useTheme'

import type { ExportedKey } from '@/types/wallet.type'

const MASK = '•'.repeat(12)

const KeyCard: FC<{ exportedKey: ExportedKey }> = ({
	exportedKey: { network, address, privateKey }
}) => {
	const { t } = useTranslation('settings')
	const styles = useStyles()
	const { isMasked, toggleMask } = useSecretMask()
	const { name, family } = COINS[network]

	return (
		<Card testID={`key-${network}`}>
			<View style={styles.header}>
				<CoinLogo coin={network} size={40} />
				<View style={styles.title}>
					<AppText role='heading' variant='label'>
						{name}
					</AppText>
					<AppText variant='detail' color='textHint'>
						{t(`keys.scope.${family}`, { coin: network })}
					</AppText>
				</View>
				<Badge label={family === 'utxo' ? 'WIF' : 'HEX'} />
			</View>
			<View style={styles.field}>
				<AppText variant='caption' color='textHint'>
					{t('keys.address')}
				</AppText>
				<FullAddress
					coin={network}
					address={address}
					testID='key-address'
				/>
			</View>
			<View style={styles.field}>
				<AppText variant='caption' color='textHint'>
					{t('keys.privateKey')}
				</AppText>
				{/* Not selectable: a copy from the system menu would never be cleared. */}
				<AppText
					variant='mono'
					aria-label={isMasked ? t('keys.masked') : undefined}
					style={styles.key}
					testID='private-key'
				>
					{isMasked ? MASK : privateKey}
				</AppText>
			</View>
			<SecretActions
				secret={privateKey}
				name={name}
				isMasked={isMasked}
				onToggleMask={toggleMask}
			/>
		</Card>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
	title: { flex: 1 },
	field: { gap: spacing.xs },
	key: {
		padding: spacing.lg,
		borderRadius: radii.field,
		backgroundColor: colors.screenBackground
	}
}))

export default KeyCard
