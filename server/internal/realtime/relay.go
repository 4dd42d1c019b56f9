package realtime

import (
	"context"
	"encoding/json"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/vmihailenco/msgpack/v5"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
)

// maxQueuedEnvelopes bounds memory use while Redis is unreachable.
const maxQueuedEnvelopes = 10_000

// envelope is what one server tells the others.
type envelope struct {
	EndedSessionIDs model.IDList
	Events          []relayedEvent
}

// relayedEvent holds an event apart from its payload, which is encoded already.
type relayedEvent struct {
	Event   model.Event
	Payload json.RawMessage
}

// Relay implements service.EventPublisher for several servers. It delivers to this server's
// sockets directly and to the others through Redis, for which no write waits.
type Relay struct {
	hub         *Hub
	redisClient *redis.Client
	channel     string
	// serverID prefixes what this server publishes, so that it skips its own envelopes undecoded.
	serverID string
	outgoing chan envelope
}

// NewRelay returns a relay among the servers that share channel.
func NewRelay(hub *Hub, redisClient *redis.Client, channel string) *Relay {
	return &Relay{hub: hub, redisClient: redisClient, channel: channel, serverID: uuid.NewString(), outgoing: make(chan envelope, maxQueuedEnvelopes)}
}

// PublishEvents implements service.EventPublisher.
func (r *Relay) PublishEvents(ctx context.Context, events []model.Event) {
	var message envelope
	for _, event := range events {
		payload, err := openapi.MarshalEventPayload(event.Payload)
		if err != nil {
			r.hub.logger.ErrorContext(ctx, "encode event", "event", event.Name, "error", err)
			continue
		}
		event.Payload = nil
		message.Events = append(message.Events, relayedEvent{Event: event, Payload: payload})
	}
	r.broadcastEnvelope(ctx, message)
}

// DisconnectSessions implements service.EventPublisher.
func (r *Relay) DisconnectSessions(ctx context.Context, sessionIDs model.IDList) {
	r.broadcastEnvelope(ctx, envelope{EndedSessionIDs: sessionIDs})
}

func (r *Relay) broadcastEnvelope(ctx context.Context, message envelope) {
	r.deliverEnvelope(ctx, message)
	select {
	case r.outgoing <- message:
	default:
		r.hub.logger.WarnContext(ctx, "relay queue is full", "dropped_events", len(message.Events))
	}
}

func (r *Relay) deliverEnvelope(ctx context.Context, message envelope) {
	if len(message.EndedSessionIDs) > 0 {
		r.hub.DisconnectSessions(ctx, message.EndedSessionIDs)
	}
	events := make([]model.Event, len(message.Events))
	for index, relayed := range message.Events {
		events[index] = relayed.Event
		events[index].Payload = relayed.Payload
	}
	r.hub.PublishEvents(ctx, events)
}

// SendEnvelopes publishes this server's envelopes until ctx ends, merging those that are waiting.
func (r *Relay) SendEnvelopes(ctx context.Context) {
	const maxMergedEventCount = 200
	// mergeWindow follows each publication, so that a busy server publishes less often.
	const mergeWindow = 2 * time.Millisecond
	for {
		select {
		case <-ctx.Done():
			return
		case merged := <-r.outgoing:
			for len(r.outgoing) > 0 && len(merged.Events) < maxMergedEventCount {
				next := <-r.outgoing
				merged.Events = append(merged.Events, next.Events...)
				merged.EndedSessionIDs = append(merged.EndedSessionIDs, next.EndedSessionIDs...)
			}
			if err := r.publishEnvelope(ctx, merged); err != nil && ctx.Err() == nil {
				r.hub.logger.WarnContext(ctx, "publish to Redis", "dropped_events", len(merged.Events), "error", err)
			}
			if len(merged.Events) < maxMergedEventCount {
				time.Sleep(mergeWindow)
			}
		}
	}
}

func (r *Relay) publishEnvelope(ctx context.Context, message envelope) error {
	content, err := msgpack.Marshal(message)
	if err != nil {
		return err
	}
	return r.redisClient.Publish(ctx, r.channel, r.serverID+" "+string(content)).Err()
}

// ReceiveEnvelopes delivers the other servers' envelopes until ctx ends. go-redis resubscribes by itself.
func (r *Relay) ReceiveEnvelopes(ctx context.Context) {
	subscription := r.redisClient.Subscribe(ctx, r.channel)
	context.AfterFunc(ctx, func() {
		if err := subscription.Close(); err != nil {
			r.hub.logger.Warn("close Redis subscription", "error", err)
		}
	})
	for published := range subscription.Channel(redis.WithChannelSize(maxQueuedEnvelopes)) {
		serverID, content, _ := strings.Cut(published.Payload, " ")
		if serverID == r.serverID {
			continue
		}
		var message envelope
		if err := msgpack.Unmarshal([]byte(content), &message); err != nil {
			r.hub.logger.ErrorContext(ctx, "decode envelope", "error", err)
		} else {
			r.deliverEnvelope(ctx, message)
		}
	}
}
