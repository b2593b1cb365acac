package identity

import (
	"context"
	"crypto/rand"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// Options configure a Service.
type Options struct {
	// Secret signs access tokens and keys the hashes of codes.
	Secret []byte
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
	Limits       Limits
	// LinkEmployee links an existing employee to an invited user.
	LinkEmployee func(tx *database.Tx, employeeID, userID string) error
}

// Service handles company setup, sessions, invites and password resets.
type Service struct {
	store   *database.Store
	options Options
	// dummyPasswordHash is compared when an email has no password, so that the response time reveals nothing.
	dummyPasswordHash string
}

// NewService returns a Service on store.
func NewService(store *database.Store, options Options) (service *Service, err error) {
	service = &Service{store: store, options: options}
	service.dummyPasswordHash, err = service.hashPassword(rand.Text())
	return service, err
}

// findUserByEmail returns the user of any company with email, or nil if there is none.
func (s *Service) findUserByEmail(ctx context.Context, email string) (*model.User, error) {
	var user model.User
	result := s.store.QueryAllCompanies(ctx).Where(emailCondition, email).Find(&user)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &user, nil
}

func newActor(user *model.User) model.Actor {
	return model.Actor{CompanyID: user.CompanyID, UserID: user.ID, Role: user.Role, ScopeVersion: user.ScopeVersion}
}
