import { Button } from '@/components/common/Button';
import { useAction } from '@/hooks/useAction';
import { useAsk } from '@/hooks/useAsk';
import { useT } from '@/hooks/useT';
import type { Template } from '@/services/templates/listTemplates';
import { deleteOwnTemplate } from '@/services/templates/ownTemplates';

export function DeleteTemplateButton({ template, onDeleted }: { template: Template; onDeleted(): void }) {
  const t = useT();
  const ask = useAsk();
  const remove = useAction(async (services) => {
    const confirmed = await ask({
      title: t('templates.own.deleteTitle', { name: template.name }),
      message: t('templates.own.jobsKeep'),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteOwnTemplate(services, template.id);
    onDeleted();
  });
  return (
    <Button label={t('templates.own.delete')} icon="trash-outline" variant="plain" onPress={remove.run} />
  );
}
