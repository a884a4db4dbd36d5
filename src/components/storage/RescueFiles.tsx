import { useState } from 'react';
import { PartSaver } from '@/components/backup/PartSaver';
import { Loaded } from '@/components/common/Loaded';
import { Notice } from '@/components/common/Notice';
import { useMeasured } from '@/hooks/useMeasured';
import { useT } from '@/hooks/useT';
import { planRescue, writeRescuePart } from '@/services/storage/rescue';

export function RescueFiles() {
  const t = useT();
  const plan = useMeasured('rescuePlan', [], planRescue);
  const [saved, setSaved] = useState(0);
  return (
    <Loaded query={plan} skeleton={null}>
      {(parts) =>
        saved >= parts.length ? (
          <Notice tone="green" message={t('storage.trouble.saved')} />
        ) : (
          <PartSaver
            label={t('storage.trouble.save')}
            saved={saved}
            total={parts.length}
            source={{
              writeNext: (services, task) => writeRescuePart(services, parts, saved, task),
              onSaved: () => setSaved(saved + 1),
            }}
          />
        )
      }
    </Loaded>
  );
}
