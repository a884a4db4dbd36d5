import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { useAction } from '@/hooks/useAction';
import { useAsk } from '@/hooks/useAsk';
import { useRevokeLinks } from '@/hooks/useRevokeLinks';
import { useT } from '@/hooks/useT';
import type { JobLink } from '@/services/links/listLinks';
import { LinkDetails } from './LinkDetails';
import { LinkQrCode } from './LinkQrCode';

export function LinkCard({ link, newest }: { link: JobLink; newest: boolean }) {
  const t = useT();
  const ask = useAsk();
  const [qrCodeWanted, setQrCodeWanted] = useState(false);
  const revoke = useRevokeLinks();
  const share = useAction(({ shareSheet }) => shareSheet.shareText(link.url));
  const copy = useAction(async () => {
    await setStringAsync(link.url);
    toast.success(t('links.copied'));
  });

  async function confirmRevoke() {
    const confirmed = await ask({
      title: t('links.revokeQuestion'),
      message: t('links.revokeWarning'),
      confirm: t('links.revoke'),
      destructive: true,
    });
    if (confirmed) await revoke.run([link]);
  }

  if (link.revokePending) {
    return (
      <Card title={t('links.revokePending')} icon="hourglass-outline" tone="amber">
        <Notice tone="amber" message={t('links.revokeQueued')} />
        <LinkDetails link={link} />
        <Button
          label={t('common.retry')}
          variant="tinted"
          busy={revoke.busy}
          onPress={() => revoke.run([link])}
        />
      </Card>
    );
  }

  return (
    <Card title={t('links.live')} icon="link" tone="green">
      {link.outdated && <Notice tone="amber" message={t('links.outdated')} />}
      <LinkDetails link={link} />
      <View style={layout.wrap}>
        <Button
          label={t('links.copy')}
          icon="copy-outline"
          variant="tinted"
          style={styles.half}
          onPress={() => copy.run()}
        />
        {/* Not awaited: on iOS the share sheet may never answer. */}
        <Button
          label={t('links.share')}
          icon="share-outline"
          style={styles.half}
          onPress={() => void share.run()}
        />
      </View>
      {newest || qrCodeWanted ? (
        <LinkQrCode url={link.url} />
      ) : (
        <Button
          label={t('links.showQrCode')}
          icon="qr-code-outline"
          variant="neutral"
          onPress={() => setQrCodeWanted(true)}
        />
      )}
      <Button
        label={t('links.revoke')}
        icon="close-circle-outline"
        variant="danger"
        onPress={confirmRevoke}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '45%' },
});
