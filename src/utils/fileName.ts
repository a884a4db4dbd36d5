import { splitCharacters } from '@tsuzuri/contract';

// What a file system forbids, what a URI reads as its own syntax, and invisible controls.
const UNSAFE = /[\\/:*?"<>|#%\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;
const utf8Length = (text: string) => new TextEncoder().encode(text).length;

/** Joins the parts with `_` into a name that any phone or computer accepts, keeping Japanese. */
export function safeFileName(parts: string[], extension = '', maxBytes = 255): string {
  const stem = parts
    .map((part) => part.replace(/\s+/g, ' ').trim().replace(UNSAFE, '-'))
    .filter(Boolean)
    .join('_');
  let name = '';
  let room = maxBytes - utf8Length(extension);
  for (const character of splitCharacters(stem)) {
    room -= utf8Length(character);
    if (room < 0) break;
    name += character;
  }
  return (name.replace(/^[. ]+|[. ]+$/g, '') || '_') + extension;
}
