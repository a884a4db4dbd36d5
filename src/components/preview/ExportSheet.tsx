import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ProPill } from '@/components/common/ProPill';
import { Sheet } from '@/components/common/Sheet';
import { UnreadablePhotosOfJob } from '@/components/storage/UnreadablePhotos';
import { WORKBOOK_MIME_TYPE } from '@/constants/documents';
import { usePro } from '@/hooks/usePro';
import { useSeePro } from '@/hooks/useSeePro';
import { useSendReport } from '@/hooks/useSendReport';
import { useT } from '@/hooks/useT';
import { useTask } from '@/hooks/useTask';
import { ZIP_MIME_TYPE } from '@/services/archive/writeZip';
import { makePhotoArchive } from '@/services/backup/photoArchive';
import { makeWorkbook } from '@/services/documents/makeWorkbook';
import type { ReportFile } from '@/services/sendReport';

const EXPORTS = ['ledger', 'inspection', 'photos'] as const;
type Export = (typeof EXPORTS)[number];

export function ExportSheet({ jobId, onClose }: { jobId: string; onClose(): void }) {
  const t = useT();
  const pro = usePro();
  const seePro = useSeePro();
  const send = useSendReport();
  // Loose photos are not the report, so sending them leaves the job a draft.
  const make = useTask(async (services, task, kind: Export): Promise<ReportFile> =>
    kind === 'photos'
      ? { ...(await makePhotoArchive(services, jobId, task)), mimeType: ZIP_MIME_TYPE, jobIds: [] }
      : {
          ...(await makeWorkbook(services, jobId, kind, task)),
          mimeType: WORKBOOK_MIME_TYPE,
          jobIds: [jobId],
        },
  );

  async function choose(kind: Export) {
    if (kind !== 'photos' && !pro) {
      onClose();
      return seePro();
    }
    const file = await make.run(kind);
    if (file) await send(file);
  }
  return (
    <Sheet title={t('preview.exports.title')} onClose={onClose}>
      <UnreadablePhotosOfJob jobId={jobId} />
      {!!make.error && <Notice tone="red" message={make.error} />}
      {make.busy ? (
        <ProgressBar label={t('preview.exports.making')} fraction={make.fraction} onCancel={make.cancel} />
      ) : (
        EXPORTS.map((kind) => (
          <ListRow
            key={kind}
            {...(kind === 'photos'
              ? { icon: 'images-outline' }
              : { icon: 'grid-outline', tone: 'green', trailing: pro ? undefined : <ProPill /> })}
            title={t(`preview.exports.${kind}`)}
            detail={t(`preview.exports.hints.${kind}`)}
            onPress={() => choose(kind)}
          />
        ))
      )}
    </Sheet>
  );
}
