// Package outbox stores side effects in the transaction that causes them, and runs each at least once after commit.
package outbox

import (
	"context"
	"encoding/json"

	"sunwright/server/internal/database"
)

// Topic names a kind of side effect whose payload has type T.
type Topic[T any] string

// Handler runs the entries of one topic.
type Handler struct {
	topic  string
	handle func(ctx context.Context, encodedPayload []byte) error
}

// Enqueue stores payload, encrypted. It is handled only if tx commits.
func (t Topic[T]) Enqueue(tx *database.Tx, payload T) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	return tx.Execute("INSERT INTO outbox (topic, payload) VALUES (?, ?)", string(t), tx.Cipher().Encrypt(encodedPayload))
}

// NewHandler returns a Handler that passes the topic's payloads to handle. An error from handle causes a retry.
func (t Topic[T]) NewHandler(handle func(ctx context.Context, payload T) error) Handler {
	return Handler{
		topic: string(t),
		handle: func(ctx context.Context, encodedPayload []byte) error {
			var payload T
			if err := json.Unmarshal(encodedPayload, &payload); err != nil {
				return err
			}
			return handle(ctx, payload)
		},
	}
}
