import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

import PinPad from '@/components/ui/pin-pad/PinPad'

import PinLayout from './PinLayout'

interface NewPinFormProps {
	title: string
	/** Receives a PIN that was entered twice. A rejection restarts the form. */
	onSubmit(pin: string): Promise<void>
}

const NewPinForm: FC<NewPinFormProps> = ({ title, onSubmit }) => {
	const { t } = useTranslation('onboarding')
	const [firstPin, setFirstPin] = useState<string | null>(null)
	const [failure, setFailure] = useState<'mismatch' | 'saveFailed' | null>(
		null
	)

	function restartForm(reason: NonNullable<typeof failure>): false {
		setFirstPin(null)
		setFailure(reason)
		return false
	}

	async function submitPin(pin: string): Promise<boolean> {
		setFailure(null)
		if (firstPin === null) {
			setFirstPin(pin)
			return true
		}
		if (pin !== firstPin) return restartForm('mismatch')
		try {
			await onSubmit(pin)
			return true
		} catch {
			return restartForm('saveFailed')
		}
	}

	return (
		<PinLayout
			title={firstPin === null ? title : t('setPin.repeatTitle')}
			message={t(
				firstPin === null ? 'setPin.message' : 'setPin.repeatMessage'
			)}
		>
			<PinPad
				onSubmit={submitPin}
				error={failure ? t(`setPin.${failure}`) : undefined}
			/>
		</PinLayout>
	)
}

export default NewPinForm
