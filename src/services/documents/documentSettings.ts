import { translator } from '@/locales';
import type { DocumentContext } from '@/report/jobContent';
import { loadSealedCompany } from '../company';
import { loadLocale } from '../preferences';
import { hasPro } from '../pro';
import type { Services } from '../services';

/** What a document takes from outside its jobs. Each picture that the context names is on disk. */
export async function loadDocumentSettings(services: Services) {
  const [locale, pro, company] = await Promise.all([
    loadLocale(services),
    hasPro(services),
    loadSealedCompany(services),
  ]);
  const { sealPath, logoPath } = company;
  const showsLogo = pro && logoPath && (await services.files.documents.size(logoPath));
  const context: DocumentContext = {
    t: translator(locale.language),
    locale,
    issuer: {
      name: company.businessName || company.tradeName,
      details: pro ? company.companyInfo : '',
      sealPath,
      logoPath: showsLogo ? logoPath : null,
    },
  };
  return { context, pro, company };
}
