import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Tappable } from '@/components/common/Tappable';
import { palette } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { useTemplates } from '@/hooks/useTemplates';
import { layouts } from '@/report/layouts';
import type { Client } from '@/types/business';

export function ClientCard({ client, onPress }: { client: Client; onPress(): void }) {
  const t = useT();
  const { language } = useLocale();
  const template = useTemplates().find(({ id }) => id === client.defaultTemplateId);
  return (
    <Tappable onPress={onPress}>
      <Card>
        <ListRow
          icon="business-outline"
          title={client.name}
          detail={client.addressee}
          trailing={<Icon name="chevron-forward" size={18} color={palette.muted} />}
        />
        <View style={layout.wrap}>
          <Pill
            tone="steel"
            icon="document-text-outline"
            label={layouts[client.defaultLayout].name[language]}
          />
          {template && <Pill icon="albums-outline" label={template.name} />}
          {client.coverEnabled && <Pill icon="book-outline" label={t('clients.withCover')} />}
        </View>
      </Card>
    </Tappable>
  );
}
