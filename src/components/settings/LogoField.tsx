import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Labelled } from '@/components/common/Labelled';
import { layout } from '@/components/common/layout';
import { ProPill } from '@/components/common/ProPill';
import { StoredImage } from '@/components/common/StoredImage';
import { TOUCH_SIZE } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { chooseLogo, removeLogo } from '@/services/company';

export function LogoField({ path }: { path: string | null }) {
  const t = useT();
  const choose = useAction(chooseLogo);
  const remove = useAction(removeLogo);
  return (
    <Labelled label={t('settings.company.logo')} aside={<ProPill />}>
      <View style={layout.row}>
        {path && <StoredImage path={path} label={t('settings.company.logo')} style={styles.logo} />}
        <Button
          label={t(path ? 'settings.company.changeLogo' : 'settings.company.chooseLogo')}
          icon="image-outline"
          variant="tinted"
          busy={choose.busy}
          style={layout.fill}
          onPress={choose.run}
        />
        {path && (
          <IconButton
            icon="trash-outline"
            variant="danger"
            label={t('settings.company.removeLogo')}
            onPress={remove.run}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  logo: { width: 72, height: TOUCH_SIZE },
});
