import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import CameraOff from 'lucide-react-native/icons/camera-off'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings'

import Notice from './Notice'

const CameraDeniedNotice: FC = () => {
	const { t } = useTranslation()
	const openSystemSettings = useOpenSystemSettings()

	return (
		<Notice
			tone='warning'
			icon={CameraOff}
			title={t('scanner.deniedTitle')}
			message={t('scanner.deniedMessage')}
			action={{
				label: t('systemSettings.open'),
				icon: ArrowUpRight,
				onPress: openSystemSettings
			}}
		/>
	)
}

export default CameraDeniedNotice
