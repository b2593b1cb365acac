package documents

import (
	"slices"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/translation"
)

// composer turns values into the text and blocks of one company's document, in one locale.
type composer struct {
	*translation.Localizer
	company  *model.Company
	location *time.Location
	now      time.Time
}

type parameters = translation.Parameters

func newComposer(tx *database.Tx, locale string) (*composer, error) {
	company, err := tx.GetCompany()
	if err != nil {
		return nil, err
	}
	location, err := time.LoadLocation(company.TimeZone)
	if err != nil {
		return nil, err
	}
	user, err := database.Get[*model.User](tx, tx.Actor.UserID)
	if err != nil {
		return nil, err
	}
	localizer := translation.NewLocalizer(locale, translation.GetLanguageTag(user.Language))
	return &composer{Localizer: localizer, company: company, location: location, now: tx.Now}, nil
}

func (c *composer) getMessage(key string) string { return c.formatMessage(key, nil) }

func (c *composer) formatMessage(key string, values parameters) string {
	return c.TranslateWith("documents."+key, values)
}

func (c *composer) formatAmount(amount model.Money) string {
	return c.FormatMoney(amount, c.company.Currency)
}

func (c *composer) formatDeduction(amount model.Money) string {
	return c.formatAmount(model.NewMoney(amount.Neg()))
}

func (c *composer) formatCount(count int) string {
	return c.FormatQuantity(decimal.NewFromInt(int64(count)))
}

// formatMeasurement returns an optional value with its unit, or the empty string.
func (c *composer) formatMeasurement(value *decimal.Decimal, unit string) string {
	if value == nil {
		return ""
	}
	return joinTexts("\u00a0", c.FormatQuantity(*value), unit)
}

// formatLimit returns the message with key for an optional measurement, or the empty string.
func (c *composer) formatLimit(key string, value *decimal.Decimal, unit string) string {
	if value == nil {
		return ""
	}
	return c.formatMessage(key, parameters{"Value": c.formatMeasurement(value, unit)})
}

// formatLocalDate returns the day of instant in the company's time zone.
func (c *composer) formatLocalDate(instant time.Time) string {
	return c.FormatDate(model.NewDate(instant.In(c.location)))
}

// joinTexts joins the texts that are not empty.
func joinTexts(separator string, texts ...string) string {
	return strings.Join(slices.DeleteFunc(texts, func(text string) bool { return text == "" }), separator)
}
