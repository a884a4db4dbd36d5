/** Rough positions of a few well-known places, so that "Use current location" has something to find. */
export const SAMPLE_ADDRESSES = [
  { address: '東京都新宿区西新宿二丁目', lat: 35.69, lng: 139.692 },
  { address: '東京都千代田区丸の内一丁目', lat: 35.681, lng: 139.767 },
  { address: '神奈川県横浜市西区高島二丁目', lat: 35.465, lng: 139.623 },
  { address: '愛知県名古屋市中村区名駅一丁目', lat: 35.171, lng: 136.882 },
  { address: '大阪府大阪市北区梅田三丁目', lat: 34.702, lng: 135.495 },
  { address: '福岡県福岡市中央区天神二丁目', lat: 33.589, lng: 130.398 },
];
