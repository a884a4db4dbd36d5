import type { Layout } from './job';

export interface Company {
  tradeName: string;
  /** Printed in place of the trade name, which ends at ten characters. May be empty. */
  businessName: string;
  sealPath: string | null;
  companyInfo: string;
  logoPath: string | null;
  coverEnabled: boolean;
  issueSummaryEnabled: boolean;
  updatedAt: number;
}

export interface Client {
  id: string;
  name: string;
  /** As printed, with its 御中 or 様. */
  addressee: string;
  defaultLayout: Layout;
  defaultTemplateId: string;
  coverEnabled: boolean;
  updatedAt: number;
}
