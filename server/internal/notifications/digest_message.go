package notifications

import (
	"slices"
	"strings"

	"sunwright/server/internal/mail"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
	"sunwright/server/internal/translation"
)

const maxSectionLineCount = 15

// digestBuilder writes one user's part of a digestContent in their language.
type digestBuilder struct {
	*digestContent
	*translation.Localizer
	user *model.User
}

// buildDigest returns the user's daily digest. hasContent is false if there is nothing to report.
func buildDigest(content *digestContent, user *model.User) (message mail.Message, hasContent bool) {
	builder := digestBuilder{content, translation.NewLocalizer(translation.GetLanguageTag(user.Language)), user}
	sections := builder.formatSection("tasks", builder.listTaskLines()) +
		builder.formatSection("follow_ups", builder.listFollowUpLines()) +
		builder.formatSection("invoices", builder.listInvoiceLines()) +
		builder.formatSection("stock", builder.listStockLines())
	values := translation.Parameters{
		"Name": user.Name, "Company": content.company.Name, "Date": builder.FormatDate(content.today), "Sections": sections,
	}
	return mail.Message{
		To: user.Email, Subject: builder.TranslateWith("digest.subject", values), Text: builder.TranslateWith("digest.text", values),
	}, sections != ""
}

func (b digestBuilder) formatSection(name string, lines []string) string {
	if len(lines) == 0 {
		return ""
	}
	if omittedCount := len(lines) - maxSectionLineCount; omittedCount > 0 {
		lines = append(lines[:maxSectionLineCount], b.TranslateWith("digest.more", translation.Parameters{"OmittedCount": omittedCount}))
	}
	return b.Translate("digest."+name+".title") + "\n- " + strings.Join(lines, "\n- ") + "\n\n"
}

func (b digestBuilder) listTaskLines() (lines []string) {
	if policy.GetGrant(b.user.Role, "tasks").Read == "" {
		return nil
	}
	for _, task := range b.dueTasks {
		if slices.Contains(task.MemberIDs(), b.user.ID) {
			lines = append(lines, b.TranslateWith("digest.tasks.line", translation.Parameters{
				"Title": task.Title, "Project": b.names[task.ProjectID], "Due": b.formatDueDate(*task.DueDate),
			}))
		}
	}
	return lines
}

func (b digestBuilder) listFollowUpLines() (lines []string) {
	if policy.GetGrant(b.user.Role, "quotes").Read != policy.AllRows {
		return nil
	}
	for _, quote := range b.dueFollowUps {
		if quote.OwnerID != nil && *quote.OwnerID == b.user.ID {
			lines = append(lines, b.TranslateWith("digest.follow_ups.line", translation.Parameters{
				"Customer": b.names[quote.CustomerID], "Total": b.FormatMoney(quote.Total, b.company.Currency),
				"Due": b.formatDueDate(*quote.FollowUpDate),
			}))
		}
	}
	return lines
}

func (b digestBuilder) listInvoiceLines() (lines []string) {
	if !b.managesTable("invoices") {
		return nil
	}
	for _, invoice := range b.overdueInvoices {
		lines = append(lines, b.TranslateWith("digest.invoices.line", translation.Parameters{
			"Number": invoice.Number, "Customer": invoice.BillToName,
			"Balance": b.FormatMoney(invoice.Balance(), b.company.Currency), "Due": b.formatDueDate(*invoice.DueDate),
		}))
	}
	return lines
}

func (b digestBuilder) listStockLines() (lines []string) {
	if !b.managesTable("items") {
		return nil
	}
	for _, item := range b.lowItems {
		lines = append(lines, b.TranslateWith("digest.stock.line", translation.Parameters{
			"Name": item.Name, "OnHand": b.FormatQuantity(item.OnHand), "Unit": item.Unit, "Level": b.FormatQuantity(item.ReorderLevel),
		}))
	}
	return lines
}

func (b digestBuilder) managesTable(table string) bool {
	return policy.GetGrant(b.user.Role, table).Update == policy.AllRows
}

func (b digestBuilder) formatDueDate(date model.Date) string {
	if date == b.today {
		return b.Translate("digest.due_today")
	}
	return b.TranslateWith("digest.due_earlier", translation.Parameters{"Date": b.FormatDate(date)})
}
