// Package mailbox is the mail sink of development and tests.
package mailbox

import (
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"sync"

	"sunwright/server/internal/mail"
)

// Mailbox is a mail.Sender that keeps its messages in memory. The zero value is empty.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ListMessages returns the messages to recipient, or to anyone if recipient is empty, newest first.
func (m *Mailbox) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []mail.Message{}
	for _, message := range slices.Backward(m.messages) {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			matches = append(matches, message)
		}
	}
	return matches
}

// ServeHTTP lists the messages to the query parameter "to" as JSON.
func (m *Mailbox) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Type", "application/json; charset=utf-8")
	encoder := json.NewEncoder(writer)
	encoder.SetIndent("", "  ")
	_ = encoder.Encode(m.ListMessages(request.URL.Query().Get("to"))) // It fails only if the client has disconnected.
}
