package tasks

// The pure rules that the external tests check against vectors.
var (
	BlocksCompletion    = blocksCompletion
	CalculateLabourCost = calculateLabourCost
	ClassifyTransition  = classifyTransition
	MergeStatus         = mergeStatus
)

type TransitionKind = transitionKind
