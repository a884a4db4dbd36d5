import releasedSteps from '@/db/migrations/steps.json';

/** The migrations of an imagined later version, which rebuilds a table as SQLite's harder changes do. */
export const LATER_STEPS = [
  ...releasedSteps,
  'CREATE TABLE rebuilt AS SELECT * FROM jobs',
  'DROP TABLE jobs',
  'ALTER TABLE rebuilt RENAME TO jobs',
  'ALTER TABLE photos ADD COLUMN note text',
  'UPDATE photos SET note = caption',
];
