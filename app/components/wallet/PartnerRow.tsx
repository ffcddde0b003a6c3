import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Avatar from '@/components/ui/Avatar'

import { usePartner } from '@/hooks/usePartner'

import { SPACING } from '@/config/theme.config'

import SummaryRow from './SummaryRow'

interface PartnerRowProps {
	label: string
	address: string
}

const PartnerRow: FC<PartnerRowProps> = ({ label, address }) => {
	const { name, isAssistant } = usePartner(address)

	return (
		<SummaryRow label={label}>
			<View style={styles.partner}>
				<Avatar address={address} size={20} isAssistant={isAssistant} />
				<AppText variant='detailStrong' style={styles.name}>
					{name}
				</AppText>
			</View>
		</SummaryRow>
	)
}

const styles = StyleSheet.create({
	partner: {
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.sm
	},
	name: { flexShrink: 1 }
})

export default PartnerRow
