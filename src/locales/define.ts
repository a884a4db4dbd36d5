/** One message in both languages. `{{name}}` takes a value, and `one` is English for a `count` of 1. */
export interface Message {
  ja: string;
  en: string;
  one?: string;
}

export interface Messages {
  [name: string]: Message | Messages;
}
