// The emulator enforces no indexes, so this reads every query out of the source.
import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { fieldOverrides, indexes } from '../firestore.indexes.json';

/** The collections that each file's composite queries run on. */
const COLLECTIONS = {
  'functions/ai/limits.ts': ['aiJobs'],
  'functions/dashboards/store.ts': ['dashboards'],
  'services/firebase/records.ts': ['dashboards', 'gameResults'],
};

const COMPUTED = '*';

function textOf(argument) {
  if (ts.isStringLiteral(argument)) {
    return argument.text;
  }
  return argument.getText().endsWith('documentId()') ? '__name__' : COMPUTED;
}

/** The `where` and `orderBy` calls of each statement that has any. */
function queriesIn(source) {
  const byStatement = new Map();
  (function visit(node) {
    ts.forEachChild(node, visit);
    const kind =
      ts.isCallExpression(node) &&
      node.expression.getText().match(/\b(where|orderBy)$/)?.[1];
    if (kind) {
      const [field, how] = node.arguments.map(textOf);
      const statement = ts.findAncestor(node, ts.isStatement);
      const earlier = byStatement.get(statement) ?? [];
      byStatement.set(statement, [...earlier, { field, how }]);
    }
  })(ts.createSourceFile('', source, ts.ScriptTarget.Latest, true));
  return [...byStatement.values()];
}

/** The composite index that a query needs. One field, or equalities in the order of ids, need none. */
function indexFor(clauses) {
  const equal = clauses.filter(({ how }) => how === '==');
  const sorted = clauses.filter(
    ({ field, how }) => how !== '==' && (field !== '__name__' || how),
  );
  const fields = new Map(
    [...equal, ...sorted].map(({ field, how }) => [
      field,
      {
        fieldPath: field === COMPUTED ? expect.any(String) : field,
        order: how === 'desc' ? 'DESCENDING' : 'ASCENDING',
      },
    ]),
  );
  return sorted.length > 0 && fields.size > 1 && [...fields.values()];
}

const queries = ['functions', 'services/firebase']
  .flatMap(folder =>
    readdirSync(folder, { recursive: true }).map(name => `${folder}/${name}`),
  )
  .filter(file => /(?<!\.test)\.ts$/.test(file))
  .flatMap(file =>
    queriesIn(readFileSync(file, 'utf8')).map(clauses => ({ file, clauses })),
  );

test.each([
  ["c.where('a', '==', 1).where('b', '==', 2)", false],
  ["query(c, where('a', '==', 1), orderBy(documentId()))", false],
  ["c.where('a', '>', 1).orderBy('a', 'desc')", false],
  ["c.where('a', '==', 1).where('b', '<', 2)", true],
  ["query(c, where('a', '==', 1), orderBy('b', 'desc'))", true],
  ["query(c, where('a', '==', 1), orderBy(documentId(), 'desc'))", true],
])('%s needs a composite index: %s', (source, needs) => {
  expect(Boolean(indexFor(queriesIn(source)[0]))).toBe(needs);
});

test('the composite indexes are exactly those that the queries need', () => {
  const needed = queries
    .filter(({ clauses }) => indexFor(clauses))
    .flatMap(({ file, clauses }) =>
      (COLLECTIONS[file] ?? [`not named for ${file}`]).map(collectionGroup => ({
        collectionGroup,
        queryScope: 'COLLECTION',
        fields: indexFor(clauses),
      })),
    );
  needed.forEach(index => expect(indexes).toContainEqual(index));
  expect(indexes).toHaveLength(needed.length);
});

test('no query uses a field that is exempt from indexing', () => {
  const used = queries.flatMap(({ clauses }) => clauses.map(one => one.field));
  const exempt = fieldOverrides.map(({ fieldPath }) => fieldPath);
  expect([...used, 'keys'].filter(field => exempt.includes(field))).toEqual([]);
});
