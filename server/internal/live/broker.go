// Package live tells connected devices which tables have changed, across instances, through Redis pub/sub.
package live

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"sunwright/server/api"
)

const (
	channelName      = "sunwright:live"
	publishQueueSize = 4096
	resubscribeDelay = time.Second
)

// event describes one committed transaction.
type event struct {
	CompanyID string            `json:"company_id"`
	Messages  []api.LiveMessage `json:"messages"`
}

// Broker carries events from the instance that commits a write to the hubs of all instances.
type Broker struct {
	client       *redis.Client
	publishQueue chan event
}

// NewBroker returns a Broker for redisURL. Redis need not be reachable yet.
func NewBroker(redisURL string) (*Broker, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error would print the URL's password.
		return nil, errors.New("the Redis URL must have the form redis[s]://[user:password@]host[:port][/database]")
	}
	return &Broker{client: redis.NewClient(options), publishQueue: make(chan event, publishQueueSize)}, nil
}

// Close disconnects from Redis.
func (b *Broker) Close() error { return b.client.Close() }

// Publish queues messages and never blocks. The queue fills only while Redis is down, when devices poll.
func (b *Broker) Publish(companyID string, messages []api.LiveMessage) {
	select {
	case b.publishQueue <- event{CompanyID: companyID, Messages: messages}:
	default:
	}
}

// SendEvents publishes the queued events until ctx ends.
func (b *Broker) SendEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case queued := <-b.publishQueue:
			if err := b.sendEvent(ctx, queued); err != nil && ctx.Err() == nil {
				slog.Warn("live event was not published", "error", err)
			}
		}
	}
}

func (b *Broker) sendEvent(ctx context.Context, queued event) error {
	payload, err := json.Marshal(queued)
	if err != nil {
		return err
	}
	return b.client.Publish(ctx, channelName, payload).Err()
}

// ReceiveEvents passes events to hub until ctx ends. The hub holds sockets only while the subscription works.
func (b *Broker) ReceiveEvents(ctx context.Context, hub *Hub) {
	for {
		err := b.runSubscription(ctx, hub)
		hub.disable()
		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
			slog.Warn("live subscription failed", "error", err)
		}
	}
}

func (b *Broker) runSubscription(ctx context.Context, hub *Hub) error {
	subscription := b.client.Subscribe(ctx, channelName)
	defer subscription.Close()
	// A blocked receive ignores the cancellation of its context.
	stopWatching := context.AfterFunc(ctx, func() { subscription.Close() })
	defer stopWatching()
	if _, err := subscription.Receive(ctx); err != nil { // The first reply confirms the subscription.
		return err
	}
	hub.enable()
	for {
		message, err := subscription.ReceiveMessage(ctx)
		if err != nil {
			return err
		}
		var received event
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			return err
		}
		hub.broadcast(received)
	}
}
