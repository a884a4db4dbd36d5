import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '@/components/common/FormField';
import { IconButton } from '@/components/common/IconButton';
import { Labelled } from '@/components/common/Labelled';
import { Sheet } from '@/components/common/Sheet';
import { PHRASE_LIMIT } from '@/constants/jobs';
import { useAction } from '@/hooks/useAction';
import { useAskToDiscard } from '@/hooks/useAsk';
import { useT } from '@/hooks/useT';
import { phraseRules, savePhrase, type OfferedPhrase } from '@/services/phrases';
import type { PhraseKind } from '@/types/job';
import { PhraseRow } from './PhraseRow';

interface PhraseSheetProps {
  kind: PhraseKind;
  phrases: OfferedPhrase[];
  onPick(text: string): void;
  onClose(): void;
}

export function PhraseSheet({ kind, phrases, onPick, onClose }: PhraseSheetProps) {
  const t = useT();
  const askToDiscard = useAskToDiscard();
  const { control, handleSubmit, resetField, formState } = useForm({
    resolver: zodResolver(phraseRules),
    defaultValues: { text: '' },
  });
  const add = useAction(async (services, { text }: { text: string }) => {
    await savePhrase(services, kind, text);
    resetField('text');
  });
  const submit = handleSubmit(add.run);
  const pick = async (text: string) => {
    if (!formState.isDirty || (await askToDiscard())) onPick(text);
  };
  const sources = [...new Set(phrases.map(({ source }) => source))];

  return (
    <Sheet title={t('templates.phrases.title')} dirty={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="text"
        label={t('templates.phrases.new')}
        limit={PHRASE_LIMIT}
        onSubmitEditing={submit}
        trailing={
          <IconButton icon="add-circle" variant="plain" label={t('templates.phrases.add')} onPress={submit} />
        }
      />
      {sources.map((source) => (
        <Labelled key={source} label={t(`templates.phrases.sources.${source}`)}>
          <View>
            {phrases
              .filter((phrase) => phrase.source === source)
              .map((phrase) => (
                <PhraseRow key={phrase.text} kind={kind} phrase={phrase} onPick={() => pick(phrase.text)} />
              ))}
          </View>
        </Labelled>
      ))}
    </Sheet>
  );
}
