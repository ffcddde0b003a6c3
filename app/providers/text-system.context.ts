import { type ComponentType, type Ref, createContext } from 'react'
import {
	Text,
	TextInput,
	type TextInputProps,
	type TextProps
} from 'react-native'

/** The components that draw text. They apply the font scale and `maxFontSizeMultiplier`. */
export interface TextSystem {
	Text: ComponentType<TextProps>
	TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>
	/** The scale that the components apply. The default is the window's. */
	fontScale?: number
}

export const TextSystemContext = createContext<TextSystem>({ Text, TextInput })
