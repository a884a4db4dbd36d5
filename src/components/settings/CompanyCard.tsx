import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { layout } from '@/components/common/layout';
import { BUSINESS_NAME_LIMIT, COMPANY_INFO_LIMIT } from '@/constants/business';
import { space } from '@/constants/theme';
import { useAutosave } from '@/hooks/useAutosave';
import { useT } from '@/hooks/useT';
import { useTradeNameDraft } from '@/hooks/useTradeNameDraft';
import { saveCompany } from '@/services/company';
import type { Company } from '@/types/business';
import { CompanySeal } from './CompanySeal';
import { LogoField } from './LogoField';
import { TradeNameField } from './TradeNameField';

export function CompanyCard({ company }: { company: Company }) {
  const t = useT();
  const tradeName = useTradeNameDraft(company.tradeName);
  const name = useAutosave(company.businessName, (services, businessName) =>
    saveCompany(services, { businessName }),
  );
  const info = useAutosave(company.companyInfo, (services, companyInfo) =>
    saveCompany(services, { companyInfo }),
  );
  return (
    <Card title={t('settings.company.title')} icon="business-outline">
      <View style={styles.nameAndSeal}>
        <View style={layout.fill}>
          <TradeNameField {...tradeName} />
        </View>
        <CompanySeal size={78} />
      </View>
      <Field
        label={t('settings.company.businessName')}
        placeholder={t('settings.company.businessNameExample')}
        hint={t('settings.company.businessNameHint')}
        limit={BUSINESS_NAME_LIMIT}
        {...name.field}
      />
      <Field
        label={t('settings.company.info')}
        placeholder={t('settings.company.infoExample')}
        hint={t('settings.company.infoHint')}
        limit={COMPANY_INFO_LIMIT}
        multiline
        {...info.field}
      />
      <LogoField path={company.logoPath} />
    </Card>
  );
}

const styles = StyleSheet.create({
  nameAndSeal: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
});
