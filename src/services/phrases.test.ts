import { expect, test } from 'vitest';
import { PHRASE_LIMIT, RECENT_PHRASES } from '@/constants/jobs';
import type { PhraseKind } from '@/types/job';
import { testServices } from '../../test/support/services';
import { createJob } from './jobs/createJob';
import {
  forgetPhrase,
  listPhrases,
  rememberPhrase,
  rememberSentences,
  savePhrase,
  type OfferedPhrase,
} from './phrases';

async function repairJob() {
  let clock = 0;
  const services = testServices({ now: () => ++clock });
  const { id } = await createJob(services, { templateId: 'repair' });
  const offered = async (source?: OfferedPhrase['source'], kind: PhraseKind = 'caption') =>
    (await listPhrases(services, id, kind))
      .filter((phrase) => !source || phrase.source === source)
      .map(({ text }) => text);
  return { services, offered };
}

test('offers saved phrases, then the latest used, then the template’s, each once', async () => {
  const { services, offered } = await repairJob();
  const usual = await offered();
  await savePhrase(services, 'caption', 'Kept');
  for (const text of ['One', 'Two', ' One ', 'Kept', 'Worn washer', '', 'x'.repeat(PHRASE_LIMIT + 1)]) {
    await rememberPhrase(services, 'caption', text);
  }
  expect(usual).toContain('Worn washer');
  expect(await offered()).toEqual(['Kept', 'One', 'Two', ...usual]);
});

test('old recent phrases drop out, and saved ones stay until removed', async () => {
  const { services, offered } = await repairJob();
  await rememberPhrase(services, 'caption', 'Kept');
  await savePhrase(services, 'caption', 'Kept');
  for (let number = 0; number < 20; number++) await rememberPhrase(services, 'caption', `No. ${number}`);
  expect(await offered('recent')).toHaveLength(RECENT_PHRASES);
  expect(await offered('saved')).toEqual(['Kept']);
  await forgetPhrase(services, 'caption', 'Kept');
  expect(await offered('saved')).toEqual([]);
});

test('remembers only the sentences that were added, without cutting a number', async () => {
  const { services, offered } = await repairJob();
  await rememberSentences(services, '前からある文。', '前からある文。水圧は0.3MPaでした。\nAll dry. Done\n');
  expect(await offered('recent', 'sentence')).toEqual(['Done', 'All dry.', '水圧は0.3MPaでした。']);
  expect(await offered('recent', 'caption')).toEqual([]);
});
