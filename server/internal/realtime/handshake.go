package realtime

import (
	"context"

	"github.com/zishang520/socket.io/servers/socket/v3"
)

// deferEarlyPackets makes a client's first packet after the handshake wait until its socket is
// registered. Socket.IO confirms the handshake before it registers the socket, and closes the
// transport if an event arrives in between.
func (h *Hub) deferEarlyPackets() error {
	h.server.Use(func(client *socket.Socket, next func(*socket.ExtendedError)) {
		// The timeout covers a transport that closes before the registration.
		registration, finishRegistration := context.WithTimeout(context.Background(), queryTimeout)
		client.SetData(finishRegistration)
		if err := client.Conn().Once("packet", func(...any) { <-registration.Done() }); err != nil {
			h.logger.Error("defer early packets", "error", err)
		}
		next(nil)
	})
	return h.server.On("connection", func(args ...any) {
		args[0].(*socket.Socket).Data().(context.CancelFunc)()
	})
}
