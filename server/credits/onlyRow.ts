export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('A statement that always gives a row gave none');
  return row;
}
