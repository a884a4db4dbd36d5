import dayjs from 'dayjs';
import type { JobsFile } from '../samples/jobsFile';

/** A few days of a small contractor's work, ending at `now`. The pictures are drawn scenes. */
export function sampleJobs(now: number): JobsFile {
  const at = (daysAgo: number, time: string) =>
    `${dayjs(now).subtract(daysAgo, 'day').format('YYYY-MM-DD')}T${time}:00`;
  const pair = (daysAgo: number, place: string, area: string, before: string, after: string) => [
    {
      id: place,
      filePath: `${place}-before`,
      section: 'before',
      area,
      caption: before,
      takenAt: at(daysAgo, '09:12'),
    },
    {
      beforePhotoId: place,
      filePath: `${place}-after`,
      section: 'after',
      area,
      caption: after,
      takenAt: at(daysAgo, '11:40'),
    },
  ];

  return {
    company: {
      tradeName: '山田工務',
      businessName: '有限会社 山田工務店',
      companyInfo: '東京都新宿区西新宿2-0-0\nTEL 03-0000-0000',
    },
    clients: [{ id: 'sakura', name: 'さくら不動産管理', addressee: 'さくら不動産管理株式会社 御中' }],
    jobs: [
      {
        templateId: 'before-after',
        clientId: 'sakura',
        propertyName: 'コーポ青葉 201号室',
        address: '東京都新宿区西新宿二丁目',
        addressee: 'さくら不動産管理株式会社 御中',
        createdAt: at(0, '09:00'),
        draftText:
          '浴室のカビ取りとコーキング打ち替えをした。キッチンのシンクも磨いた。\n換気扇から異音あり、交換をおすすめします。',
        photos: [
          ...pair(0, 'bath', '浴室', '浴槽まわりのカビ', 'カビ除去、コーキング打ち替え'),
          ...pair(0, 'kitchen', 'キッチン', 'シンクの油汚れと水あか', '研磨仕上げ'),
        ],
        issues: [
          { description: '浴室の換気扇から異音がする', priority: 'high', photoId: 'bath' },
          { description: 'シンク下の扉の丁番がゆるい', priority: 'low' },
        ],
        signature: { signerName: '田中 一郎', imagePath: 'signature', signedAt: at(0, '12:05') },
      },
      {
        templateId: 'inspection',
        propertyName: 'メゾン桜台',
        address: '神奈川県横浜市西区高島二丁目',
        createdAt: at(1, '14:00'),
        draftText: '共用部の給排水設備を点検しました。',
        photos: [
          {
            id: 'trap',
            filePath: 'pipe-before',
            area: '洗面所',
            caption: '排水トラップのさび',
            takenAt: at(1, '14:20'),
          },
        ],
        checks: [
          { area: '洗面所', label: '給水圧', result: 'good', reading: '0.25 MPa' },
          {
            area: '洗面所',
            label: '排水トラップ',
            result: 'repair',
            note: 'さび、にじみあり',
            photoId: 'trap',
          },
          { area: '屋上', label: '高架水槽', result: 'watch', note: 'ふたのパッキンが硬化' },
          { area: '屋上', label: 'ルーフドレン' },
        ],
        issues: [{ description: '排水トラップ（φ32）の交換が必要', priority: 'medium', photoId: 'trap' }],
      },
      {
        templateId: 'repair',
        propertyName: '髙﨑様邸',
        address: '東京都千代田区丸の内一丁目',
        addressee: '髙﨑 様',
        createdAt: at(2, '09:00'),
        status: 'sent',
        sentAt: at(2, '18:30'),
        draftText:
          '洗面台下の水漏れのため、排水トラップを交換しました。通水して漏れのないことを確認しています。',
        photos: pair(2, 'pipe', '洗面所', '排水トラップから水漏れ', '交換後、通水確認'),
      },
      {
        templateId: 'move-out',
        propertyName: 'グランドハイツ中野Ⅱ 305号室',
        createdAt: at(4, '09:00'),
        customerAbsent: true,
        photos: pair(4, 'room', '洋室', '壁紙のやに汚れ', 'クロス張り替え'),
      },
    ],
  };
}
