import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'

import PinPad from '@/components/ui/pin-pad/PinPad'

import { usePinCheck } from './usePinCheck'

interface PinPromptProps {
	title?: string
	hint?: string
	isDisabled?: boolean
	/** Why the pad is disabled. It replaces `title` and `hint`. */
	blocker?: { message: string; icon: LucideIcon }
	/** A rejection shows the wrong-PIN or lockout message, or a generic one for any other error. */
	onSubmit(pin: string): Promise<unknown>
}

/** A PIN pad for the content of a sheet. */
const PinPrompt: FC<PinPromptProps> = ({
	title,
	hint,
	isDisabled = false,
	blocker,
	onSubmit
}) => {
	const pinCheck = usePinCheck(onSubmit)

	return (
		<PinPad
			{...pinCheck}
			{...(blocker && {
				error: blocker.message,
				errorIcon: blocker.icon
			})}
			size='sheet'
			title={title}
			hint={hint}
			isDisabled={isDisabled || pinCheck.isDisabled}
		/>
	)
}

export default PinPrompt
