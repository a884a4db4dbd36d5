import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { layout } from '@/components/common/layout';
import { Loaded } from '@/components/common/Loaded';
import { SwitchRow } from '@/components/common/SwitchRow';
import { DeleteButton } from '@/components/issues/DeleteButton';
import { useAction } from '@/hooks/useAction';
import { useJob } from '@/hooks/useJob';
import { useSigning } from '@/hooks/useSigning';
import { useT } from '@/hooks/useT';
import { updateJob } from '@/services/jobs/updateJob';
import { removeSignature } from '@/services/signature/removeSignature';
import { SignedBlock } from './SignedBlock';

export function JobSignature({ jobId }: { jobId: string }) {
  const t = useT();
  const router = useRouter();
  const query = useSigning(jobId);
  const absent = useJob(jobId).data?.customerAbsent ?? false;
  const update = useAction(updateJob);
  const remove = useAction(removeSignature);
  const signButton = {
    icon: 'pencil',
    variant: 'tinted',
    onPress: () => router.push(`/job/${jobId}/signature`),
  } as const;

  return (
    <Card title={t('signature.title')} icon="pencil-outline">
      <Loaded query={query} skeleton={null}>
        {(signing) =>
          signing ? (
            <>
              <SignedBlock signing={signing} />
              <View style={layout.row}>
                <DeleteButton subject="signature" onDelete={() => remove.run(jobId)} />
                <Button {...signButton} label={t('signature.signAgain')} style={layout.fill} />
              </View>
            </>
          ) : (
            <>
              <Button {...signButton} label={t('signature.get')} />
              <SwitchRow
                label={t('signature.absent')}
                detail={t('signature.absentHint')}
                value={absent}
                onChange={(customerAbsent) => update.run(jobId, { customerAbsent })}
              />
            </>
          )
        }
      </Loaded>
    </Card>
  );
}
