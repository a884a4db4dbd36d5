import sharp from 'sharp';
import { expect, test } from 'vitest';
import { testServices } from '../../test/support/services';
import { loadCompany, removeLogo, saveCompany, saveLogo, saveTradeName } from './company';

test('a new trade name replaces the seal and its file', async () => {
  const services = testServices();
  const seal = async () => services.files.documents.read((await loadCompany(services)).sealPath);
  await saveTradeName(services, '　山田工務 ');
  expect((await loadCompany(services)).tradeName).toBe('山田工務');
  const first = await seal();

  await saveTradeName(services, '髙﨑𠮷田工務店設備部');
  expect(await seal()).not.toEqual(first);
  expect(await services.files.documents.list('company')).toHaveLength(1);
});

test('a trade name of 0 or 11 characters is refused', async () => {
  const services = testServices();
  await expect(saveTradeName(services, '　')).rejects.toThrow('settings.company.tradeNameEmpty');
  await expect(saveTradeName(services, '山'.repeat(11))).rejects.toMatchObject({
    key: 'common.errors.tooLong',
    values: { limit: 10 },
  });
});

test('typing past ten characters never leaves a cut name stored', async () => {
  const services = testServices();
  await saveTradeName(services, '山田工務');
  const kana = 'やまだせつびこうぎょうしょ';
  await Promise.allSettled(
    [...kana].map((_, index) => saveTradeName(services, kana.slice(0, index + 1), '山田工務')),
  );
  expect((await loadCompany(services)).tradeName).toBe('山田工務');

  await Promise.allSettled(
    [kana, '山田👷', '山田設備工業所'].map((typed) => saveTradeName(services, typed, '山田工務')),
  );
  expect((await loadCompany(services)).tradeName).toBe('山田設備工業所');
});

test('saving one detail leaves the others', async () => {
  const services = testServices();
  await saveCompany(services, { companyInfo: '東京都\n03-0000-0000\n' });
  await saveCompany(services, { coverEnabled: true });
  expect(await loadCompany(services)).toMatchObject({
    companyInfo: '東京都\n03-0000-0000',
    coverEnabled: true,
  });
});

test('a logo keeps its transparency, and an unreadable one changes nothing', async () => {
  const services = testServices();
  const clear = sharp({ create: { width: 1200, height: 300, channels: 4, background: '#0000' } });
  await saveLogo(services, await services.writeTemporary(await clear.png().toBuffer(), '.png'));
  const notAPicture = await services.writeTemporary(Buffer.from('%PDF'), '.png');
  await expect(saveLogo(services, notAPicture)).rejects.toThrow('settings.company.logoUnreadable');

  const stored = sharp(await services.files.documents.read((await loadCompany(services)).logoPath));
  expect(await stored.metadata()).toMatchObject({ width: 600, height: 150 });
  expect((await stored.stats()).isOpaque).toBe(false);

  await removeLogo(services);
  expect(await services.files.documents.list('company')).toEqual([]);
});
