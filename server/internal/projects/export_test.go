package projects

// The pure rules that the external tests check against vectors.
var (
	CalculateProgress = calculateProgress
	BuildDefaultName  = buildDefaultName
)
