package tasks

import (
	"slices"

	"sunwright/server/api"
)

// TransitionKind classifies a change of a task's status.
type TransitionKind string

// The kinds of transition. Only a role that edits tasks may cancel or reopen one.
const (
	TransitionWork    TransitionKind = "work"
	TransitionCancel  TransitionKind = "cancel"
	TransitionReopen  TransitionKind = "reopen"
	TransitionInvalid TransitionKind = "invalid"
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

// ClassifyTransition returns the kind of the change from base to proposed.
func ClassifyTransition(base, proposed api.TaskStatus) TransitionKind {
	workStatuses, isBaseOpen := workTransitions[base]
	_, isProposedOpen := workTransitions[proposed]
	switch {
	case slices.Contains(workStatuses, proposed):
		return TransitionWork
	case isBaseOpen && proposed == api.TaskStatusCancelled:
		return TransitionCancel
	case !isBaseOpen && isProposedOpen:
		return TransitionReopen
	default:
		return TransitionInvalid
	}
}

// MergeStatus returns a task's status after the transition from base to proposed, provided that the
// transition is valid and later than the change that set stored.
func MergeStatus(base, stored, proposed api.TaskStatus) api.TaskStatus {
	wins := statusPrecedence[proposed] >= statusPrecedence[stored]
	if ClassifyTransition(base, proposed) == TransitionReopen {
		// A second reopen must not undo the work that followed the first.
		wins = ClassifyTransition(stored, proposed) == TransitionReopen
	}
	if wins {
		return proposed
	}
	return stored
}
