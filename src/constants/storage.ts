/** A part stays well under ZIP's 4 GB, and under what cloud drives and FAT-formatted sticks accept. */
export const LARGEST_PART_BYTES = 1_000_000_000;
/** A nearly full phone makes smaller parts, down to this. */
export const SMALLEST_PART_BYTES = 50_000_000;
/** ZIP counts its entries in 16 bits. */
export const MOST_FILES_PER_PART = 20_000;
/** An entry is read whole, so none may claim more than this. */
export const LARGEST_ENTRY_BYTES = 64_000_000;

/** Rescued photos go into jobs of a size that a job's screen and report can bear. */
export const RESCUED_PHOTOS_PER_JOB = 200;

const DAY_MS = 24 * 60 * 60 * 1000;
export const BACKUP_REMINDER_AFTER_MS = 30 * DAY_MS;
/** A backup in several parts can be carried on for this long. */
export const BACKUP_RESUMABLE_FOR_MS = 7 * DAY_MS;

export const LOW_SPACE_BYTES = 500_000_000;
/** Left free for the database, the camera's full-size capture and the system. */
export const RESERVED_BYTES = 50_000_000;
/** A stored photo with its thumbnail and its copy for printing. */
export const BYTES_PER_PHOTO = 1_000_000;

/** In the documents folder. */
export const INBOX_FOLDER = 'inbox';
export const PHOTO_FOLDERS = ['photos', INBOX_FOLDER];
export const RECORD_FOLDERS = ['SQLite', 'signatures', 'company'];

/** In the cache: files on their way in or out, and pictures that are made again when needed. */
export const PICKED_BACKUPS_FOLDER = 'restore';
export const PASSING_FOLDERS = ['outbox', PICKED_BACKUPS_FOLDER];
export const REBUILT_FOLDERS = ['thumbnails', 'copies'] as const;
