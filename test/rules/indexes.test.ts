import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {QUERIES} from '../support/queries';

const ROOT = path.join(__dirname, '../..');
const SHIPPED = ['functions/src', 'functions/commands', 'src', 'console/src'];
const EQUALITIES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};

function shippedFiles() {
  return SHIPPED.flatMap(folder =>
    readdirSync(path.join(ROOT, folder), {recursive: true}).map(
      file => `${folder}/${file}`,
    ),
  ).filter(file => /\.tsx?$/.test(file));
}

function clauseOf(call: ts.CallExpression) {
  const [field, how = 'asc'] = call.arguments.map(argument =>
    argument
      .getText()
      .replace(/'/g, '')
      .replace(/.*documentId\(\)/, '__name__'),
  );
  const callee = call.expression.getText();
  if (/\b(where|orderBy)$/.test(callee)) {
    return [`${field} ${how}`];
  }
  return /\b(sum|average)$/.test(callee) ? [`${field} sum`] : [];
}

function clausesUnder(node: ts.Node): string[] {
  return [
    ...node.getChildren().flatMap(clausesUnder),
    ...(ts.isCallExpression(node) ? clauseOf(node) : []),
  ];
}

function clausesIn(file: string) {
  const text = readFileSync(path.join(ROOT, file), 'utf8');
  return clausesUnder(
    ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true),
  );
}

const times = (clause, clauses) =>
  clauses.filter(each => each === clause).length;

/** An index must hold the matched fields in any order, then the sorted ones in order. */
function fieldsNeeded(clauses: string[]) {
  const matched = [];
  const sorted = new Map();
  for (const [field, how] of clauses.map(clause => clause.split(' '))) {
    if (how in EQUALITIES) {
      matched.push(`${field} ${EQUALITIES[how]}`);
    } else {
      sorted.set(field, how === 'desc' ? 'DESCENDING' : 'ASCENDING');
    }
  }
  // Every index ends with the id, in the direction of the field before it.
  if (sorted.get('__name__') === ([...sorted.values()].at(-2) ?? 'ASCENDING')) {
    sorted.delete('__name__');
  }
  return {
    matched: matched.sort(),
    sorted: [...sorted].map(entry => entry.join(' ')),
  };
}

/** Firestore's own indexes serve one sorted field, or any number of matched ones. */
function needsComposite([, ...clauses]: string[]) {
  const {matched, sorted} = fieldsNeeded(clauses);
  return sorted.length > 0 && matched.length + sorted.length > 1;
}

const queries = Object.values(QUERIES).flat();

test('every query clause in the source is listed in support/queries.ts', () => {
  const unlisted = shippedFiles().flatMap(file => {
    const written = clausesIn(file);
    const listed = QUERIES[file]?.flat() ?? [];
    return written
      .filter(clause => times(clause, written) > times(clause, listed))
      .map(clause => `${file}: ${clause}`);
  });

  expect(unlisted).toEqual([]);
});

test.each(Object.entries(QUERIES))(
  '%s still makes the queries listed for it',
  (file, listed) => {
    expect(clausesIn(file)).toEqual(
      expect.arrayContaining(listed.flatMap(query => query.slice(1))),
    );
  },
);

test.each(
  queries.filter(needsComposite).map(([name, ...clauses]) => [name, clauses]),
)('%s has an index for %j', (collection, clauses) => {
  const {matched, sorted} = fieldsNeeded(clauses);

  const declared = indexes
    .filter(index => index.collectionGroup === collection)
    .map(index =>
      index.fields.map(
        field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
      ),
    )
    .map(fields => ({
      matched: fields.slice(0, matched.length).sort(),
      sorted: fields.slice(matched.length),
    }));
  expect(declared).toContainEqual({matched, sorted});
});

test('no query relies on a field index that is turned off', () => {
  const used = queries
    .filter(query => !needsComposite(query))
    .flatMap(([collection, ...clauses]) =>
      clauses.map(clause => `${collection}.${clause.split(' ')[0]}`),
    );

  const turnedOff = fieldOverrides
    .filter(field => field.indexes.length === 0)
    .map(field => `${field.collectionGroup}.${field.fieldPath}`);
  expect(turnedOff.filter(field => used.includes(field))).toEqual([]);
});

test.each(['signInCodes', 'rateLimits', 'tillSales'])(
  'old documents in %s expire',
  collectionGroup => {
    expect(fieldOverrides).toContainEqual(
      expect.objectContaining({
        collectionGroup,
        fieldPath: 'expiresAt',
        ttl: true,
      }),
    );
  },
);
