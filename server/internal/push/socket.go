// Package push implements service.PushGateway.
package push

import (
	"context"

	"baton/server/internal/model"
	"baton/server/internal/service"
	"baton/server/internal/store"
)

// SocketGateway delivers pushes to the registered installations that are connected.
type SocketGateway struct {
	database *store.Database
	events   service.EventPublisher
}

// NewSocketGateway returns a gateway that keeps its tokens in database.
func NewSocketGateway(database *store.Database, events service.EventPublisher) *SocketGateway {
	return &SocketGateway{database: database, events: events}
}

// Register implements service.PushGateway. The token is deleted with its session.
func (g *SocketGateway) Register(ctx context.Context, token model.PushToken) error {
	return g.database.WithContext(ctx).SavePushToken(token)
}

// Send implements service.PushGateway.
func (g *SocketGateway) Send(ctx context.Context, pushes []model.Push) error {
	var events []model.Event
	for _, push := range pushes {
		// An event without SessionIDs would reach every session.
		if len(push.SessionIDs) > 0 {
			events = append(events, model.Event{Name: model.EventNotificationNew, RecipientIDs: push.RecipientIDs, SessionIDs: push.SessionIDs, Payload: push})
		}
	}
	if len(events) > 0 {
		g.events.PublishEvents(ctx, events)
	}
	return nil
}
