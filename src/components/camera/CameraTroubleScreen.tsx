import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { useImportPictures } from '@/hooks/useImportPictures';
import { useT } from '@/hooks/useT';
import { CameraTrouble, type CameraTroubleProps } from './CameraTrouble';

export function CameraTroubleScreen({
  jobId,
  section,
  ...trouble
}: CameraTroubleProps & { jobId: string; section: string }) {
  const t = useT();
  const importing = useImportPictures(jobId);
  return (
    <Screen title={t('camera.title')}>
      <CameraTrouble {...trouble}>
        <Button
          label={t('camera.importInstead')}
          icon="images-outline"
          variant="tinted"
          onPress={() => importing.run(section)}
        />
      </CameraTrouble>
    </Screen>
  );
}
