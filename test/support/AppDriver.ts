import { expect, type Locator, type Page } from '@playwright/test';
import type { Language, Preferences } from '@/types/preferences';
import type { Controls } from '../../dev/browser/controls';
import { SWITCHES_KEY, type Switches } from '../../dev/browser/switches';
import type { JobsFile } from '../../dev/samples/jobsFile';
import { DRAWINGS } from '../../dev/scenes/scenes';
import { drawPhoto } from './photos';

type Control = Exclude<keyof Controls, 'services'>;

const toDataUri = (picture: Uint8Array) =>
  `data:image/jpeg;base64,${Buffer.from(picture).toString('base64')}`;

function picturesNamedIn(jobsFile: object): string[] {
  const paths = new Set<string>();
  JSON.stringify(jobsFile, (key, value) => {
    if (key.endsWith('Path') && typeof value === 'string') paths.add(value);
    return value;
  });
  return [...paths];
}

/** Does for a test what the dev panel does for a person. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Starts past the first run, online, in Tokyo, with a share sheet that completes. */
  async open(path = '/', switches: Partial<Switches> = {}) {
    if (this.page.url() === 'about:blank') {
      const first: Partial<Switches> = {
        serverUrl: process.env.TEST_SERVER_URL,
        printerUrl: process.env.TEST_PRINTER_URL,
        shareAnswer: 'completed',
        location: 'tokyo',
        skipFirstRun: true,
        showPanel: false,
        ...switches,
      };
      await this.page.addInitScript(
        ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
        { key: SWITCHES_KEY, value: JSON.stringify(first) },
      );
    } else {
      await this.set(switches);
    }
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'tsuzuri' in window, null, { timeout: 0 });
  }

  restart = () => this.open(this.page.url());

  /** Wipes the app's data and keychain. The store account and the switches stay. */
  async reinstall() {
    await this.call('scheduleWipe');
    await this.open();
  }

  /** Moves to a route without restarting. */
  navigate = (path: string) => this.call('navigate', path);
  set = (switches: Partial<Switches>) => this.call('setSwitches', switches);
  setPreferences = (changes: Partial<Preferences>) => this.call('setPreferences', changes);
  setLanguage = (language: Language) => this.setPreferences({ language });
  /** Goes through the store and the server, as does `setCredits`, so the app must be online. */
  setPro = (owned = true) => this.call('setPro', owned);
  setCredits = (count: number) => this.call('setCredits', count);
  readJob = (jobId: string) => this.call('readJob', jobId);
  /** The shutter then gives these pictures in turn. */
  aimCamera = (...pictures: Uint8Array[]) => this.call('aimCamera', pictures.map(toDataUri));

  /** Takes the form of jobs.json. A path that is neither given nor a scene's name gets a `drawPhoto` of its own. */
  async loadJobs(jobsFile: JobsFile, given: Record<string, Uint8Array> = {}) {
    const pictures: Record<string, string> = {};
    for (const [seed, path] of picturesNamedIn(jobsFile).entries()) {
      if (!(path in DRAWINGS)) pictures[path] = toDataUri(given[path] ?? (await drawPhoto({ seed })));
    }
    return this.call('loadJobs', jobsFile, pictures);
  }

  /** Waits for the share sheet to be handed a file or a text. */
  async takeShared() {
    let shared: Awaited<ReturnType<Controls['takeShared']>>;
    await expect
      .poll(async () => (shared = await this.call('takeShared')), { timeout: 120_000, intervals: [100] })
      .not.toBeNull();
    const { name, mimeType, base64 } = shared!;
    return { name, mimeType, bytes: Buffer.from(base64, 'base64') };
  }

  /** Answers the date picker that is open. */
  async pickDay(day: `${number}-${number}-${number}`) {
    const input = this.page.locator('input[type=date]');
    await input.fill(day);
    await input.press('Enter');
  }

  async sign(pad: Locator) {
    await pad.hover({ position: { x: 30, y: 60 } });
    const { x, y } = (await pad.boundingBox())!;
    await this.page.mouse.down();
    for (const step of [1, 2, 3, 4, 5, 6])
      await this.page.mouse.move(x + 30 + step * 25, y + (step % 2 ? 25 : 95));
    await this.page.mouse.up();
  }

  private call<Name extends Control>(name: Name, ...values: Parameters<Controls[Name]>) {
    return this.page.evaluate(([control, given]) => Reflect.apply(window.tsuzuri[control], null, given), [
      name,
      values,
    ] as [Control, unknown[]]) as Promise<Awaited<ReturnType<Controls[Name]>>>;
  }
}
