const GROUP_LABELS = {
  operations: 'Operations',
  accepted: 'Accepted changes',
  rejected: 'Rejected changes',
  conflicts: 'Conflicts by winner',
  replays: 'Replayed changes',
  faults: 'Faults',
  checks: 'Checked',
};

type Group = keyof typeof GROUP_LABELS;

export type Counts = Partial<Record<Group, Record<string, number>>>;

const GROUPS = Object.keys(GROUP_LABELS) as Group[];

/** Counts the events of a run by group and name. */
export class Counters {
  readonly counts: Counts = {};

  increment(group: Group, name: string, amount = 1): void {
    const groupCounts = (this.counts[group] ??= {});
    groupCounts[name] = (groupCounts[name] ?? 0) + amount;
  }

  addCounts(counts: Counts): void {
    for (const group of GROUPS) {
      for (const [name, count] of Object.entries(counts[group] ?? {})) {
        this.increment(group, name, count);
      }
    }
  }

  getTotal(group: Group): number {
    return Object.values(this.counts[group] ?? {}).reduce(
      (sum, count) => sum + count,
      0,
    );
  }

  formatReport(): string {
    return GROUPS.map(group => {
      const details = Object.entries(this.counts[group] ?? {})
        .sort(([, first], [, second]) => second - first)
        .map(([name, count]) => `${name} ${count}`);
      return `${GROUP_LABELS[group]}: ${this.getTotal(group)} (${details.join(', ')})`;
    }).join('\n');
  }
}
