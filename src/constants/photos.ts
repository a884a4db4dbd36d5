export const STORED_PHOTO = { longEdge: 2048, quality: 0.8 } as const;
export const THUMBNAIL = { longEdge: 448, quality: 0.7 } as const;
/** High, since every copy of a marked photo is encoded again from this one. */
export const MARKED_MASTER_QUALITY = 0.95;

/** A decoded photo takes 12 MB. */
export const IMAGES_AT_ONCE = 3;

export const MAX_CAPTION_CHARACTERS = 500;
export const MAX_AREA_CHARACTERS = 30;
