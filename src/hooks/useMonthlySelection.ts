import dayjs from 'dayjs';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { findMonthlyJobs } from '@/services/documents/monthlyRules';
import { useStored } from './useStored';

export interface MonthlyFilter {
  from: number;
  to: number;
  clientId: string | null;
}

export function wholeMonth(now: number, monthsAgo: number) {
  const month = dayjs(now).startOf('month').subtract(monthsAgo, 'month');
  return { from: month.valueOf(), to: month.endOf('month').valueOf() };
}

/** The jobs that match a period and a client, all ticked until the user unticks them. */
export function useMonthlySelection() {
  const { now } = useServices();
  const [filter, setFilter] = useState<MonthlyFilter>(() => ({ ...wholeMonth(now(), 0), clientId: null }));
  const [untickedIds, setUntickedIds] = useState<string[]>([]);
  const query = useStored(['monthlyJobs', filter], ['jobs'], (services) => findMonthlyJobs(services, filter));
  return {
    filter,
    query,
    ticked: query.data?.filter(({ id }) => !untickedIds.includes(id)) ?? [],
    changeFilter: (changes: Partial<MonthlyFilter>) => setFilter({ ...filter, ...changes }),
    setTicked: (ids: string[], ticked: boolean) =>
      setUntickedIds((last) => (ticked ? last.filter((id) => !ids.includes(id)) : [...last, ...ids])),
  };
}
