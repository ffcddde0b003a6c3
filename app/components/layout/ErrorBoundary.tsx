import {
	Component,
	type FC,
	type PropsWithChildren,
	type ReactNode,
	useEffect
} from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import ErrorState from '@/components/ui/ErrorState'

import { useDependencies } from '@/hooks/useDependencies'

import Screen from './Screen'

const ErrorScreen: FC<{ onRetry(): void }> = ({ onRetry }) => {
	const { t } = useTranslation()
	const { logger } = useDependencies()

	// The error itself is not logged, because its message can quote decrypted content.
	useEffect(() => logger.logWarning('render_failed'), [logger])

	return (
		<Screen contentStyle={styles.content}>
			<ErrorState
				title={t('errors.title')}
				message={t('errors.screen')}
				onRetry={onRetry}
			/>
		</Screen>
	)
}

class ErrorBoundary extends Component<
	PropsWithChildren,
	{ hasError: boolean }
> {
	override state = { hasError: false }

	static getDerivedStateFromError(): { hasError: boolean } {
		return { hasError: true }
	}

	override render(): ReactNode {
		if (!this.state.hasError) return this.props.children
		return (
			<ErrorScreen onRetry={() => this.setState({ hasError: false })} />
		)
	}
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } })

export default ErrorBoundary
