package identity

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/mail"
	"sunwright/server/internal/model"
	"sunwright/server/internal/translation"
)

// mailCode issues a code of purpose and queues its mail. A recipient with no language gets the actor's.
// The mail names serverAddress unless it is nil.
func (s *Service) mailCode(tx *database.Tx, recipient *model.User, purpose codePurpose, serverAddress *string) error {
	code, err := s.issueCode(tx, recipient.ID, purpose)
	if err != nil {
		return err
	}
	company, err := tx.GetCompany()
	if err != nil {
		return err
	}
	sender, err := database.Get[*model.User](tx, tx.Actor.UserID)
	if err != nil {
		return err
	}
	localizer := translation.NewLocalizer(translation.GetLanguageTag(recipient.Language), translation.GetLanguageTag(sender.Language))
	parameters := translation.Parameters{
		"Name": recipient.Name, "Email": recipient.Email, "Sender": sender.Name, "Company": company.Name, "Code": code,
		"ServerAddress": serverAddress,
	}
	return mail.Enqueue(tx, mail.Message{
		To:      recipient.Email,
		Subject: localizer.TranslateWith("accounts."+purpose.name+".subject", parameters),
		Text:    localizer.TranslateWith("accounts."+purpose.name+".text", parameters),
	})
}
