import {
	type NavigationAction,
	usePreventRemove
} from '@react-navigation/native'
import { type FC, type RefObject, useState } from 'react'
import { useTranslation } from 'react-i18next'

import ConfirmSheet from '@/components/ui/ConfirmSheet'

import { useAppNavigation } from '@/hooks/useAppNavigation'

interface DiscardPromptProps {
	hasTypedText: boolean
	/** A ref, because the screen leaves in the same event that sets it. */
	isSentRef: RefObject<boolean>
}

/** Asks before the close button, the back button or the back swipe discards the form. */
const DiscardPrompt: FC<DiscardPromptProps> = ({ hasTypedText, isSentRef }) => {
	const { t } = useTranslation('send')
	const navigation = useAppNavigation()
	const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(
		null
	)

	// React Navigation does not prevent the same action a second time.
	usePreventRemove(hasTypedText, ({ data: { action } }) => {
		if (isSentRef.current) navigation.dispatch(action)
		else setLeaveAction(action)
	})

	function discardForm(): void {
		setLeaveAction(null)
		if (leaveAction) navigation.dispatch(leaveAction)
	}

	return (
		<ConfirmSheet
			isOpen={leaveAction !== null}
			title={t('discard.title')}
			message={t('discard.message')}
			confirmLabel={t('discard.confirm')}
			cancelLabel={t('discard.cancel')}
			isDestructive
			onConfirm={discardForm}
			onClose={() => setLeaveAction(null)}
		/>
	)
}

export default DiscardPrompt
