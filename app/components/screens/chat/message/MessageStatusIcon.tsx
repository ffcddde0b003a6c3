import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { FC } from 'react'

import FadeInView from '@/components/ui/FadeInView'
import Icon from '@/components/ui/Icon'

import type { MessageStatus } from '@/types/message.type'

import type { ColorToken } from '@/config/theme.config'

/** One check for `confirmed`, since the network has no read receipts. */
const STATUS_ICONS = { pending: Clock, confirmed: Check, failed: CircleAlert }

const MessageStatusIcon: FC<{ status: MessageStatus; color: ColorToken }> = ({
	status,
	color
}) => (
	<FadeInView key={status}>
		<Icon
			icon={STATUS_ICONS[status]}
			size='status'
			color={status === 'failed' ? 'errorText' : color}
		/>
	</FadeInView>
)

export default MessageStatusIcon
