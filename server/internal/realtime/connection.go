package realtime

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

const (
	queryTimeout = 10 * time.Second
	maxRoomCount = 1000
	// maxPendingBytes bounds a socket's unsent events. One that holds a doc can exceed a megabyte.
	maxPendingBytes = 16 << 20
)

// connection is one authenticated socket.
type connection struct {
	socket  *socket.Socket
	session model.Session
	// roomIDs holds the conversations whose typing events the client requested. A room grants no
	// access, because those events are also addressed to the current participants.
	roomIDs *types.Set[uuid.UUID]
}

// NewHandler returns the Socket.IO endpoint. A client sends its session token as auth.token.
func (h *Hub) NewHandler(services *service.Services) (http.Handler, error) {
	h.server.Use(func(client *socket.Socket, next func(*socket.ExtendedError)) {
		err := h.openConnection(services, client)
		if err == nil {
			next(nil)
			return
		}
		refusal, isRefusal := model.GetRefusal(err)
		if !isRefusal {
			h.logger.Error("open socket", "error", err)
			// A client retries after a closed transport, but not after a refused handshake.
			client.Conn().Close(true)
		}
		next(socket.NewExtendedError(string(refusal.Code), openapi.ConvertError(refusal)))
	})
	// DisconnectSessions cannot close a socket during its handshake, so the session is checked again after it.
	err := h.server.On("connection", func(args ...any) {
		client := args[0].(*socket.Socket)
		if _, err := authenticateSocket(services, client); err != nil {
			client.Conn().Close(true)
		}
	})
	return h.server.ServeHandler(nil), errors.Join(err, h.deferEarlyPackets())
}

func authenticateSocket(services *service.Services, client *socket.Socket) (model.Session, error) {
	token, _ := client.Handshake().Auth["token"].(string)
	return services.Accounts.Authenticate(token)
}

// openConnection runs before the handshake is confirmed, so the client misses no event after it.
func (h *Hub) openConnection(services *service.Services, client *socket.Socket) error {
	session, err := authenticateSocket(services, client)
	if err != nil {
		return err
	}
	opened := &connection{socket: client, session: session, roomIDs: types.NewSet[uuid.UUID]()}
	transport := client.Conn()
	removeConnection := func(...any) { h.removeConnection(opened) }
	sendTyping := func(conversationID uuid.UUID) error {
		ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
		defer cancel()
		return services.Conversations.SendTyping(ctx, session.UserID, conversationID)
	}
	h.addConnection(opened)
	err = errors.Join(
		transport.On("close", removeConnection),
		client.On("disconnect", removeConnection),
		client.On("conversation:join", h.buildListener(opened.joinRoom)),
		client.On("conversation:leave", h.buildListener(opened.leaveRoom)),
		client.On("typing", h.buildListener(sendTyping)),
		limitPendingBytes(client),
	)
	if err != nil || transport.ReadyState() != "open" {
		removeConnection()
	}
	return err
}

// limitPendingBytes closes a client that stops reading, whose send buffer would otherwise grow without bound.
func limitPendingBytes(client *socket.Socket) error {
	transport := client.Conn()
	var pendingBytes atomic.Int64
	return errors.Join(
		transport.On("flush", func(...any) { pendingBytes.Store(0) }),
		transport.On("packetCreate", func(args ...any) {
			content, hasContent := args[0].(*packet.Packet).Data.(interface{ Len() int })
			if hasContent && pendingBytes.Add(int64(content.Len())) > maxPendingBytes {
				go transport.Close(true)
			}
		}),
	)
}

// buildListener adapts the handler of a client event whose payload is a ConversationReference.
// If the client requests an acknowledgement, it receives the refusal, or no argument on success.
func (h *Hub) buildListener(handle func(conversationID uuid.UUID) error) types.EventListener {
	return func(args ...any) {
		if len(args) == 0 {
			return
		}
		conversationID, err := parseConversationID(args[0])
		if err == nil {
			err = handle(conversationID)
		}
		reply := []any{}
		if err != nil {
			refusal, isRefusal := model.GetRefusal(err)
			if !isRefusal {
				h.logger.Error("handle client event", "error", err)
			}
			reply = append(reply, openapi.ConvertError(refusal))
		}
		if acknowledge, ok := args[len(args)-1].(socket.Ack); ok {
			acknowledge(reply, nil)
		}
	}
}

func parseConversationID(payload any) (uuid.UUID, error) {
	fields, _ := payload.(map[string]any)
	text, _ := fields["conversationId"].(string)
	conversationID, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, model.NewFieldError(model.CodeInvalidRequest, "conversationId", "conversationId must be a UUID")
	}
	return conversationID, nil
}

// isAddressedBy reports whether a recipient's event goes to this one of their sockets.
func (c *connection) isAddressedBy(event model.Event) bool {
	return (event.RoomID == nil || c.roomIDs.Has(*event.RoomID)) && (event.SessionIDs == nil || event.SessionIDs.Contains(c.session.ID))
}

func (c *connection) joinRoom(conversationID uuid.UUID) error {
	if c.roomIDs.Len() >= maxRoomCount {
		return model.NewError(model.CodeInvalidRequest, "a socket can join at most %d conversations", maxRoomCount)
	}
	c.roomIDs.Add(conversationID)
	return nil
}

func (c *connection) leaveRoom(conversationID uuid.UUID) error {
	c.roomIDs.Delete(conversationID)
	return nil
}
