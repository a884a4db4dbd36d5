import { useRouter } from 'expo-router';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { Loaded } from '@/components/common/Loaded';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { Txt } from '@/components/common/Txt';
import { LinkList } from '@/components/links/LinkList';
import { UnreadablePhotosOfJob } from '@/components/storage/UnreadablePhotos';
import { useJob, useJobId } from '@/hooks/useJob';
import { useLinks, useNewLink } from '@/hooks/useLinks';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/hooks/useT';

export default function ShareLinkScreen() {
  const t = useT();
  const jobId = useJobId();
  const router = useRouter();
  const online = useOnline();
  const job = useJob(jobId);
  const links = useLinks(jobId);
  const newLink = useNewLink(jobId);
  const hasCurrentLink = links.data?.some((link) => !link.outdated && !link.revokePending);
  const header = { title: t('links.title'), subtitle: job.data?.propertyName };

  // Progress takes the list's place, so the new link or the error then appears at the top, in view.
  if (newLink.busy) {
    return (
      <Screen {...header}>
        <Card title={t('links.creating')} icon="cloud-upload-outline">
          <Txt variant="detail">{t('links.keepOpen')}</Txt>
          <ProgressBar label={newLink.step} fraction={newLink.fraction} onCancel={newLink.cancel} />
        </Card>
      </Screen>
    );
  }

  const createButton = (
    <Button
      label={t(links.data?.length ? 'links.createAnother' : 'links.create')}
      icon="cloud-upload-outline"
      variant={hasCurrentLink ? 'neutral' : 'solid'}
      disabled={!online || !links.data}
      onPress={newLink.create}
    />
  );
  return (
    <Screen {...header} footer={createButton}>
      {!!newLink.error && <Notice tone="red" message={newLink.error} />}
      {!online && (
        <Notice tone="amber" icon="cloud-offline" message={t('links.errors.offline')}>
          <Button
            label={t('links.sendPdfInstead')}
            icon="document-text-outline"
            onPress={() => router.replace(`/job/${jobId}/preview`)}
          />
        </Notice>
      )}
      <UnreadablePhotosOfJob jobId={jobId} />
      <Loaded query={links} skeleton={<CardSkeleton count={1} />}>
        {(live) => <LinkList links={live} />}
      </Loaded>
    </Screen>
  );
}
