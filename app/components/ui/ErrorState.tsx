import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Button from './Button'
import EmptyState from './EmptyState'

interface ErrorStateProps {
	title: string
	message?: string
	onRetry(): void
}

const ErrorState: FC<ErrorStateProps> = ({ title, message, onRetry }) => {
	const { t } = useTranslation()

	return (
		<EmptyState
			icon={CircleAlert}
			tone='error'
			title={title}
			message={message}
		>
			<Button
				label={t('actions.tryAgain')}
				icon={RotateCw}
				variant='tonal'
				size='small'
				onPress={onRetry}
			/>
		</EmptyState>
	)
}

export default ErrorState
