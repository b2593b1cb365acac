package translation_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/translation"
)

var placeholderPattern = regexp.MustCompile(`{{\.\w+}}`)

// readPlaceholders maps each key of a message file to its sorted placeholders.
func readPlaceholders(t *testing.T, path string) map[string][]string {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	file, err := i18n.ParseMessageFileBytes(content, path, map[string]i18n.UnmarshalFunc{"json": json.Unmarshal})
	require.NoError(t, err)
	placeholders := map[string][]string{}
	for _, message := range file.Messages {
		placeholders[message.ID] = slices.Compact(slices.Sorted(slices.Values(placeholderPattern.FindAllString(message.Other, -1))))
	}
	return placeholders
}

func TestEveryLanguageHasEveryKeyAndPlaceholder(t *testing.T) {
	englishPaths, err := filepath.Glob("messages/*.en.json")
	require.NoError(t, err)
	require.NotEmpty(t, englishPaths)
	for _, englishPath := range englishPaths {
		expected := readPlaceholders(t, englishPath)
		for _, suffix := range []string{".es.json", ".fr.json"} {
			path := strings.TrimSuffix(englishPath, ".en.json") + suffix
			require.Equal(t, expected, readPlaceholders(t, path), path)
		}
	}
}

func TestLanguageIsTheFirstSupportedOne(t *testing.T) {
	actual := translation.NewLocalizer("", "not a tag", "de-DE", "fr", "es").Translate("documents.invoice.title")
	require.Equal(t, "Facture", actual)
}

func TestLanguageDefaultsToEnglish(t *testing.T) {
	require.Equal(t, api.LanguageEn, translation.NewLocalizer("ja-JP").Language())
}

func TestDateFollowsLanguageAndRegion(t *testing.T) {
	for tag, expected := range map[string]string{
		"en": "Jan 5, 2027", "en-AU": "5 Jan 2027", "es-MX": "5 ene. 2027", "fr-CA": "5 janv. 2027",
	} {
		require.Equal(t, expected, translation.NewLocalizer(tag).FormatDate("2027-01-05"), tag)
	}
}

func TestMoneyFollowsLanguageAndRegion(t *testing.T) {
	amount := model.NewMoney(decimal.NewFromInt(-12500))
	for tag, expected := range map[string]string{
		"en-IE": "-€12,500.00", "es-ES": "-12.500,00\u00a0€", "fr": "-12\u202f500,00\u00a0€",
	} {
		require.Equal(t, expected, translation.NewLocalizer(tag).FormatMoney(amount, "EUR"), tag)
	}
}

func TestUnsupportedLanguageKeepsItsRegion(t *testing.T) {
	require.Equal(t, "1.250,5", translation.NewLocalizer("nl-NL").FormatQuantity(decimal.RequireFromString("1250.500")))
}

func TestUnitPriceKeepsItsDecimals(t *testing.T) {
	require.Equal(t, "$0.1212", translation.NewLocalizer().FormatPrice(decimal.RequireFromString("0.1212"), "USD"))
}

func TestUnknownCurrencyPrintsItsCode(t *testing.T) {
	require.Equal(t, "5.00\u00a0ZZZ", translation.NewLocalizer().FormatPrice(decimal.NewFromInt(5), "ZZZ"))
}
