import {
	type NavigationAction,
	usePreventRemove
} from '@react-navigation/native'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

import ConfirmSheet from '@/components/ui/ConfirmSheet'

import { useAppNavigation } from '@/hooks/useAppNavigation'

interface DiscardPromptProps {
	hasTypedText: boolean
	subject: 'transfer' | 'swap' | 'chat'
}

/** A form that has been submitted leaves with another action. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

/** Asks before the close button, the back button or the back swipe discards the form. */
const DiscardPrompt: FC<DiscardPromptProps> = ({ hasTypedText, subject }) => {
	const { t } = useTranslation()
	const navigation = useAppNavigation()
	const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(
		null
	)

	// React Navigation does not prevent the same action a second time.
	usePreventRemove(hasTypedText, ({ data: { action } }) => {
		if (BACK_ACTION_TYPES.includes(action.type)) setLeaveAction(action)
		else navigation.dispatch(action)
	})

	function discardForm(): void {
		setLeaveAction(null)
		if (leaveAction) navigation.dispatch(leaveAction)
	}

	return (
		<ConfirmSheet
			isOpen={leaveAction !== null}
			title={t(`discard.${subject}.title`)}
			message={t(`discard.${subject}.message`)}
			confirmLabel={t('discard.confirm')}
			cancelLabel={t('discard.cancel')}
			isDestructive
			onConfirm={discardForm}
			onClose={() => setLeaveAction(null)}
		/>
	)
}

export default DiscardPrompt
