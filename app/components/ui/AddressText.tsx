import type { FC } from 'react'
import { Text } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

import { groupAddress } from '@/utils/format-address'

import AppText, { type AppTextProps } from './AppText'

interface AddressTextProps extends AppTextProps {
	address: string
}

/** A whole coin address in groups of four, with the first and last group emphasized. */
const AddressText: FC<AddressTextProps> = ({ address, ...textProps }) => {
	const { colors } = useTheme()
	const [firstGroup, ...groups] = groupAddress(address)
	const lastGroup = groups.pop()

	return (
		<AppText variant='mono' {...textProps}>
			{firstGroup}{' '}
			<Text style={{ color: colors.textBody }}>{groups.join(' ')}</Text>{' '}
			{lastGroup}
		</AppText>
	)
}

export default AddressText
