package notifications_test

import (
	"encoding/json"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/database"
	"sunwright/server/internal/mail"
	"sunwright/server/internal/notifications"
	"sunwright/server/internal/testkit"
)

// digestTime is 07:00 UTC on a day after every test company was created.
var digestTime = time.Date(2099, time.March, 16, 7, 0, 0, 0, time.UTC)

// sendDigestsAt runs the job on a server instance of its own, whose clock reads now.
func sendDigestsAt(t *testing.T, now time.Time) {
	store, err := database.Open(database.Options{
		URL: testkit.DatabaseURL, Cipher: testkit.Store.Cipher(), Now: func() time.Time { return now },
	})
	require.NoError(t, err)
	require.NoError(t, errors.Join(notifications.SendDigests(t.Context(), store), store.Close()))
}

// listQueuedMail returns the messages to user that are in the outbox.
func listQueuedMail(t *testing.T, user *testkit.User) (messages []mail.Message) {
	var entries []struct{ Payload []byte }
	require.NoError(t, testkit.Store.QueryAllCompanies(t.Context()).Table("outbox").Where("topic = 'mail'").Scan(&entries).Error)
	email := user.GetRow("users", user.ID)["email"]
	for _, entry := range entries {
		payload, err := testkit.Store.Cipher().Decrypt(entry.Payload)
		require.NoError(t, err)
		var message mail.Message
		require.NoError(t, json.Unmarshal(payload, &message))
		if message.To == email {
			messages = append(messages, message)
		}
	}
	return messages
}

// getDigest runs the job and returns the user's one message.
func getDigest(t *testing.T, user *testkit.User) mail.Message {
	sendDigestsAt(t, digestTime)
	messages := listQueuedMail(t, user)
	require.Len(t, messages, 1)
	return messages[0]
}

// addDigestContent gives the company an overdue invoice and a low item, and gives user a task and a follow-up.
func (f fixture) addDigestContent(user *testkit.User) {
	f.AddTask(f.projectID, Row{"assignee_id": user.ID, "title": "Site survey", "due_date": "2099-03-16"})
	f.AddQuote(Row{"owner_id": user.ID, "follow_up_date": "2099-03-15"})
	f.AddItem(Row{"reorder_level": "12", "unit": "pcs"})
	f.Admin.Insert("invoices", Row{
		"customer_id": f.AddCustomer(), "lines": testkit.BuildQuoteLines("1000"), "status": "issued", "due_date": "2099-03-15",
	})
}
