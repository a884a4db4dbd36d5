import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { palette, radius, space } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import { beforesLackingAfter } from '@/report/photoPairs';
import { SectionHeading } from './SectionHeading';
import { TileRow } from './TileRow';
import type { GridRow } from './usePhotoGrid';

interface SectionCardRowProps {
  job: JobPhotos;
  row: GridRow;
  onImport(section: string): unknown;
  onUnfold(section: string): void;
}

/** One slice of a section's card. The card is cut into rows so that only those on screen exist. */
export function SectionCardRow({ job, row, onImport, onUnfold }: SectionCardRowProps) {
  const t = useT();
  const router = useRouter();
  const { language } = useLocale();
  const { key, phase } = row.section;
  const section = sectionLabel(row.section, language);
  const unmatched = row.endsSection && phase === 'after' ? beforesLackingAfter(job, job.photos).length : 0;
  const open = (path: string) => router.navigate(`/job/${job.jobId}/${path}`);
  const shoot = () => open(`camera?section=${encodeURIComponent(key)}`);

  return (
    <View style={[styles.slice, row.kind === 'heading' && styles.first, row.endsSection && styles.last]}>
      {row.kind === 'heading' ? (
        <SectionHeading label={section} count={row.photos.length}>
          <IconButton
            icon="images-outline"
            label={t('photos.list.importTo', { section })}
            onPress={() => onImport(key)}
          />
          <IconButton
            icon="camera"
            variant="tinted"
            label={t('photos.list.shootFor', { section })}
            onPress={shoot}
          />
        </SectionHeading>
      ) : (
        <TileRow
          tiles={row.tiles}
          columns={row.columns}
          onPress={({ id }) => open(`photo/${id}`)}
          onLongPress={({ id }) => open(`photos?chosen=${id}`)}
        />
      )}
      {row.kind === 'tiles' && !!row.foldedCount && (
        <Button
          label={t('photos.list.showAll', { count: row.foldedCount })}
          icon="chevron-down"
          variant="plain"
          onPress={() => onUnfold(key)}
        />
      )}
      {unmatched > 0 && (
        <Button
          label={t('photos.list.matchAfters', { count: unmatched })}
          icon="copy-outline"
          variant="tinted"
          style={styles.match}
          onPress={shoot}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  first: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  last: {
    marginBottom: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  match: { marginTop: space.xs, marginBottom: space.sm },
});
