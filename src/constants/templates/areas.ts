import type { Messages } from '@/locales/define';

export const AREAS = {
  entrance: { ja: '玄関', en: 'Entrance' },
  hall: { ja: '廊下', en: 'Hall' },
  kitchen: { ja: 'キッチン', en: 'Kitchen' },
  bathroom: { ja: '浴室', en: 'Bathroom' },
  washroom: { ja: '洗面所', en: 'Washroom' },
  toilet: { ja: 'トイレ', en: 'Toilet' },
  livingRoom: { ja: 'リビング', en: 'Living room' },
  bedroom: { ja: '洋室', en: 'Bedroom' },
  tatamiRoom: { ja: '和室', en: 'Tatami room' },
  balcony: { ja: 'バルコニー', en: 'Balcony' },
} satisfies Messages;

export const COMMON_AREAS = {
  lobby: { ja: 'エントランス', en: 'Lobby' },
  stairs: { ja: '廊下・階段', en: 'Corridors and stairs' },
  exterior: { ja: '外壁・屋上', en: 'Walls and roof' },
  plant: { ja: '給排水設備', en: 'Water and drains' },
  grounds: { ja: '敷地内', en: 'Grounds' },
} satisfies Messages;

/** The rooms of a home, in the order that one walks through it. */
export const ROOMS = Object.values(AREAS);
