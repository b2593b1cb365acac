package identity

import (
	"strings"
	"time"

	"sunwright/server/internal/ratelimit"
)

const failureWindow = 15 * time.Minute

// Limits are event counts: failures per 15 minutes, and the others per hour.
type Limits struct {
	FailuresPerAccount int
	// FailuresPerAddress counts wrong passwords and codes. Successes do not count, so an office can share an IP address.
	FailuresPerAddress  int
	ResetsPerAccount    int
	ResetsPerAddress    int
	InvitesPerCompany   int
	CompaniesPerAddress int
}

// DefaultLimits are the limits in production.
var DefaultLimits = Limits{
	FailuresPerAccount:  10,
	FailuresPerAddress:  100,
	ResetsPerAccount:    5,
	ResetsPerAddress:    100,
	InvitesPerCompany:   200,
	CompaniesPerAddress: 20,
}

func (s *Service) getAccountFailureCounter(email string) ratelimit.Counter {
	return ratelimit.NewCounter(s.store, "account_failures:"+strings.ToLower(email), s.options.Limits.FailuresPerAccount, failureWindow)
}

func (s *Service) getAddressFailureCounter(clientIP string) ratelimit.Counter {
	return ratelimit.NewCounter(s.store, "address_failures:"+clientIP, s.options.Limits.FailuresPerAddress, failureWindow)
}

func (s *Service) getAccountResetCounter(email string) ratelimit.Counter {
	return ratelimit.NewCounter(s.store, "account_resets:"+strings.ToLower(email), s.options.Limits.ResetsPerAccount, time.Hour)
}

func (s *Service) getAddressResetCounter(clientIP string) ratelimit.Counter {
	return ratelimit.NewCounter(s.store, "address_resets:"+clientIP, s.options.Limits.ResetsPerAddress, time.Hour)
}

func (s *Service) getInviteCounter(companyID string) ratelimit.Counter {
	return ratelimit.NewCounter(s.store, "invites:"+companyID, s.options.Limits.InvitesPerCompany, time.Hour)
}

func (s *Service) getCompanyCounter(clientIP string) ratelimit.Counter {
	return ratelimit.NewCounter(s.store, "companies:"+clientIP, s.options.Limits.CompaniesPerAddress, time.Hour)
}
