import { expect, type Locator, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { readPdf } from './pdf';

type Role = Parameters<Page['getByRole']>[0];
type Fraction = [x: number, y: number];

/** A user's thumb, which counts its taps. */
export class Thumb {
  taps = 0;

  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
  ) {}

  find = (name: string | RegExp, role: Role = 'button') => this.page.getByRole(role, { name, exact: true });

  /** Of two with one name, the later is the one in the dialog or sheet on top. */
  async tap(name: string | RegExp, role?: Role) {
    await this.find(name, role).last().click();
    this.taps += 1;
  }

  async shoot(times: number) {
    for (let shot = 0; shot < times; shot += 1) await this.tap('Shutter');
  }

  /** Between two places on an element, as fractions of its size. */
  async drag(over: Locator, from: Fraction, to: Fraction) {
    await expect(over).toBeVisible();
    const { x, y, width, height } = (await over.boundingBox())!;
    await this.page.mouse.move(x + from[0] * width, y + from[1] * height);
    await this.page.mouse.down();
    await this.page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 6 });
    await this.page.mouse.up();
  }

  /** From the PDF Preview. */
  async sharePdf() {
    await this.tap('Share');
    const { bytes } = await this.app.takeShared();
    return { bytes, ...(await readPdf(bytes)) };
  }

  jobId = () => /job\/([^/?]+)/.exec(this.page.url())![1]!;
  photos = async () => (await this.app.readJob(this.jobId())).photos;
}
