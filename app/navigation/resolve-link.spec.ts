import { isPaymentLink, resolveLink } from './resolve-link'

it.each([
	['adm:U11498332041253956233?label=Shop', 'NewChat'],
	['adm:U11498332041253956233?amount=1', 'SendTransfer'],
	['bitcoin:1DHshepZ59CsfppAtYH97VUszdUS5LmXqH', 'SendTransfer'],
	['ethereum:0xA3459192c9F95EAEDD687ee83F0F0883EF1aa3Bd@137', 'invalid']
])('resolves %s to %s', (url, expectedTarget) => {
	expect(resolveLink(url)).toBe(expectedTarget)
})

it('ignores the URL of the development client', () => {
	expect(isPaymentLink('exp+sealpost://expo-development-client')).toBe(false)
})
