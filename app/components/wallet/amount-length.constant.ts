/** In a list row, an amount with more characters moves under the title. */
export const MAX_TRAILING_AMOUNT_LENGTH = 19
