import type { AttachmentPayload } from '@sealpost/core'
import File from 'lucide-react-native/icons/file'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'

import { useFormatters } from '@/hooks/useFormatters'
import { useTheme } from '@/hooks/useTheme'

import { RADII, SPACING } from '@/config/theme.config'

import type { MessagePalette } from './message-palette.constant'

interface AttachmentBodyProps {
	files: AttachmentPayload['files']
	palette: MessagePalette
}

const MAX_LISTED_FILE_COUNT = 5
const KILOBYTE = 1024
const MEGABYTE = KILOBYTE * KILOBYTE

function scaleByteCount(byteCount: number) {
	if (byteCount >= MEGABYTE)
		return { unit: 'megabytes', size: byteCount / MEGABYTE } as const
	if (byteCount >= KILOBYTE)
		return { unit: 'kilobytes', size: byteCount / KILOBYTE } as const
	return { unit: 'bytes', size: byteCount } as const
}

/** Names the files only: a download would reveal the user's IP address to their host. */
const AttachmentBody: FC<AttachmentBodyProps> = ({ files, palette }) => {
	const { t } = useTranslation('chat')
	const { colors } = useTheme()
	const { formatInteger } = useFormatters()
	const omittedCount = files.length - MAX_LISTED_FILE_COUNT

	function formatSize(byteCount: number): string {
		const { unit, size } = scaleByteCount(byteCount)
		return t(`message.sizes.${unit}`, {
			size: formatInteger(Math.round(size))
		})
	}

	return (
		<>
			{files.slice(0, MAX_LISTED_FILE_COUNT).map((file, index) => (
				<View key={index} style={styles.file}>
					<View
						style={[
							styles.tile,
							{ backgroundColor: colors[palette.inset] }
						]}
					>
						<Icon icon={File} color={palette.accent} />
					</View>
					<View style={styles.fileText}>
						<AppText
							variant='detailStrong'
							color={palette.text}
							numberOfLines={1}
							ellipsizeMode='middle'
						>
							{file.name || t('message.file')}
						</AppText>
						<AppText
							variant='caption'
							color={palette.secondaryText}
						>
							{formatSize(file.byteCount)}
						</AppText>
					</View>
				</View>
			))}
			{omittedCount > 0 && (
				<AppText variant='detail' color={palette.text}>
					{t('message.moreFiles', { total: omittedCount })}
				</AppText>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	file: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
	tile: { padding: 10, borderRadius: RADII.field },
	fileText: { flexShrink: 1 }
})

export default AttachmentBody
