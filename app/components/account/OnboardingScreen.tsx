import type { FC, PropsWithChildren, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import OnboardingHeader from '@/components/layout/OnboardingHeader'
import Screen from '@/components/layout/Screen'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePreventCapture } from '@/hooks/usePreventCapture'

import { SPACING } from '@/config/theme.config'

interface OnboardingScreenProps extends PropsWithChildren {
	step?: number
	footer?: ReactNode
}

/** The frame of the screens after Welcome. Each shows or takes a secret, so capture is blocked. */
const OnboardingScreen: FC<OnboardingScreenProps> = ({
	step,
	footer,
	children
}) => {
	const navigation = useAppNavigation()
	usePreventCapture()

	return (
		<Screen
			header={<OnboardingHeader step={step} onBack={navigation.goBack} />}
			footer={footer}
			margin={SPACING.xxl}
			contentStyle={styles.content}
		>
			{children}
		</Screen>
	)
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.md } })

export default OnboardingScreen
