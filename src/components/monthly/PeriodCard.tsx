import { useState } from 'react';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DateField } from '@/components/common/DateField';
import { Segmented } from '@/components/common/Segmented';
import { useServices } from '@/contexts/ServicesContext';
import { useClients } from '@/hooks/useClients';
import { wholeMonth, type MonthlyFilter } from '@/hooks/useMonthlySelection';
import { useT } from '@/hooks/useT';
import { formatIsoDate } from '@/utils/dates';

const isSameDay = (a: number, b: number) => formatIsoDate(a) === formatIsoDate(b);

interface PeriodCardProps {
  filter: MonthlyFilter;
  /** What is wrong with the dates. */
  error?: string;
  onChange(changes: Partial<MonthlyFilter>): void;
}

export function PeriodCard({ filter, error, onChange }: PeriodCardProps) {
  const t = useT();
  const [today] = useState(useServices().now);
  const clients = useClients().data ?? [];
  const months = [
    { value: wholeMonth(today, 0), label: t('monthly.thisMonth') },
    { value: wholeMonth(today, 1), label: t('monthly.lastMonth') },
  ];
  const month = months.find(
    ({ value }) => isSameDay(value.from, filter.from) && isSameDay(value.to, filter.to),
  );
  return (
    <Card>
      <Segmented
        label={t('monthly.period')}
        hideLabel
        options={months}
        value={month?.value}
        onChange={(period) => period && onChange(period)}
      />
      <DateField label={t('monthly.from')} value={filter.from} onChange={(from) => onChange({ from })} />
      <DateField
        label={t('monthly.to')}
        value={filter.to}
        error={error}
        onChange={(to) => onChange({ to })}
      />
      {clients.length > 0 && (
        <ChipGroup
          label={t('monthly.client')}
          options={[
            { value: null, label: t('monthly.allClients') },
            ...clients.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.clientId}
          onChange={(clientId) => onChange({ clientId })}
        />
      )}
    </Card>
  );
}
