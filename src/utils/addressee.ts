/** 御中 addresses an organisation, and 様 a person. */
export const HONORIFICS = ['御中', '様', ''] as const;
export type Honorific = (typeof HONORIFICS)[number];

export const ADDRESSEE_LIMIT = 100;

const TYPED_HONORIFIC = /(御中|様|さま|殿|各位|先生)$/;
const ADDED_HONORIFIC = /^([^]*?)\s*(御中|様)$/;

/** The addressee as printed. An honorific that the user typed is never doubled. */
export function joinAddressee(typedName: string, honorific: Honorific): string {
  const name = typedName.trim();
  return !name || !honorific || TYPED_HONORIFIC.test(name) ? name : `${name} ${honorific}`;
}

export function splitAddressee(addressee: string): { name: string; honorific: Honorific } {
  const [, name, honorific] = ADDED_HONORIFIC.exec(addressee) ?? [];
  return name && !TYPED_HONORIFIC.test(name)
    ? { name, honorific: honorific as Honorific }
    : { name: addressee, honorific: '' };
}
