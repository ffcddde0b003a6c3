import Bot from 'lucide-react-native/icons/bot'
import Coins from 'lucide-react-native/icons/coins'
import Globe from 'lucide-react-native/icons/globe'
import KeyRound from 'lucide-react-native/icons/key-round'
import Lock from 'lucide-react-native/icons/lock'
import Scale from 'lucide-react-native/icons/scale'
import Server from 'lucide-react-native/icons/server'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import AppText from '@/components/ui/AppText'
import Card from '@/components/ui/Card'
import IconTile from '@/components/ui/IconTile'

import { useAppNavigation } from '@/hooks/useAppNavigation'

import { SPACING } from '@/config/theme.config'

const SECTIONS = [
	{
		name: 'private',
		tone: 'success',
		topics: [
			{ name: 'messages', icon: Lock },
			{ name: 'keys', icon: Smartphone }
		]
	},
	{
		name: 'visible',
		tone: 'warning',
		topics: [
			{ name: 'metadata', icon: Globe },
			{ name: 'transfers', icon: Coins },
			{ name: 'relay', icon: Server },
			{ name: 'bots', icon: Bot }
		]
	},
	{
		name: 'responsibility',
		tone: 'primary',
		topics: [
			{ name: 'passphrase', icon: KeyRound },
			{ name: 'content', icon: Scale }
		]
	}
] as const

const Privacy: FC = () => {
	const { t } = useTranslation('settings')
	const navigation = useAppNavigation()

	return (
		<Screen
			header={
				<StackHeader
					title={t('privacy.title')}
					onBack={navigation.goBack}
				/>
			}
		>
			{SECTIONS.map(({ name: sectionName, tone, topics }) => (
				<Card
					key={sectionName}
					variant='rows'
					overline={t(`privacy.sections.${sectionName}`)}
				>
					{topics.map(({ name, icon }) => (
						<View key={name} accessible style={styles.topic}>
							<IconTile icon={icon} tone={tone} />
							<View style={styles.text}>
								<AppText variant='label'>
									{t(`privacy.topics.${name}.title`)}
								</AppText>
								<AppText variant='detail' color='textBody'>
									{t(`privacy.topics.${name}.message`)}
								</AppText>
							</View>
						</View>
					))}
				</Card>
			))}
		</Screen>
	)
}

const styles = StyleSheet.create({
	topic: {
		flexDirection: 'row',
		gap: SPACING.lg,
		paddingVertical: SPACING.lg,
		paddingHorizontal: SPACING.xl
	},
	text: { flex: 1, gap: SPACING.xxs }
})

export default Privacy
