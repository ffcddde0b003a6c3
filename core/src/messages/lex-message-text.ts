import { Lexer, type Token, Tokenizer, type Tokens } from 'marked'

// The lexer is quadratic in the delimiter count of a paragraph and recursive in
// the nesting depth, and any account can send 10 kB of either.
const MAX_LEXING_COST = 200 ** 2
const DELIMITER_PATTERN = /\*\*?|~~|[_`[<]/g
const DEEP_NESTING_PATTERN = /^[ \t]*(?:>[ \t]*|(?:[-+*]|\d+[.)])[ \t]+){7}/m

const MARKUP_PATTERN = /[*_~`[<>@]|:\/\/|www\.|^[ \t]*(?:[-+]|\d+[.)])[ \t]/im
const OPERAND_END_PATTERN = /[\p{N}\p{Lu}\p{Ll})*]/u

/** GitHub Flavored Markdown without the constructs that would hide typed characters. */
class MessageTokenizer extends Tokenizer {
	override code = () => undefined
	override def = () => undefined
	override heading = () => undefined
	override hr = () => undefined
	override html = () => undefined
	override lheading = () => undefined
	override reflink = () => undefined
	override table = () => undefined
	override tag = () => undefined

	/** `>5` and `>_<` are not quotes. */
	override blockquote(source: string): Tokens.Blockquote | undefined {
		return /^ {0,3}>+ +\S/.test(source)
			? super.blockquote(source)
			: undefined
	}

	/** A single tilde means "approximately". */
	override del(
		source: string,
		maskedSource: string,
		previousCharacter = ''
	): Tokens.Del | undefined {
		return source.startsWith('~~')
			? super.del(source, maskedSource, previousCharacter)
			: undefined
	}

	/** `2*3*4`, `a*b*c` and `2**3**4` are arithmetic. */
	override emStrong(
		source: string,
		maskedSource: string,
		previousCharacter = ''
	): Tokens.Em | Tokens.Strong | undefined {
		return OPERAND_END_PATTERN.test(previousCharacter)
			? undefined
			: super.emStrong(source, maskedSource, previousCharacter)
	}
}

function estimateLexingCost(text: string): number {
	return text
		.split('\n\n')
		.map(paragraph => paragraph.match(DELIMITER_PATTERN)?.length ?? 0)
		.reduce((cost, delimiterCount) => cost + delimiterCount ** 2, 0)
}

/** Returns `null` when `text` has no markup, or too much to lex in bounded time. */
export function lexMessageText(text: string): Token[] | null {
	const shouldLex =
		MARKUP_PATTERN.test(text) &&
		!DEEP_NESTING_PATTERN.test(text) &&
		estimateLexingCost(text) <= MAX_LEXING_COST
	if (!shouldLex) return null
	return new Lexer({ gfm: true, tokenizer: new MessageTokenizer() }).lex(text)
}
