import type { FC } from 'react'

import PinPad from '@/components/ui/pin-pad/PinPad'

import { usePinCheck } from './usePinCheck'

interface PinPromptProps {
	title?: string
	hint?: string
	isDisabled?: boolean
	/** A rejection shows the wrong-PIN or lockout message, or a generic one for any other error. */
	onSubmit(pin: string): Promise<unknown>
}

/** A PIN pad for the content of a sheet. */
const PinPrompt: FC<PinPromptProps> = ({
	title,
	hint,
	isDisabled = false,
	onSubmit
}) => {
	const pinCheck = usePinCheck(onSubmit)

	return (
		<PinPad
			{...pinCheck}
			size='sheet'
			title={title}
			hint={hint}
			isDisabled={isDisabled || pinCheck.isDisabled}
		/>
	)
}

export default PinPrompt
