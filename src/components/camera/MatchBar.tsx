import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import type { ShotPlan } from '@/hooks/useShotPlan';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';
import { MatchSheet } from './MatchSheet';

function describeWalk(t: Translate, { target, waiting }: ShotPlan) {
  if (!target) {
    const title = t(waiting.length > 0 ? 'camera.matching.paused' : 'camera.matching.complete');
    return { title, detail: t('camera.matching.tapToChoose') };
  }
  return {
    title: t(waiting.includes(target) ? 'camera.matching.remaining' : 'camera.matching.retake', {
      count: waiting.length,
    }),
    detail: target.caption || t('camera.matching.hint'),
  };
}

/** Shows the before that the next shot will be paired with, and lets the user skip it or choose another. */
export function MatchBar({ job, plan }: { job: JobPhotos; plan: ShotPlan }) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const { title, detail } = describeWalk(t, plan);
  const complete = plan.waiting.length === 0;
  return (
    <View style={[layout.row, styles.bar]}>
      <Tappable
        accessibilityHint={t('camera.matching.choose')}
        style={[layout.fill, layout.row]}
        onPress={() => setChoosing(true)}
      >
        {plan.target ? (
          <PhotoThumb photo={plan.target} size={TOUCH_SIZE} />
        ) : (
          <IconTile
            icon={complete ? 'checkmark' : 'unlink'}
            tone={complete ? 'green' : 'slate'}
            size={TOUCH_SIZE}
          />
        )}
        <View aria-live="polite" style={layout.fill}>
          <Txt variant="label" color={palette.onSolid} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Txt>
          <Txt variant="detail" color={palette.line} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {detail}
          </Txt>
        </View>
      </Tappable>
      {plan.target && (
        <Button
          variant="dark"
          icon="play-skip-forward"
          label={t('camera.matching.skip')}
          style={styles.skip}
          onPress={plan.skip}
        />
      )}
      {choosing && (
        <MatchSheet
          job={job}
          value={plan.target?.id}
          onPick={plan.choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: space.md,
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.darkroomControl,
  },
  skip: { paddingHorizontal: space.sm, gap: space.xs },
});
