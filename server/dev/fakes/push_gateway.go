package fakes

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// PushGateway implements service.PushGateway. It records tokens and pushes in memory.
type PushGateway struct {
	mutex  sync.Mutex
	tokens []model.PushToken
	pushes []model.Push
}

// Register implements service.PushGateway.
func (g *PushGateway) Register(_ context.Context, token model.PushToken) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.tokens = append(g.tokens, token)
	return nil
}

// Send implements service.PushGateway.
func (g *PushGateway) Send(_ context.Context, pushes []model.Push) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.pushes = append(g.pushes, pushes...)
	return nil
}

// ListTokens returns the registered tokens, oldest first.
func (g *PushGateway) ListTokens() []model.PushToken {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.tokens)
}

// ListPushes returns the pushes sent to a user, oldest first.
func (g *PushGateway) ListPushes(userID uuid.UUID) []model.Push {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(g.pushes), func(push model.Push) bool { return !push.RecipientIDs.Contains(userID) })
}
