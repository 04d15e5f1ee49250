/** Rewrites what full-width, Arabic and Persian keypads type with ASCII digits and separators. */
export function toAsciiDigits(typed) {
  return typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(/\p{Format}/gu, '')
    .trim();
}
