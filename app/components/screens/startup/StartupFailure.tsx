import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Screen from '@/components/layout/Screen'
import ErrorState from '@/components/ui/ErrorState'

const StartupFailure: FC<{ onRetry(): void }> = ({ onRetry }) => {
	const { t } = useTranslation()

	return (
		<Screen contentStyle={styles.content}>
			<ErrorState
				title={t('startup.failedTitle')}
				message={t('startup.failedMessage')}
				onRetry={onRetry}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } })

export default StartupFailure
