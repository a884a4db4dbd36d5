import type { Messages } from './define';

export const jobs = {
  defaultTitle: { ja: '{{template}}報告書 {{date}}', en: '{{template}} report {{date}}' },
} satisfies Messages;
