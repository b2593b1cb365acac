// Package mail queues plain-text mail in the outbox and sends it by SMTP.
package mail

import (
	"context"

	"sunwright/server/internal/database"
	"sunwright/server/internal/outbox"
)

const topic outbox.Topic[Message] = "mail"

// Message is a plain-text mail to one address.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender delivers messages. An error means that the message should be sent again later.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Enqueue stores message, which is sent after tx commits.
func Enqueue(tx *database.Tx, message Message) error { return topic.Enqueue(tx, message) }

// NewOutboxHandler returns the handler that passes queued messages to sender.
func NewOutboxHandler(sender Sender) outbox.Handler { return topic.NewHandler(sender.Send) }
