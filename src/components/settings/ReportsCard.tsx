import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProPill } from '@/components/common/ProPill';
import { SeeProButton } from '@/components/common/SeeProButton';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { usePro } from '@/hooks/usePro';
import { useT } from '@/hooks/useT';
import { saveCompany } from '@/services/company';
import type { Company } from '@/types/business';

export function ReportsCard({ company }: { company: Company }) {
  const t = useT();
  const pro = usePro();
  const save = useAction(saveCompany);
  return (
    <Card title={t('settings.reports.title')} icon="document-text-outline">
      <SwitchRow
        label={t('settings.reports.cover')}
        detail={t('settings.reports.coverHint')}
        badge={<ProPill />}
        value={company.coverEnabled}
        onChange={(coverEnabled) => save.run({ coverEnabled })}
      />
      <SwitchRow
        label={t('settings.reports.issueSummary')}
        detail={t('settings.reports.issueSummaryHint')}
        badge={<ProPill />}
        value={company.issueSummaryEnabled}
        onChange={(issueSummaryEnabled) => save.run({ issueSummaryEnabled })}
      />
      {!pro && (company.coverEnabled || company.issueSummaryEnabled) && (
        <Notice tone="amber" icon="lock-closed" message={t('settings.reports.needsPro')}>
          <SeeProButton />
        </Notice>
      )}
    </Card>
  );
}
