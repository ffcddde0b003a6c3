import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '@/config/theme.config'

import ListRow from './ListRow'
import Skeleton from './Skeleton'

interface SkeletonRowsProps {
	rowCount: number
	/** 48 for a chat row, 40 for a wallet or transaction row. */
	avatarSize?: number
}

const SkeletonRows: FC<SkeletonRowsProps> = ({ rowCount, avatarSize = 48 }) => {
	const { t } = useTranslation()

	return (
		<View accessible role='progressbar' aria-label={t('loading')}>
			{Array.from({ length: rowCount }, (_, index) => (
				<ListRow
					key={index}
					minHeight={avatarSize + 2 * SPACING.lg}
					hasDivider={index < rowCount - 1}
					leading={
						<Skeleton
							width={avatarSize}
							height={avatarSize}
							radius={RADII.full}
						/>
					}
				>
					<View style={styles.titleLine}>
						<Skeleton width={index % 2 === 0 ? '40%' : '50%'} />
						<Skeleton width={32} height={10} />
					</View>
					<Skeleton
						width={index % 2 === 0 ? '75%' : '60%'}
						height={12}
					/>
				</ListRow>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	titleLine: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		marginBottom: SPACING.md
	}
})

export default SkeletonRows
