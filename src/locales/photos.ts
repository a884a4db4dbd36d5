import type { Messages } from './define';

export const photos = {
  errors: {
    emptyFile: {
      ja: '写真のファイルが空だったため、保存できませんでした。もう一度お試しください。',
      en: 'The photo’s file was empty, so it wasn’t saved. Please try again.',
    },
    notAPicture: {
      ja: 'このファイルは写真として読み込めません。',
      en: 'This file can’t be read as a picture.',
    },
    unreadable: {
      ja: '写真のファイルが見つからないか、壊れています。',
      en: 'A photo’s file is missing or damaged.',
    },
  },
} satisfies Messages;
