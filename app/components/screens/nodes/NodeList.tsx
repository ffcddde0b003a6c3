import { COINS, type Network, SUPPORTED_COINS } from '@sealpost/core'
import Server from 'lucide-react-native/icons/server'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/ui/AppText'
import Card from '@/components/ui/Card'
import EmptyState from '@/components/ui/EmptyState'
import Notice from '@/components/ui/Notice'

import { SPACING } from '@/config/theme.config'

import type { NodeItem } from '@/store/nodes/nodes.selector'

import NodeRow from './NodeRow'

const TOKEN_TICKERS = SUPPORTED_COINS.filter(coin => COINS[coin].contract).join(
	', '
)

interface NodeListProps {
	network: Network
	nodes: NodeItem[]
	isAutomatic: boolean
	isConnected: boolean
}

const NodeList: FC<NodeListProps> = ({
	network,
	nodes,
	isAutomatic,
	isConnected
}) => {
	const { t } = useTranslation('nodes')

	if (nodes.length === 0) {
		return (
			<EmptyState
				icon={Server}
				title={t('empty.title')}
				message={t(
					isConnected ? 'empty.connected' : 'empty.disconnected'
				)}
			/>
		)
	}

	const onlineCount = nodes.filter(
		node => node.isEnabled && node.health?.status === 'online'
	).length
	const hasChosenNode = nodes.some(node => node.isChosen)
	const canConnect = nodes.some(
		node => node.isEnabled && (node.isChosen || !hasChosenNode)
	)
	return (
		<>
			{!canConnect && (
				<Notice tone='warning' message={t('allDisabled')} />
			)}
			<Card
				variant='rows'
				dividerInset={SPACING.xl}
				overline={
					isConnected
						? t('onlineCount', {
								onlineCount,
								nodeCount: nodes.length
							})
						: t('lastKnown')
				}
			>
				{nodes.map(node => (
					<NodeRow
						key={node.url}
						node={node}
						isAutomatic={isAutomatic}
						isConnected={isConnected}
					/>
				))}
			</Card>
			{network === 'ETH' && (
				<AppText variant='detail' color='textHint'>
					{t('tokens', { tickers: TOKEN_TICKERS })}
				</AppText>
			)}
		</>
	)
}

export default NodeList
