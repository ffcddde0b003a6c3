import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Notice from '@/components/ui/Notice'
import PassphraseGrid from '@/components/ui/PassphraseGrid'

import SecretActions from './SecretActions'
import { useSecretMask } from './useSecretMask'

interface PassphrasePanelProps {
	words: readonly string[]
	isInitiallyMasked: boolean
}

const PassphrasePanel: FC<PassphrasePanelProps> = ({
	words,
	isInitiallyMasked
}) => {
	const { t } = useTranslation('onboarding')
	const { isMasked, toggleMask } = useSecretMask(isInitiallyMasked)

	return (
		<>
			<PassphraseGrid words={words} isMasked={isMasked} />
			<SecretActions
				secret={words.join(' ')}
				isMasked={isMasked}
				onToggleMask={toggleMask}
			/>
			<Notice
				tone='warning'
				title={t('passphrase.warningTitle')}
				message={t('passphrase.warningMessage')}
			/>
		</>
	)
}

export default PassphrasePanel
