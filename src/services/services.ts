import type { Database } from '@/db/database';
import type { Language } from '@/types/preferences';
import type { Files } from './ports/files';
import type { Images } from './ports/images';
import type { Geocoder, ShareService } from './ports/links';
import type { Billing, Credits } from './ports/paid';
import type { Fonts, Printer } from './ports/printing';
import type { Locator, Network, Picker, ShareSheet } from './ports/system';

/** All that the app needs from outside itself. An entry builds one and hands it in. */
export interface Services {
  database: Database;
  files: Files;
  images: Images;
  fonts: Fonts;
  printer: Printer;
  shareSheet: ShareSheet;
  locator: Locator;
  network: Network;
  picker: Picker;
  shares: ShareService;
  geocoder: Geocoder;
  billing: Billing;
  credits: Credits;
  /** The server's address, where its privacy page is too. */
  serverUrl: string;
  phoneLanguage(): Language;
  now(): number;
  newId(): string;
  /** Lower-case hex. Done by the platform, since JavaScript without a JIT is too slow for photos. */
  sha256(bytes: Uint8Array): Promise<string>;
}
