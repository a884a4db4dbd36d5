import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { usePartSaving, type PartSource } from '@/hooks/usePartSaving';
import { useT } from '@/hooks/useT';

interface PartSaverProps {
  /** The button's label when there is only one part. */
  label: string;
  saved: number;
  total: number;
  source: PartSource;
}

/** Hands an archive to the share sheet, one part at a time. */
export function PartSaver({ label, saved, total, source }: PartSaverProps) {
  const t = useT();
  const { save, writing, dismissed } = usePartSaving(source);
  return (
    <>
      {total > 1 && <Notice icon="layers" message={t('backup.parts.progress', { saved, total })} />}
      {writing.busy ? (
        <ProgressBar
          label={t('backup.parts.writing')}
          fraction={writing.fraction}
          onCancel={writing.cancel}
        />
      ) : (
        <>
          {writing.error && <Notice tone="red" message={writing.error} />}
          {dismissed && <Notice tone="amber" message={t('backup.parts.notSaved')} />}
          <Button
            icon="share-outline"
            label={total > 1 ? t('backup.parts.save', { number: saved + 1, total }) : label}
            // The share sheet may never answer, so the button doesn't wait for it.
            onPress={() => void save()}
          />
        </>
      )}
    </>
  );
}
