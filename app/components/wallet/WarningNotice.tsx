import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Notice from '@/components/ui/Notice'

import type { TransferWarning } from '@/types/transfer.type'

const WarningNotice: FC<{ warning: TransferWarning }> = ({ warning }) => {
	const { t } = useTranslation('send')

	return (
		<Notice
			tone='warning'
			title={t(`warnings.${warning}.title`)}
			message={t(`warnings.${warning}.message`)}
		/>
	)
}

export default WarningNotice
