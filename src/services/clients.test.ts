import { expect, test } from 'vitest';
import { testServices } from '../../test/support/services';
import { deleteClient, listClients, saveClient } from './clients';

const sakura = {
  name: ' さくら不動産　',
  addressee: 'さくら不動産 御中',
  defaultLayout: 'ledger',
  defaultTemplateId: 'repair',
  coverEnabled: true,
};

test('a client is added, edited in place and deleted', async () => {
  const services = testServices();
  const { id } = await saveClient(services, sakura);
  await saveClient(services, { ...sakura, defaultLayout: 'album' }, id);
  expect(await listClients(services)).toMatchObject([{ id, name: 'さくら不動産', defaultLayout: 'album' }]);

  await deleteClient(services, id);
  expect(await listClients(services)).toEqual([]);
});

test('a client needs a name', async () => {
  await expect(saveClient(testServices(), { ...sakura, name: '　' })).rejects.toThrow('clients.nameEmpty');
});
