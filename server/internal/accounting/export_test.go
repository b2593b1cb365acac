package accounting

// The pure rules that the external tests check against vectors.
var (
	CalculateStatus = calculateStatus
)
