import { type FC, type Ref, useContext } from 'react'
import { Pressable, type PressableProps, type View } from 'react-native'

import { ActivityContext } from '@/providers/activity.context'

interface AppPressableProps extends PressableProps {
	ref?: Ref<View>
}

/** A `Pressable` that postpones the auto-lock, since screen readers and switch access activate it without a touch. */
const AppPressable: FC<AppPressableProps> = ({
	onPress,
	onAccessibilityAction,
	...pressableProps
}) => {
	const reportActivity = useContext(ActivityContext)

	function addActivityReport<Event>(
		handler?: ((event: Event) => void) | null
	) {
		if (!handler) return undefined
		return (event: Event): void => {
			reportActivity()
			handler(event)
		}
	}

	return (
		<Pressable
			onPress={addActivityReport(onPress)}
			onAccessibilityAction={addActivityReport(onAccessibilityAction)}
			{...pressableProps}
		/>
	)
}

export default AppPressable
