import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/ui/AppText'
import Card from '@/components/ui/Card'
import ConfirmSheet from '@/components/ui/ConfirmSheet'

import { useDependencies } from '@/hooks/useDependencies'
import { useToast } from '@/hooks/useToast'

interface OpenLinkSheetProps {
	isOpen: boolean
	url: string
	onClose(): void
}

const OpenLinkSheet: FC<OpenLinkSheetProps> = ({ isOpen, url, onClose }) => {
	const { t } = useTranslation('chat')
	const { links } = useDependencies()
	const { showToast } = useToast()

	function openLink(): void {
		onClose()
		links
			.openUrl(url)
			.catch(() =>
				showToast({ status: 'error', message: t('link.failed') })
			)
	}

	return (
		<ConfirmSheet
			isOpen={isOpen}
			title={t('link.title')}
			message={t('link.message')}
			confirmLabel={t('link.open')}
			onConfirm={openLink}
			onClose={onClose}
		>
			<Card>
				<AppText variant='mono' selectable>
					{url}
				</AppText>
			</Card>
		</ConfirmSheet>
	)
}

export default OpenLinkSheet
