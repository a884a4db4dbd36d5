import { defineConfig } from '@playwright/test';
import usual from '../../playwright.config';

// Without the usual global setup, since the command under test starts everything itself.
export default defineConfig({ use: usual.use, reporter: usual.reporter, outputDir: '../../out/dev-test' });
