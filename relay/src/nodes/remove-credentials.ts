/** Removes `user:password@` and leaves the rest of `url` unchanged, since clients compare URLs as text. */
export function removeCredentials(url: string): string {
	return url.replace(/^([^/]*\/\/)[^/?#]*@/, '$1')
}
