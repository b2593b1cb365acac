package translation

import (
	"slices"

	"github.com/bojanz/currency"
	"github.com/go-playground/locales"
	"github.com/go-playground/locales/en"
	"github.com/go-playground/locales/en_GB"
	"github.com/go-playground/locales/es"
	"github.com/go-playground/locales/fr"
	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

const moneyDigitCount = 2

var (
	dayFirstCalendars = map[api.Language]locales.Translator{
		api.LanguageEn: en_GB.New(), api.LanguageEs: es.New(), api.LanguageFr: fr.New(),
	}
	monthFirstCalendar = en.New()
	// monthFirstRegions write English dates as "Mar 5, 2027". The empty region follows the United States.
	monthFirstRegions = []string{"", "US", "CA", "PH", "PR"}
)

// FormatDate returns date with the month's short name, such as "5 Mar 2027".
func (l *Localizer) FormatDate(date model.Date) string {
	if l.language == api.LanguageEn && slices.Contains(monthFirstRegions, l.region) {
		return monthFirstCalendar.FmtDateMedium(date.Time())
	}
	return dayFirstCalendars[l.language].FmtDateMedium(date.Time())
}

// FormatQuantity returns value with grouped digits and no trailing zeros, such as "1,250.5".
func (l *Localizer) FormatQuantity(value decimal.Decimal) string { return l.formatNumber(value, 0) }

// FormatMoney returns amount with two decimals and the symbol of currencyCode, such as "$1,100.00".
func (l *Localizer) FormatMoney(amount model.Money, currencyCode string) string {
	return l.FormatPrice(amount.Decimal, currencyCode)
}

// FormatPrice is FormatMoney for a unit price, which keeps up to six decimals.
// A currencyCode that is not in ISO 4217 is printed after the number.
func (l *Localizer) FormatPrice(price decimal.Decimal, currencyCode string) string {
	amount, err := currency.NewAmount(price.String(), currencyCode)
	if err != nil {
		return l.formatNumber(price, moneyDigitCount) + "\u00a0" + currencyCode
	}
	return l.newFormatter(moneyDigitCount).Format(amount)
}

func (l *Localizer) formatNumber(value decimal.Decimal, minDigitCount uint8) string {
	amount, _ := currency.NewAmount(value.String(), "USD") // Every decimal parses. The code is required but not displayed.
	formatter := l.newFormatter(minDigitCount)
	formatter.CurrencyDisplay = currency.DisplayNone
	return formatter.Format(amount)
}

func (l *Localizer) newFormatter(minDigitCount uint8) *currency.Formatter {
	formatter := currency.NewFormatter(currency.Locale{Language: string(l.language), Territory: l.region})
	formatter.MinDigits = minDigitCount
	return formatter
}
