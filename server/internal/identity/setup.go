package identity

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

const defaultPaymentTermsDays = 14

// SetUpCompany creates a company with its admin, and signs the admin in. request must match its schema.
func (s *Service) SetUpCompany(
	ctx context.Context, request api.CompanySetupRequest, clientIP string,
) (session api.Session, err error) {
	company := buildCompany(request.Company)
	if err := cmp.Or(validateRegion(company, "company."), validatePassword(request.User.Password, "user.password")); err != nil {
		return session, err
	}
	if err := s.getCompanyCounter(clientIP).Increment(ctx); err != nil {
		return session, err
	}
	passwordHash, err := s.hashPassword(request.User.Password)
	if err != nil {
		return session, err
	}
	admin := &model.User{
		Base: model.Base{ID: uuid.NewString(), CompanyID: company.ID},
		Name: request.User.Name, Email: request.User.Email, Role: api.RoleAdmin, Language: request.User.Language,
	}
	err = s.store.Write(ctx, newActor(admin), func(tx *database.Tx) error {
		if err := tx.Insert(company); err != nil {
			return err
		}
		tx.Audit(company.TableName(), company.ID, api.AuditActionInsert, "currency", "name", "tax_rate", "time_zone")
		if err := insertUser(tx, admin, "user.email"); err != nil {
			return err
		}
		if err := storePasswordHash(tx, passwordHash); err != nil {
			return err
		}
		session, err = s.startSession(tx)
		return err
	})
	return session, err
}

func buildCompany(request api.NewCompany) *model.Company {
	company := &model.Company{
		Base: model.Base{ID: uuid.NewString()},
		Name: request.Name, Currency: request.Currency, TaxRate: decimal.RequireFromString(request.TaxRate),
		TimeZone: "UTC", PaymentTermsDays: defaultPaymentTermsDays, NextInvoiceNumber: 1,
	}
	if request.TimeZone != nil {
		company.TimeZone = *request.TimeZone
	}
	return company
}
