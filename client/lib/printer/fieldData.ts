/** The two command prefixes, the escape character, and everything outside printable ASCII. */
const UNSAFE_CHARACTERS = /[\^~_]|[^ -~]/gu;

function escapeCharacter(character: string): string {
  const bytes = new TextEncoder().encode(character);
  return Array.from(bytes, (byte) => `_${byte.toString(16).toUpperCase()}`).join("");
}

/** Returns the ZPL that ends a field with `text` as its data. The result is ASCII. */
export function buildFieldData(text: string): string {
  const escapedText = text
    .replace(/\p{Control}/gu, "")
    // The firmware draws a backslash as a cent sign, and `\&` breaks the line even when escaped.
    .replaceAll("\\", "/")
    .replace(UNSAFE_CHARACTERS, escapeCharacter);
  return `^FH^FD${escapedText}^FS`;
}
