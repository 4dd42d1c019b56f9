// Package realtime delivers events to connected devices over Socket.IO.
package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/parsers/socket/v3/parser"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
)

const (
	// maxPacketBytes bounds what a client may send: a token or a conversation id.
	maxPacketBytes = 4096

	pingInterval = 20 * time.Second
	// pingTimeout must exceed pingInterval. Socket.IO starts the timeout after it sends a ping, so an
	// immediate pong can fail to cancel it. The next ping then does, before it closes the socket.
	pingTimeout = 25 * time.Second
)

// Hub tracks this process's sockets by user, and implements service.EventPublisher for them.
type Hub struct {
	server *socket.Server
	logger *slog.Logger

	// Socket.IO's shared rooms are not used: a join can race with the deletion of an empty room.
	mutex             sync.RWMutex
	connectionsByUser map[uuid.UUID][]*connection
}

// NewHub returns a hub without connections. Browsers of another origin can connect only if
// isOriginAllowed is not nil and accepts it.
func NewHub(logger *slog.Logger, isOriginAllowed func(origin string) bool) *Hub {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetMaxHttpBufferSize(maxPacketBytes)
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetServeClient(false)
	if isOriginAllowed != nil {
		options.SetCors(&types.Cors{Origin: isOriginAllowed})
	}
	return &Hub{server: socket.NewServer(nil, options), logger: logger, connectionsByUser: map[uuid.UUID][]*connection{}}
}

// PublishEvents implements service.EventPublisher. Each event is encoded once for all its recipients.
func (h *Hub) PublishEvents(ctx context.Context, events []model.Event) {
	for _, event := range events {
		if err := h.emitEvent(event); err != nil {
			h.logger.ErrorContext(ctx, "publish event", "event", event.Name, "error", err)
		}
	}
}

// DisconnectSessions implements service.EventPublisher.
func (h *Hub) DisconnectSessions(_ context.Context, sessionIDs model.IDList) {
	for _, connection := range h.findSessionConnections(sessionIDs) {
		h.removeConnection(connection)
		connection.socket.Disconnect(true)
	}
}

// ListSessionIDs returns the session of each connected socket.
func (h *Hub) ListSessionIDs() model.IDList {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var sessionIDs model.IDList
	for _, connections := range h.connectionsByUser {
		for _, connection := range connections {
			sessionIDs = append(sessionIDs, connection.session.ID)
		}
	}
	return sessionIDs
}

// Close closes every socket. Clients reconnect by themselves.
func (h *Hub) Close() {
	h.server.Close(nil)
}

// emitEvent writes to each socket itself, because a Socket.IO broadcast allocates a frame buffer per socket.
func (h *Hub) emitEvent(event model.Event) error {
	clients := h.findClients(event)
	if len(clients) == 0 {
		return nil
	}
	payload, err := openapi.MarshalEventPayload(event.Payload)
	if err != nil {
		return err
	}
	// Socket.IO's encoder would parse the payload again, and its client would copy it for each socket.
	packet := fmt.Sprintf("%d[%q,%s]", parser.EVENT, event.Name, []byte(payload))
	for _, client := range clients {
		client.Conn().Write(strings.NewReader(packet), nil, nil)
	}
	return nil
}

// findClients returns the client of each socket that receives event.
func (h *Hub) findClients(event model.Event) []*socket.Client {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	clients := make([]*socket.Client, 0, len(event.RecipientIDs))
	for _, userID := range event.RecipientIDs.Deduplicate() {
		for _, connection := range h.connectionsByUser[userID] {
			if connection.socket.Connected() && connection.isAddressedBy(event) {
				clients = append(clients, connection.socket.Client())
			}
		}
	}
	return clients
}

func (h *Hub) findSessionConnections(sessionIDs model.IDList) []*connection {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var matches []*connection
	for _, connections := range h.connectionsByUser {
		for _, connection := range connections {
			if sessionIDs.Contains(connection.session.ID) {
				matches = append(matches, connection)
			}
		}
	}
	return matches
}

func (h *Hub) addConnection(added *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.connectionsByUser[added.session.UserID] = append(h.connectionsByUser[added.session.UserID], added)
}

// removeConnection is idempotent, because a socket can report its end more than once.
func (h *Hub) removeConnection(removed *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.session.UserID
	h.connectionsByUser[userID] = slices.DeleteFunc(h.connectionsByUser[userID], func(other *connection) bool { return other == removed })
	if len(h.connectionsByUser[userID]) == 0 {
		delete(h.connectionsByUser, userID)
	}
}
