import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { previewPageHtml } from '@/services/documents/previewPageHtml';
import type { DocumentPlan } from '@/types/document';

/** One page with its photos inlined. It is dropped from memory as soon as the page scrolls away. */
export function usePageHtml(plan: DocumentPlan, index: number) {
  const services = useServices();
  return useQuery({
    queryKey: ['pageHtml', plan.language, plan.title, plan.pageCount, index, plan.pages[index]],
    queryFn: () => previewPageHtml(services, plan, index),
    gcTime: 0,
  });
}
