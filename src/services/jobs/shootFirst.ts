import type { Services } from '../services';
import { usualTemplateId } from '../templates/listTemplates';
import { createJob } from './createJob';

/** A job to take photos into at once, on the template last used. Its details can come later. */
export const shootFirst = async (services: Services) =>
  createJob(services, { templateId: await usualTemplateId(services) });
