import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import CameraOff from 'lucide-react-native/icons/camera-off'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import { useDependencies } from '@/hooks/useDependencies'
import { useToast } from '@/hooks/useToast'

import Notice from './Notice'

const CameraDeniedNotice: FC = () => {
	const { t } = useTranslation()
	const { camera } = useDependencies()
	const { showToast } = useToast()

	const openSettings = () => {
		camera
			.openSystemSettings()
			.catch(() =>
				showToast({
					status: 'error',
					message: t('scanner.settingsFailed')
				})
			)
	}

	return (
		<Notice
			tone='warning'
			icon={CameraOff}
			title={t('scanner.deniedTitle')}
			message={t('scanner.deniedMessage')}
			action={{
				label: t('scanner.openSettings'),
				icon: ArrowUpRight,
				onPress: openSettings
			}}
		/>
	)
}

export default CameraDeniedNotice
