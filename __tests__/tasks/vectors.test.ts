import { blocksCompletion } from '../../src/domain/checklists';
import { classifyTransition, mergeStatus } from '../../src/domain/tasks';
import { calculateLabourCost } from '../../src/domain/timeEntries';
import { zChecklistKind, zTaskStatus } from '../../src/types';
import checklistVectors from '../../testdata/vectors/checklist_completion.json';
import labourCostVectors from '../../testdata/vectors/labour_costs.json';
import transitionVectors from '../../testdata/vectors/task_transitions.json';

describe.each(zTaskStatus.options)('the transition from %s', base => {
  test.each(zTaskStatus.options)(
    'to %s has the kind in the vectors',
    proposed => {
      const expected = transitionVectors.kinds[base][proposed];

      expect(classifyTransition(base, proposed)).toBe(expected);
    },
  );
});

test.each(transitionVectors.merges)(
  '$base to $proposed on a task stored as $stored gives $expected',
  ({ base, stored, proposed, expected }) => {
    const actual = mergeStatus(
      zTaskStatus.parse(base),
      zTaskStatus.parse(stored),
      zTaskStatus.parse(proposed),
    );

    expect(actual).toBe(expected);
  },
);

test.each(labourCostVectors)('labour cost: $name', vector => {
  expect(calculateLabourCost(vector, vector.labour_rate)).toBe(vector.expected);
});

test.each(checklistVectors)(
  'checklist completion: $name',
  ({ item, blocks_completion: expected }) => {
    const actual = blocksCompletion({
      ...item,
      kind: zChecklistKind.parse(item.kind),
    });

    expect(actual).toBe(expected);
  },
);
