/** Returns `price` with two decimals, or three when the third is not zero. */
export const describePrice = price => price.toFixed(3).replace(/0$/, "");
