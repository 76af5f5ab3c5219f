/**
 * A pattern for any one of the space-separated words; "_" stands for a space inside one. The result
 * holds no plain space, so it can be a word of another such list.
 */
export const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|').replace(/_/g, '\\x20')})`;
