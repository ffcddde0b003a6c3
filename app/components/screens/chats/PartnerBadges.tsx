import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Badge from '@/components/ui/Badge'
import Icon from '@/components/ui/Icon'

import { usePartner } from '@/hooks/usePartner'

/** The marks that follow a partner's name. */
const PartnerBadges: FC<{ address: string }> = ({ address }) => {
	const { t } = useTranslation(['chats', 'common'])
	const { botKind, isVerified } = usePartner(address)

	return (
		<>
			{isVerified && (
				<View accessible role='img' aria-label={t('row.verified')}>
					<Icon icon={BadgeCheck} size='inline' color='primaryText' />
				</View>
			)}
			{botKind && <Badge label={t('common:badges.bot')} tone='primary' />}
		</>
	)
}

export default PartnerBadges
