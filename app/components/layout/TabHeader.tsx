import type { FC, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import BrandMark from '@/components/ui/BrandMark'

import { FONT_SCALES } from '@/config/theme.config'

import HeaderBar from './HeaderBar'

interface TabHeaderProps {
	title: string
	action?: ReactNode
}

const TabHeader: FC<TabHeaderProps> = ({ title, action }) => {
	const { t } = useTranslation()

	return (
		<HeaderBar>
			<BrandMark size={38} />
			<View style={styles.text}>
				<AppText
					variant='overline'
					color='primaryText'
					maxFontSizeMultiplier={FONT_SCALES.large}
					style={styles.appName}
				>
					{t('appName')}
				</AppText>
				<AppText
					role='heading'
					variant='title'
					numberOfLines={1}
					maxFontSizeMultiplier={FONT_SCALES.large}
				>
					{title}
				</AppText>
			</View>
			{action}
		</HeaderBar>
	)
}

const styles = StyleSheet.create({
	text: { flex: 1 },
	appName: { letterSpacing: 2 }
})

export default TabHeader
