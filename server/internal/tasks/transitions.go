package tasks

import (
	"slices"

	"sunwright/server/api"
)

// transitionKind classifies a change of a task's status.
type transitionKind string

// The kinds of transition. Only a role that edits tasks may cancel or reopen one.
const (
	transitionWork    transitionKind = "work"
	transitionCancel  transitionKind = "cancel"
	transitionReopen  transitionKind = "reopen"
	transitionInvalid transitionKind = "invalid"
)

// workTransitions maps each open status to the statuses that Start, Pause and Complete reach from it.
var workTransitions = map[api.TaskStatus][]api.TaskStatus{
	api.TaskStatusTodo:       {api.TaskStatusInProgress},
	api.TaskStatusInProgress: {api.TaskStatusPaused, api.TaskStatusDone},
	api.TaskStatusPaused:     {api.TaskStatusInProgress, api.TaskStatusDone},
}

// statusPrecedence decides between concurrent transitions: the higher value wins.
var statusPrecedence = map[api.TaskStatus]int{
	api.TaskStatusTodo:       0,
	api.TaskStatusInProgress: 1,
	api.TaskStatusPaused:     1,
	api.TaskStatusCancelled:  2,
	api.TaskStatusDone:       3,
}

// classifyTransition returns the kind of the change from base to proposed.
func classifyTransition(base, proposed api.TaskStatus) transitionKind {
	workStatuses, isBaseOpen := workTransitions[base]
	_, isProposedOpen := workTransitions[proposed]
	switch {
	case slices.Contains(workStatuses, proposed):
		return transitionWork
	case isBaseOpen && proposed == api.TaskStatusCancelled:
		return transitionCancel
	case !isBaseOpen && isProposedOpen:
		return transitionReopen
	default:
		return transitionInvalid
	}
}

// mergeStatus returns a task's status after the transition from base to proposed, provided that the
// transition is valid and later than the change that set stored.
func mergeStatus(base, stored, proposed api.TaskStatus) api.TaskStatus {
	wins := statusPrecedence[proposed] >= statusPrecedence[stored]
	if classifyTransition(base, proposed) == transitionReopen {
		// A second reopen must not undo the work that followed the first.
		wins = classifyTransition(stored, proposed) == transitionReopen
	}
	if wins {
		return proposed
	}
	return stored
}
