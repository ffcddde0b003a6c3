import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { FC, PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import Notice from '@/components/ui/Notice'

import type { SendFailure } from './get-send-failure'

interface FailureNoticeProps extends PropsWithChildren {
	failure: SendFailure
	tone?: 'warning' | 'error'
	onRetry?(): void
}

const FailureNotice: FC<FailureNoticeProps> = ({
	failure,
	tone = 'error',
	onRetry,
	children
}) => {
	const { t } = useTranslation(['send', 'common'])
	const action = onRetry && {
		label: t('common:actions.tryAgain'),
		icon: RotateCw,
		onPress: onRetry
	}

	return (
		<Notice
			tone={tone}
			title={t(`failures.${failure}.title`)}
			message={t(`failures.${failure}.message`)}
			action={action}
		>
			{children}
		</Notice>
	)
}

export default FailureNotice
