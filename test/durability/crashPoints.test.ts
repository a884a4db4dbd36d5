import { PDFDocument } from '@cantoo/pdf-lib';
import { isDeepStrictEqual } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import type { SqlConnection } from '@/db/connection';
import { migrate } from '@/db/migrate';
import { deleteJob } from '@/services/jobs/deleteJob';
import { createLink } from '@/services/links/createLink';
import { sendPendingRevokes } from '@/services/links/revoke';
import { capturePhoto } from '@/services/photos/capturePhoto';
import { deletePhotos } from '@/services/photos/deletePhotos';
import { importPhoto } from '@/services/photos/importPhoto';
import { afterInbox } from '@/services/photos/inbox';
import type { PickedFile } from '@/services/ports/system';
import { saveSignature } from '@/services/signature/saveSignature';
import { recover } from '@/services/startUp';
import { isDiskFull } from '@/utils/errors';
import { createMemoryShares } from '../../dev/links/memory';
import type { NodeServices } from '../../dev/node/services';
import { testFolder } from '../support/services';
import { backUp, restore } from './support/backups';
import { copyOf, FAULTS, withFault, type Fault } from './support/faults';
import { LATER_STEPS } from './support/laterSteps';
import {
  addClient,
  addPhoto,
  addSampleJob,
  clock,
  DAY,
  newPhone,
  sign,
  smallPhoto,
} from './support/sampleWork';
import { storedState } from './support/storedState';

type State = Awaited<ReturnType<typeof storedState>>;

interface Scenario {
  name: string;
  /** It counts as shown to the user as saved once it resolves, or from when it calls `showSaved`. */
  act(services: NodeServices, more: { showSaved(): void; connection: SqlConnection }): Promise<unknown>;
  freshInstall?: boolean;
}

const base = newPhone();
const NOW = clock.time + DAY;
let sample: Awaited<ReturnType<typeof addSampleJob>>;
let picture: Buffer;
let backup: PickedFile[];

beforeAll(async () => {
  sample = await addSampleJob(base);
  picture = await smallPhoto();
  const other = newPhone({ folder: copyOf(base.folder) });
  await addPhoto(other, sample.job);
  await sign(other, sample.job.id);
  await addSampleJob(other);
  await addClient(other);
  backup = await backUp(other);
});

const newShot = async ({ writeTemporary }: NodeServices) => ({
  jobId: sample.job.id,
  section: 'after',
  uri: await writeTemporary(picture, 'jpg'),
});

/** Runs a scenario into a fault at write number `at`, then starts the app again on what that left on disk. */
async function runInto(fault: Fault, at: number, { act, freshInstall }: Scenario) {
  let ids = 0;
  const fixed = { now: () => NOW, newId: () => `id-${(ids += 1)}` };
  const phone = newPhone({ ...fixed, folder: freshInstall ? testFolder() : copyOf(base.folder) });
  const shares = createMemoryShares({ files: phone.files, now: fixed.now });
  const blank = await PDFDocument.create();
  blank.addPage();
  const printer = { print: async () => phone.writeTemporary(await blank.save(), 'pdf') };

  const { services, connection, writes, diskAfter } = withFault({ ...phone, shares, printer }, fault, at);
  let shownSaved = false;
  const showSaved = () => void (shownSaved = true);
  const { folder, failure } = await diskAfter(act(services, { showSaved, connection }).then(showSaved));

  async function restart() {
    const restarted = newPhone({ ...fixed, folder, shares });
    await recover(restarted);
    await sendPendingRevokes(restarted);
    return restarted;
  }
  return { writes, failure, shownSaved, shares, restart };
}

/** The server names a link anew on each run. */
const comparable = ({ rows, files }: State) => ({
  rows: { ...rows, shareLinks: rows.shareLinks.length },
  files: [
    ...rows.photos.map((row) => files[row.filePath]),
    ...rows.signatures.map((row) => files[row.imagePath]),
  ],
});

interface Outcome {
  phone: NodeServices;
  state: State;
  shownSaved: boolean;
  where: string;
}

async function atEveryWrite(fault: Fault, scenario: Scenario, check: (outcome: Outcome) => unknown) {
  const { writes, failure: unprovoked } = await runInto(fault, Infinity, scenario);
  expect(unprovoked).toBeUndefined();
  for (const [at, write] of writes.entries()) {
    const where = `${fault} at write ${at}: ${write}`;
    const { failure, shownSaved, shares, restart } = await runInto(fault, at, scenario);
    if (failure) expect(failure, where).toSatisfy(isDiskFull);
    const phone = await restart();
    const state = await storedState(phone);

    const photoFiles = Object.keys(state.files).filter((path) => !path.startsWith('signatures/'));
    expect(photoFiles.sort(), where).toEqual(state.rows.photos.map(({ filePath }) => filePath).sort());
    const links = state.rows.shareLinks.filter(({ revoked }) => !revoked);
    // A share whose id never reached the disk gets no file, so it never opens, and the server drops it.
    const uploaded = [...shares.held.values()].filter(({ received }) => received.size > 0);
    expect(uploaded, where).toEqual(links.map(({ token }) => shares.open(token)));
    await check({ phone, state, shownSaved, where });
    await phone.close();
  }
  return `${writes.length} points`;
}

const stateAfter = async (scenario: Scenario) =>
  storedState(await (await runInto('stop', Infinity, scenario)).restart());
const stateBefore = (scenario: Scenario) => stateAfter({ ...scenario, act: async () => {} });

const ALL_OR_NOTHING: Scenario[] = [
  {
    name: 'capture',
    async act(services, { showSaved }) {
      const { stored } = await capturePhoto(services, await newShot(services));
      showSaved();
      await stored;
      await afterInbox(services, async () => {});
    },
  },
  { name: 'import', act: async (services) => importPhoto(services, await newShot(services)) },
  { name: 'deleting a photo', act: (services) => deletePhotos(services, [sample.before.id]) },
  { name: 'deleting a job', act: (services) => deleteJob(services, sample.job.id) },
  {
    name: 'signing',
    act: (services) => saveSignature(services, { jobId: sample.job.id, signerName: '佐藤', png: picture }),
  },
  { name: 'link creation', act: (services) => createLink(services, sample.job.id, {}) },
  { name: 'the first start', act: ({ database }) => database.open(), freshInstall: true },
];

describe.each(FAULTS)('a %s at each write in turn', (fault) => {
  test.for(ALL_OR_NOTHING)('of $name leaves all of it or none', async (scenario, { annotate }) => {
    const [before, after] = [comparable(await stateBefore(scenario)), comparable(await stateAfter(scenario))];
    const tried = await atEveryWrite(fault, scenario, ({ state, shownSaved, where }) => {
      if (shownSaved || !isDeepStrictEqual(comparable(state), before))
        expect(comparable(state), where).toEqual(after);
    });
    await annotate(tried);
  });

  test('of a migration leaves the old data whole', async ({ annotate }) => {
    const scenario: Scenario = {
      name: 'migration',
      act: (_, { connection }) => migrate(connection, LATER_STEPS),
    };
    const before = await stateBefore(scenario);
    await annotate(
      await atEveryWrite(fault, scenario, ({ state, where }) => expect(state, where).toEqual(before)),
    );
  });

  test('of a restore leaves each job whole, and a second try finishes it', async ({ annotate }) => {
    const scenario: Scenario = { name: 'restore', act: (services) => restore(services, backup) };
    const [before, after] = [await stateBefore(scenario), await stateAfter(scenario)];
    const jobsIn = ({ rows: { jobs, photos, checks, issues, signatures }, files }: State) =>
      jobs.map((job) => ({
        job,
        rows: [...photos, ...checks, ...issues, ...signatures].filter(({ jobId }) => jobId === job.id),
        signature: signatures
          .filter(({ jobId }) => jobId === job.id)
          .map(({ imagePath }) => files[imagePath]),
      }));
    const tried = await atEveryWrite(fault, scenario, async ({ phone, state, where }) => {
      expect([...jobsIn(before), ...jobsIn(after)], where).toEqual(expect.arrayContaining(jobsIn(state)));
      await restore(phone, backup);
      expect(await storedState(phone), where).toEqual(after);
    });
    await annotate(tried);
  });
});
