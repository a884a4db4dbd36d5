import pLimit from 'p-limit';
import { z } from 'zod';
import {
  BUSINESS_NAME_LIMIT,
  COMPANY_INFO_LIMIT,
  LOGO_LONG_EDGE,
  SEAL_PIXELS,
  TRADE_NAME_LIMIT,
} from '@/constants/business';
import { selectCompany, updateCompany } from '@/db/settings';
import type { Company } from '@/types/business';
import { AppError } from '@/utils/errors';
import { optionalText, requiredText, validate } from '@/utils/validation';
import { sealSvg } from './documents/sealSvg';
import { perApp } from './perApp';
import type { ImageFile } from './ports/images';
import type { Services } from './services';

const tradeNameRules = requiredText(TRADE_NAME_LIMIT, 'settings.company.tradeNameEmpty');

const detailRules = z
  .object({
    businessName: optionalText(BUSINESS_NAME_LIMIT),
    companyInfo: optionalText(COMPANY_INFO_LIMIT),
    coverEnabled: z.boolean(),
    issueSummaryEnabled: z.boolean(),
  })
  .partial();

const sealQueue = perApp(() => pLimit(1));

export const loadCompany = ({ database }: Services) => database.read(selectCompany);

export async function saveCompany({ database, now }: Services, changes: z.input<typeof detailRules>) {
  const details = validate(detailRules, changes);
  await database.write((db) => updateCompany(db, details, now()));
}

/** The new file is in place before the row names it, and the old one goes only afterwards. */
async function replaceImage(
  { database, files, newId, now }: Services,
  column: 'sealPath' | 'logoPath',
  image: ImageFile | null,
  changes: Partial<Company> = {},
) {
  const path = `company/${newId()}.png`;
  if (image) await files.documents.adopt(image.uri, path);
  const replaced = await database.write(async (db) => {
    const before = await selectCompany(db);
    await updateCompany(db, { ...changes, [column]: image && path }, now());
    return before[column];
  });
  if (replaced) await files.documents.remove(replaced);
}

async function drawSeal(services: Services, tradeName: string) {
  const svg = await sealSvg(services, tradeName);
  return services.images.draw({ svg, width: SEAL_PIXELS, height: SEAL_PIXELS }, { format: 'png' });
}

/** The company, with its seal drawn again from the trade name if the file is gone. */
export const loadSealedCompany = (services: Services) =>
  sealQueue(services)(async () => {
    const { documents } = services.files;
    const company = await loadCompany(services);
    if (company.sealPath && !(await documents.size(company.sealPath))) {
      await documents.adopt((await drawSeal(services, company.tradeName)).uri, company.sealPath);
    }
    return company;
  });

async function storeTradeName(services: Services, tradeName: string) {
  if ((await loadCompany(services)).tradeName === tradeName) return;
  const seal = tradeName ? await drawSeal(services, tradeName) : null;
  await replaceImage(services, 'sealPath', seal, { tradeName });
}

/**
 * Stores the name and redraws the seal. While it is being typed, pass the name from before the typing: that
 * comes back when this one is refused, since the last accepted keystroke would be a longer name cut short.
 */
export function saveTradeName(services: Services, name: string, nameBefore?: string) {
  return sealQueue(services)(async () => {
    try {
      await storeTradeName(services, validate(tradeNameRules, name));
    } catch (error) {
      if (nameBefore !== undefined) await storeTradeName(services, nameBefore);
      throw error;
    }
  });
}

export async function saveLogo(services: Services, uri: string) {
  const logo = await services.images
    .resize(uri, LOGO_LONG_EDGE, { format: 'png' })
    .catch((cause: unknown) => {
      throw new AppError('settings.company.logoUnreadable', {}, { cause });
    });
  await replaceImage(services, 'logoPath', logo);
}

export async function chooseLogo(services: Services) {
  const [picked] = await services.picker.pickImages({ multiple: false });
  if (picked) await saveLogo(services, picked.uri);
}

export const removeLogo = (services: Services) => replaceImage(services, 'logoPath', null);
