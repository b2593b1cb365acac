import {
  zStage,
  type Project,
  type Stage,
  type StageCount,
  type StageCounts,
  type Task,
} from '../types';

/** The stages of a project, in order. */
export const STAGES: readonly Stage[] = zStage.options;

const NO_TASKS: StageCount = { done: 0, total: 0 };

type CountedTask = Pick<Task, 'stage' | 'status' | 'ticket_id'>;

export function getStageCount(counts: StageCounts, stage: Stage): StageCount {
  return counts[stage] ?? NO_TASKS;
}

export function sumStageCounts(counts: StageCounts): StageCount {
  return Object.values(counts).reduce(
    (sum, { done, total }) => ({
      done: sum.done + done,
      total: sum.total + total,
    }),
    NO_TASKS,
  );
}

/** Returns the share of done tasks, rounded half up, or 0 without tasks. */
export function calculatePercent({ done, total }: StageCount): number {
  return total === 0 ? 0 : Math.round((100 * done) / total);
}

function calculateProgress(counts: StageCounts): number {
  return calculatePercent(sumStageCounts(counts));
}

/** Returns the earliest stage with an open task, else the latest with a done task, else survey. */
function getCurrentStage(counts: StageCounts): Stage {
  const stages = STAGES.filter(stage => getStageCount(counts, stage).total > 0);
  return (
    stages.find(stage => counts[stage].done < counts[stage].total) ??
    stages.at(-1) ??
    'survey'
  );
}

/** Adds task to counts, or removes it if sign is -1. Cancelled and service tasks are not counted. */
export function countTask(
  counts: StageCounts,
  task: CountedTask | undefined,
  sign: 1 | -1,
): StageCounts {
  if (!task || task.status === 'cancelled' || task.ticket_id !== null) {
    return counts;
  }
  const { done, total } = getStageCount(counts, task.stage);
  return {
    ...counts,
    [task.stage]: {
      done: task.status === 'done' ? done + sign : done,
      total: total + sign,
    },
  };
}

/** Returns the fields of a project that follow from counts. */
export function deriveProgressFields(
  counts: StageCounts,
): Pick<Project, 'stage_counts' | 'progress_pct' | 'stage'> {
  return {
    stage_counts: counts,
    progress_pct: calculateProgress(counts),
    stage: getCurrentStage(counts),
  };
}
