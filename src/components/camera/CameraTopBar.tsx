import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tick } from '@/components/common/haptics';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { AreaSheet } from '@/components/photos/AreaSheet';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import type { ShotPlan } from '@/hooks/useShotPlan';
import { useT } from '@/hooks/useT';
import type { ViewfinderProps } from '@/services/ports/views';

type Lights = Pick<ViewfinderProps, 'flash' | 'torch'>;

const LIGHTS = [
  { light: 'torch', on: 'flashlight', off: 'flashlight-outline' },
  { light: 'flash', on: 'flash', off: 'flash-off-outline' },
] as const;

interface CameraTopBarProps {
  plan: ShotPlan;
  lights: Lights;
  onLights(lights: Lights): void;
}

export function CameraTopBar({ plan: { jobId, area, setArea }, lights, onLights }: CameraTopBarProps) {
  const t = useT();
  const goBack = useGoBack();
  const [choosingArea, setChoosingArea] = useState(false);
  const flip = (light: keyof Lights) => {
    tick();
    onLights({ ...lights, [light]: !lights[light] });
  };
  return (
    <View style={[layout.readable, layout.row, styles.bar]}>
      <IconButton icon="arrow-back" variant="dark" label={t('common.back')} onPress={goBack} />
      <View style={styles.middle}>
        <Tappable
          aria-label={area ? t('camera.area', { area }) : t('photos.area')}
          style={[styles.area, !!area && styles.areaSet]}
          onPress={() => setChoosingArea(true)}
        >
          <Icon name={area ? 'location' : 'location-outline'} size={18} color={palette.onSolid} />
          <Txt
            variant="label"
            color={palette.onSolid}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.areaName}
          >
            {area || t('photos.area')}
          </Txt>
        </Tappable>
      </View>
      {LIGHTS.map(({ light, on, off }) => (
        <IconButton
          key={light}
          role="switch"
          aria-checked={lights[light]}
          icon={lights[light] ? on : off}
          variant={lights[light] ? 'tinted' : 'dark'}
          label={t(`camera.${light}`)}
          onPress={() => flip(light)}
        />
      ))}
      {choosingArea && (
        <AreaSheet jobId={jobId} value={area} onPick={setArea} onClose={() => setChoosingArea(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  middle: { flex: 1, alignItems: 'flex-start' },
  area: {
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radius.md,
    backgroundColor: palette.darkroomControl,
  },
  areaSet: { backgroundColor: palette.steel },
  areaName: { flexShrink: 1 },
});
