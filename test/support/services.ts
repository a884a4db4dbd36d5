import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Services } from '@/services/services';
import { openNodeConnection } from '../../dev/node/connection';
import { closePrinter } from '../../dev/node/printer';
import { createNodeServices, type NodeServices } from '../../dev/node/services';

const folders: string[] = [];

export async function releaseTestServices() {
  await closePrinter();
  const remove = (folder: string) => rm(folder, { recursive: true, force: true, maxRetries: 5 });
  await Promise.all(folders.splice(0).map(remove));
}

/** An empty folder, removed when the test file ends. */
export function testFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'tsuzuri-'));
  folders.push(folder);
  return folder;
}

/** No commit waits for the disk. The journal still works. */
export const openTestConnection = (file: string) => openNodeConnection(file, 'PRAGMA synchronous = OFF');

/** A fresh install. Pass another's `folder` to restart that one. */
export const testServices = (overrides: Partial<Services> & { folder?: string } = {}): NodeServices =>
  createNodeServices({ ...overrides, connect: openTestConnection, folder: overrides.folder ?? testFolder() });
