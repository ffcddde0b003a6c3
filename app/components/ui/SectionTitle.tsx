import type { FC } from 'react'

import AppText, { type AppTextProps } from './AppText'

const SectionTitle: FC<AppTextProps> = props => (
	<AppText role='heading' variant='overline' color='textHint' {...props} />
)

export default SectionTitle
