import { expect, test } from 'vitest';
import * as areas from './areas';
import { translator } from './index';

const messagesIn = (tree, path = '') =>
  typeof tree.ja === 'string'
    ? [[path, tree]]
    : Object.entries(tree).flatMap(([name, node]) => messagesIn(node, `${path}.${name}`));
const valuesIn = (text) => [...new Set(text.match(/{{\w+}}/g))].sort().join();

test('each message takes the same values in both languages', () => {
  expect(messagesIn(areas).filter(([, { ja, en }]) => valuesIn(ja) !== valuesIn(en))).toEqual([]);
});

test.each(['<b>A&B</b>', '{{name}}', '$t(common.save)', '$& $1'])(
  'the name %s stays text in a message',
  (name) => {
    expect(translator('en')('clients.deleteQuestion', { name })).toBe(`Delete ${name}?`);
  },
);
