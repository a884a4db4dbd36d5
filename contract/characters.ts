import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Wherever a limit counts characters it counts what a person sees as one: 𠮷 and 👷‍♂️ are one each.
export const countCharacters = (text: string) => countGraphemes(text);
export const splitCharacters = (text: string) => [...splitGraphemes(text)];
