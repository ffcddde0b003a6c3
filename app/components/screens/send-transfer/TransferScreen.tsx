import { COINS, type Coin } from '@sealpost/core'
import type { FC, PropsWithChildren, ReactNode, Ref } from 'react'
import { useWindowDimensions } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import ConnectionBanner from '@/components/layout/ConnectionBanner'
import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import Card from '@/components/ui/Card'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'

interface TransferScreenProps extends PropsWithChildren {
	title: string
	subtitle?: string
	coin: Coin
	/** In the footer when there is room, otherwise below the fields. */
	summary: ReactNode
	action: ReactNode
	scrollViewRef?: Ref<KeyboardAwareScrollViewRef>
}

/** Below this height, a summary in the footer leaves no room for a field above the keyboard. */
const MIN_TALL_WINDOW_HEIGHT = 700

/** The frame of a form that spends coins. */
const TransferScreen: FC<TransferScreenProps> = ({
	title,
	subtitle,
	coin,
	summary,
	action,
	scrollViewRef,
	children
}) => {
	const navigation = useAppNavigation()
	const isLargeFont = useIsLargeFont()
	const isSummaryInFooter =
		useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT && !isLargeFont

	const header = (
		<>
			<StackHeader
				title={title}
				subtitle={subtitle}
				backKind='close'
				onBack={navigation.goBack}
			/>
			<ConnectionBanner
				subject='transfers'
				network={COINS[coin].network}
			/>
		</>
	)
	const footer = (
		<>
			{isSummaryInFooter && summary}
			{action}
		</>
	)

	return (
		<Screen
			header={header}
			footer={footer}
			footerVariant='surface'
			scrollViewRef={scrollViewRef}
		>
			{children}
			{!isSummaryInFooter && !!summary && <Card>{summary}</Card>}
		</Screen>
	)
}

export default TransferScreen
