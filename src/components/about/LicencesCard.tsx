import { useState } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useT } from '@/hooks/useT';
import { LibrariesSheet } from './LibrariesSheet';

export function LicencesCard() {
  const t = useT();
  const [showingLibraries, setShowingLibraries] = useState(false);
  return (
    <Card title={t('about.licences.title')} icon="library-outline">
      <ListRow title={t('about.licences.fonts')} detail={t('about.licences.fontsDetail')} />
      <ListRow title={t('about.licences.addresses')} detail={t('about.licences.addressesDetail')} />
      <ListRow title={t('about.licences.libraries')} onPress={() => setShowingLibraries(true)} />
      {showingLibraries && <LibrariesSheet onClose={() => setShowingLibraries(false)} />}
    </Card>
  );
}
