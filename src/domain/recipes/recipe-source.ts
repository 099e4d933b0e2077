/** A scheme, or else a host name that no file name or abbreviation resembles. */
const ADDRESS_START = String.raw`\b(https?:\/\/)|(?<![\w@./:-])(?=www\.|(?:[\w-]+\.)+(?:(?:com|org|net)\b|[a-z]{2,}\/))`;

/** Parentheses belong to an address only in pairs, and its last character is none that would end a sentence. */
const WEB_ADDRESS = new RegExp(String.raw`(?:${ADDRESS_START})((?:[^\s<>"()]|\([^\s()]*\))+)(?<![.,;\]])`, 'i');

/** Returns the first HTTP or HTTPS address in `source`, or null. No other scheme is opened: `source` is untrusted. */
export function findWebAddress(source: string): string | null {
  const [, scheme = 'https://', location] = WEB_ADDRESS.exec(source) ?? [];
  // A keyboard capitalises the first letter, and Android matches schemes case-sensitively.
  return location === undefined ? null : scheme.toLowerCase() + location;
}
