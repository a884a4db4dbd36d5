import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { layout } from '@/components/common/layout';
import { LargePhoto } from '@/components/photos/LargePhoto';
import { onStage } from '@/components/photos/Stage';
import { space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { turned } from '@/report/printCopy';
import type { Size } from '@/types/document';
import type { Photo, Rotation } from '@/types/photo';

const PERCENT = { first: 40, step: 20, most: 60 };

interface GhostProps {
  photo: Photo | undefined;
  stage: Size;
  /** Laid over the ghost, and under its buttons. */
  children: ReactNode;
}

const isWide = ({ width, height }: Size) => width > height;

/** The before photo, seen through, over the viewfinder. One button steps its strength, which a glove can do. */
export function Ghost({ photo, stage, children }: GhostProps) {
  const t = useT();
  const screen = useWindowDimensions();
  const [percent, setPercent] = useState(PERCENT.first);
  const [sideTurn, setSideTurn] = useState(90);

  // The app stays upright when the phone is held sideways, so a photo taken that way lies on its side.
  const sideways = !!photo && isWide(turned(photo, photo.rotation)) !== isWide(screen);
  const rotation = (((photo?.rotation ?? 0) + (sideways ? sideTurn : 0)) % 360) as Rotation;
  return (
    <>
      {photo && (
        <View aria-hidden style={[onStage, styles.untouchable, { opacity: percent / 100 }]}>
          <LargePhoto photo={{ ...photo, rotation, marks: [] }} label="" frame={stage} />
        </View>
      )}
      {children}
      {photo && (
        <View style={[layout.row, styles.buttons]}>
          <Button
            variant="dark"
            label={t('camera.matching.ghost', { percent })}
            onPress={() => setPercent(percent < PERCENT.most ? percent + PERCENT.step : 0)}
          />
          {sideways && (
            <IconButton
              variant="dark"
              icon="sync"
              label={t('camera.matching.turnGhost')}
              onPress={() => setSideTurn(360 - sideTurn)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  buttons: { position: 'absolute', left: space.md, bottom: space.sm },
});
