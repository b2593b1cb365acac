// Package translation holds the texts of mail and PDFs, and formats dates, numbers and money for a region.
// Each topic has one file per language, messages/<topic>.<language>.json, with its keys nested under the topic's name.
package translation

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"
	"slices"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"sunwright/server/api"
)

//go:embed messages/*.json
var messageFiles embed.FS

var bundle = loadBundle()

// loadBundle panics on a malformed message file, which is a build defect.
func loadBundle() *i18n.Bundle {
	result := i18n.NewBundle(language.English)
	paths, _ := fs.Glob(messageFiles, "messages/*.json") // Glob fails only on a malformed pattern.
	for _, path := range paths {
		if _, err := result.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
	}
	return result
}

// Parameters are the values of a message's {{.Name}} placeholders.
// "Count", an integer or a decimal string, also selects the plural form.
type Parameters map[string]any

// Localizer produces text in one language, with the formats of one region.
type Localizer struct {
	messages *i18n.Localizer
	language api.Language
	region   string
}

// NewLocalizer returns a Localizer for BCP 47 tags in order of preference; empty and malformed tags are skipped.
// Its language is the first supported one, or English. Its region is the first one that a tag names.
func NewLocalizer(tags ...string) *Localizer {
	localizer := &Localizer{language: api.LanguageEn}
	for _, text := range slices.Backward(tags) {
		tag, err := language.Parse(text)
		if err != nil {
			continue
		}
		base, _, region := tag.Raw()
		if candidate := api.Language(base.String()); candidate.Valid() {
			localizer.language = candidate
		}
		if region != (language.Region{}) {
			localizer.region = region.String()
		}
	}
	localizer.messages = i18n.NewLocalizer(bundle, string(localizer.language))
	return localizer
}

// GetLanguageTag returns the tag of a user's optional language, or the empty string.
func GetLanguageTag(userLanguage *api.Language) string {
	if userLanguage == nil {
		return ""
	}
	return string(*userLanguage)
}

// Language returns the language of the localizer's messages.
func (l *Localizer) Language() api.Language { return l.language }

// Translate returns the message with the dotted key, such as "documents.invoice.title".
func (l *Localizer) Translate(key string) string { return l.TranslateWith(key, nil) }

// TranslateWith returns the message with parameters inserted as plain text. It logs and returns an unknown key.
func (l *Localizer) TranslateWith(key string, parameters Parameters) string {
	text, err := l.messages.Localize(&i18n.LocalizeConfig{
		MessageID: key, TemplateData: parameters, PluralCount: parameters["Count"],
	})
	if err != nil {
		slog.Error("translate message", "key", key, "language", l.language, "error", err)
		return key
	}
	return text
}
