package apitest

import (
	"encoding/json"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/zishang520/socket.io/clients/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

// socketTimeout only bounds a failing test; a passing one never waits for it.
const socketTimeout = 30 * time.Second

type testEvent struct {
	name    string
	payload any
}

// testSocket is a Socket.IO client that records every event.
type testSocket struct {
	t             *testing.T
	client        *socket.Socket
	connects      chan []any
	connectErrors chan []any
	disconnects   chan []any

	mutex  sync.Mutex
	events []testEvent
}

// connectSocket returns once the server has accepted the handshake.
func (c testClient) connectSocket() *testSocket {
	c.t.Helper()
	opened := c.startHandshake()
	receiveValue(c.t, opened.connects)
	return opened
}

// openTransport returns a client whose WebSocket is open. Left to Connect, opening races inside the
// Go client, which then misses its own open event, drops the reply or sends the handshake twice.
func (c testClient) openTransport() *socket.Socket {
	c.t.Helper()
	options := socket.DefaultOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetAuth(object{"token": c.token})
	options.SetAutoConnect(false)
	options.SetReconnection(false)
	for {
		openErrors := make(chan error, 1)
		manager := socket.NewManager(c.server.url, options).Open(func(err error) { openErrors <- err })
		// An engine that is already open may have reported it before Open subscribed.
		if manager.Engine().ReadyState() != "open" {
			require.NoError(c.t, receiveValue(c.t, openErrors))
			return manager.Socket("/", options)
		}
		manager.Engine().Close()
	}
}

func (c testClient) startHandshake() *testSocket {
	c.t.Helper()
	client := c.openTransport()
	opened := &testSocket{t: c.t, client: client}
	opened.connects = opened.subscribeOnce("connect")
	opened.connectErrors = opened.subscribeOnce("connect_error")
	opened.disconnects = opened.subscribeOnce("disconnect")
	client.OnAny(func(args ...any) {
		opened.mutex.Lock()
		defer opened.mutex.Unlock()
		opened.events = append(opened.events, testEvent{name: args[0].(string), payload: args[1]})
	})
	client.Connect()
	c.t.Cleanup(func() { client.Disconnect() })
	return opened
}

func (s *testSocket) subscribeOnce(name types.EventName) chan []any {
	channel := make(chan []any, 1)
	require.NoError(s.t, s.client.Once(name, func(args ...any) { channel <- args }))
	return channel
}

// emitEvent sends a client event and returns the server's acknowledgement.
func (s *testSocket) emitEvent(name string, conversationID uuid.UUID) []any {
	s.t.Helper()
	replies := make(chan []any, 1)
	s.client.EmitWithAck(name, object{"conversationId": conversationID})(func(args []any, _ error) { replies <- args })
	return receiveValue(s.t, replies)
}

// takeEvents removes and returns every event of the requests that have completed. The server
// queues events before it responds, so they all precede the acknowledgement requested here.
func (s *testSocket) takeEvents() []testEvent {
	s.t.Helper()
	s.emitEvent("conversation:leave", uuid.New())
	s.mutex.Lock()
	defer s.mutex.Unlock()
	events := s.events
	s.events = nil
	for _, event := range events {
		schema := contract.Components.Schemas["ServerEvents"].Value.Properties[event.name]
		require.NotNil(s.t, schema, "event is not in the contract: name=%s", event.name)
		require.NoError(s.t, schema.Value.VisitJSON(event.payload), event.name)
	}
	return events
}

func (s *testSocket) takeEventNames() []string {
	s.t.Helper()
	return mapList(s.takeEvents(), func(event testEvent) string { return event.name })
}

// takePayloads is takeEvents, reduced to the payloads of the events called name.
func takePayloads[T any](s *testSocket, name string) []T {
	s.t.Helper()
	var payloads []T
	for _, event := range s.takeEvents() {
		if event.name != name {
			continue
		}
		content, err := json.Marshal(event.payload)
		require.NoError(s.t, err)
		var payload T
		require.NoError(s.t, json.Unmarshal(content, &payload))
		payloads = append(payloads, payload)
	}
	return payloads
}

func (s *testSocket) waitUntilDisconnected() {
	s.t.Helper()
	receiveValue(s.t, s.disconnects)
}

func receiveValue[T any](t *testing.T, channel <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(socketTimeout):
		t.Fatalf("channel received no value: timeout=%s", socketTimeout)
	}
	return value
}
