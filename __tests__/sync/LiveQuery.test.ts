import fc from 'fast-check';
import { compareText } from '../../src/domain/ordering';
import { getIdBucketKey } from '../../src/services/store/buckets';
import { LiveQuery } from '../../src/services/store/LiveQuery';
import { LiveValueSet } from '../../src/services/store/LiveValueSet';

const filter = row => row.rank % 3 !== 0;
const compare = (first, second) => first.rank - second.rank;
const compareIds = (first, second) => compareText(first.id, second.id);

/** A null rank deletes the row. The larger steps pass the size at which LiveQuery sorts again. */
const writeArbitrary = fc.record({
  id: fc.nat(999).map(String),
  rank: fc.option(fc.nat(20)),
});
const stepsArbitrary = fc.array(
  fc.oneof(
    fc.array(writeArbitrary),
    fc.array(writeArbitrary, { minLength: 600, maxLength: 700 }),
  ),
  { maxLength: 8 },
);

function applyWrites(buckets, writes) {
  const nextBuckets = new Map(buckets);
  for (const row of writes) {
    const key = getIdBucketKey(row.id);
    nextBuckets.set(key, new Map(nextBuckets.get(key)).set(row.id, row));
    if (row.rank === null) {
      nextBuckets.get(key).delete(row.id);
    }
  }
  return nextBuckets;
}

function checkEachStep(query, check) {
  const property = fc.property(stepsArbitrary, steps => {
    const liveQuery = new LiveQuery(query);
    let buckets = new Map();
    for (const writes of steps) {
      buckets = applyWrites(buckets, writes);
      check(
        liveQuery.getRows(buckets),
        [...buckets.values()]
          .flatMap(bucket => [...bucket.values()])
          .sort(compareIds),
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
}

test('after any writes, the result equals a plain filter and sort', () => {
  checkEachStep({ filter, compare }, (actual, allRows) =>
    expect(actual).toEqual(allRows.filter(filter).sort(compare)),
  );
});

test('without an order, the result holds exactly the matching rows', () => {
  checkEachStep({ filter }, (actual, allRows) =>
    expect([...actual].sort(compareIds)).toEqual(allRows.filter(filter)),
  );
});

test('a write to a row outside the filter keeps the identity of the result', () => {
  const liveQuery = new LiveQuery({ filter, compare });
  const buckets = applyWrites(new Map(), [{ id: '101', rank: 1 }]);
  const expected = liveQuery.getRows(buckets);

  expect(
    liveQuery.getRows(applyWrites(buckets, [{ id: '201', rank: 3 }])),
  ).toBe(expected);
});

test('erased buckets leave an empty result', () => {
  const liveQuery = new LiveQuery({ compare });
  liveQuery.getRows(applyWrites(new Map(), [{ id: '101', rank: 1 }]));

  expect(liveQuery.getRows(new Map())).toEqual([]);
});

describe('LiveValueSet', () => {
  test('after any writes, it holds the distinct values of the field', () => {
    const property = fc.property(stepsArbitrary, steps => {
      const liveSet = new LiveValueSet('rank');
      let buckets = new Map();
      for (const writes of steps) {
        buckets = applyWrites(buckets, writes);
        const expected = [...buckets.values()].flatMap(bucket =>
          [...bucket.values()].map(row => row.rank),
        );
        expect(liveSet.getValues(buckets)).toEqual(new Set(expected));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('an edit of another field keeps the identity of the set', () => {
    const liveSet = new LiveValueSet('rank');
    const buckets = applyWrites(new Map(), [{ id: '101', rank: 1 }]);
    const expected = liveSet.getValues(buckets);

    expect(
      liveSet.getValues(
        applyWrites(buckets, [{ id: '101', rank: 1, name: 'Edited' }]),
      ),
    ).toBe(expected);
  });
});
