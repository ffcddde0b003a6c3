import type { Coin } from '@sealpost/core'
import type { FC } from 'react'

import { COIN_GLYPHS } from '@/assets/coin-glyphs.constant'

import { COIN_COLORS } from '@/config/theme.config'

import SvgImage from './SvgImage'

interface CoinLogoProps {
	coin: Coin
	size?: number
}

const VIEW_BOX_SIZE = 24

function createLogoSvg(coin: Coin): string {
	// The ADM glyph has no margin of its own.
	const scale = coin === 'ADM' ? 0.56 : 0.7
	const offset = (VIEW_BOX_SIZE * (1 - scale)) / 2
	return (
		'<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">' +
		`<circle cx="12" cy="12" r="12" fill="${COIN_COLORS[coin]}"/>` +
		`<g transform="translate(${offset} ${offset}) scale(${scale})">${COIN_GLYPHS[coin]}</g></svg>`
	)
}

const CoinLogo: FC<CoinLogoProps> = ({ coin, size = 40 }) => (
	<SvgImage markup={createLogoSvg(coin)} size={size} />
)

export default CoinLogo
