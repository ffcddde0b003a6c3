/** In Unicode code points. */
export const MAX_NICKNAME_LENGTH = 40
