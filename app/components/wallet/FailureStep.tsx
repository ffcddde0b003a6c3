import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'

import FailureNotice from './FailureNotice'
import type { SendFailure } from './get-send-failure'

interface FailureStepProps {
	failure: SendFailure
	onBack(): void
}

/** Replaces a step of a sheet with the reason why it failed. */
const FailureStep: FC<FailureStepProps> = ({ failure, onBack }) => {
	const { t } = useTranslation()

	return (
		<>
			<FailureNotice failure={failure} />
			<Button
				label={t('actions.back')}
				variant='secondary'
				onPress={onBack}
			/>
		</>
	)
}

export default FailureStep
