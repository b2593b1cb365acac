package mailbox_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/dev/mailbox"
	"sunwright/server/internal/mail"
)

func TestMailboxServesARecipientsMessagesNewestFirst(t *testing.T) {
	var mailSink mailbox.Mailbox
	for _, message := range []mail.Message{
		{To: "ana@example.com", Subject: "First"}, {To: "theo@example.com"}, {To: "ana@example.com", Subject: "Second"},
	} {
		require.NoError(t, mailSink.Send(t.Context(), message))
	}
	response := httptest.NewRecorder()
	mailSink.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/dev/mailbox?to=Ana@example.com", nil))
	expected := `[{"to": "ana@example.com", "subject": "Second", "text": ""}, {"to": "ana@example.com", "subject": "First", "text": ""}]`
	require.JSONEq(t, expected, response.Body.String())
}
