import { beforeAfter } from './beforeAfter';
import { cleaning } from './cleaning';
import { inspection } from './inspection';
import { moveOut } from './moveOut';
import { repair } from './repair';

export const BUILT_IN_TEMPLATES = [beforeAfter, inspection, cleaning, moveOut, repair];

export const DEFAULT_TEMPLATE = beforeAfter;

export const findBuiltInTemplate = (templateId: string) =>
  BUILT_IN_TEMPLATES.find(({ id }) => id === templateId);
