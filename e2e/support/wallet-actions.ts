import { COINS, parseAmount } from '@sealpost/core'

import { createI18n } from '../../app/locales/create-i18n'

import { enterPin } from './actions'
import { expect } from './fixtures'

export const toBaseUnits = (text, coin) =>
	parseAmount({ text, coin, locale: 'en' })

/** Locators and steps of the wallet screens, in the language of `t`. */
export function createWalletActions(page, t = createI18n('en').t) {
	const getButton = key =>
		page.getByRole('button', { name: t(key), exact: true })
	const getField = key =>
		page.getByRole('textbox', { name: t(key), exact: true })
	const getSheet = () => page.getByRole('dialog')
	const openWallets = () =>
		page.getByRole('tab', { name: t('tabs.wallets') }).click()

	async function openCoinPicker(labelKey = 'wallets:picker.coin') {
		await page.getByRole('button', { name: `${t(labelKey)}:` }).click()
	}

	return {
		getButton,
		getField,
		getSheet,
		openWallets,
		openCoinPicker,
		async openWallet(coin) {
			await openWallets()
			await page.getByTestId(`wallet-${coin}`).click()
		},
		async chooseCoin(coin, labelKey = 'wallets:picker.coin') {
			await openCoinPicker(labelKey)
			await page.getByRole('radio', { name: COINS[coin].name }).click()
			await expect(getSheet()).toBeHidden()
		},
		async closeSheet() {
			await getSheet()
				.getByRole('button', { name: t('actions.close') })
				.click()
			await expect(getSheet()).toBeHidden()
		},
		async fillTransfer({ recipient = undefined, amount }) {
			if (recipient)
				await getField('send:recipient.label').fill(recipient)
			await getField('send:amount.label').fill(amount)
		},
		async confirmTransfer(buttonKey = 'send:confirm') {
			await getButton(buttonKey).click()
			await enterPin(page)
			await expect(getSheet()).toBeHidden()
		},
		toggleCoin: coin =>
			page
				.getByRole('switch', {
					name: t('wallets:edit.show', { name: COINS[coin].name })
				})
				.click(),
		/** Leaves the mouse button pressed. */
		async dragCoin(coin, rowOffset) {
			const handle = page.getByRole('button', {
				name: t('wallets:edit.reorder', { name: COINS[coin].name })
			})
			await handle.hover()
			const { x, y, width, height } = await handle.boundingBox()
			await page.mouse.down()
			// The list ignores pointer events on its rows once one is lifted.
			await expect(handle).toHaveCSS('pointer-events', 'none')
			await page.mouse.move(
				x + width / 2,
				y + height / 2 + rowOffset * height,
				{ steps: 20 }
			)
		}
	}
}
