package apitest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
	"baton/server/internal/realtime"
)

func TestHandshakeRequiresASession(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)

	for _, token := range []string{"", "unknown"} {
		refusal := receiveValue(t, server.newClient(token).startHandshake().connectErrors)

		assert.EqualError(t, refusal[0].(error), "unauthenticated")
	}
}

func TestTypingReachesTheOtherParticipantsInTheRoom(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	typist, subscriber, formerSubscriber, nonParticipant := team.ana.connectSocket(), team.ben.connectSocket(), team.cai.connectSocket(), team.dee.connectSocket()
	for _, socket := range []*testSocket{typist, subscriber, formerSubscriber, nonParticipant} {
		socket.emitEvent("conversation:join", groupID)
	}
	formerSubscriber.emitEvent("conversation:leave", groupID)

	typist.emitEvent("typing", groupID)

	assert.Equal(t, []openapi.TypingEvent{{ConversationID: groupID, UserID: team.ana.id}}, takePayloads[openapi.TypingEvent](subscriber, "typing"))
	for _, socket := range []*testSocket{typist, formerSubscriber, nonParticipant} {
		assert.Empty(t, socket.takeEvents())
	}
}

func TestNonParticipantCannotSendTyping(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ben.createDirectChat(team.cai)
	subscriber := team.ben.connectSocket()
	subscriber.emitEvent("conversation:join", chatID)

	reply := team.ana.connectSocket().emitEvent("typing", chatID)

	assert.Equal(t, "not_participant", reply[0].(object)["code"])
	assert.Empty(t, subscriber.takeEvents())
}

// dialWebSocket opens the transport without a Socket.IO client, which would read from it continuously.
func dialWebSocket(serverURL, origin string) (*websocket.Conn, error) {
	address := strings.Replace(serverURL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, _, err := new(websocket.Dialer).Dial(address, http.Header{"Origin": {origin}}) //nolint:bodyclose // Dial buffers the body.
	return connection, err
}

func TestSocketAcceptsOnlyTheServersOwnOrigin(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)

	_, foreignErr := dialWebSocket(server.url, "http://localhost:8082")
	own, ownErr := dialWebSocket(server.url, server.url)

	require.ErrorIs(t, foreignErr, websocket.ErrBadHandshake)
	require.NoError(t, ownErr)
	assert.NoError(t, own.Close())
}

func TestPingTimeoutExceedsThePingInterval(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	connection, err := dialWebSocket(server.url, server.url)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })

	_, openPacket, err := connection.ReadMessage()

	require.NoError(t, err)
	var settings struct{ PingInterval, PingTimeout int }
	require.NoError(t, json.Unmarshal(openPacket[1:], &settings))
	assert.Greater(t, settings.PingTimeout, settings.PingInterval)
}

func TestClientThatStopsReadingIsDisconnected(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana, hub := server.createUser("Ana"), realtime.NewHub(server.options.Logger, nil)
	handler, err := hub.NewHandler(server.app.Services)
	require.NoError(t, err)
	hubServer := httptest.NewServer(handler)
	t.Cleanup(hubServer.Close)
	connection, err := dialWebSocket(hubServer.URL, hubServer.URL)
	require.NoError(t, err)
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(`40{"token":"`+ana.token+`"}`)))
	for _, packetName := range []string{"open", "connect"} {
		_, _, err := connection.ReadMessage()
		require.NoError(t, err, packetName)
	}
	event := model.Event{Name: model.EventMessageNew, RecipientIDs: model.IDList{ana.id}, Payload: model.Message{Body: strings.Repeat("a", 500_000)}}

	hub.PublishEvents(t.Context(), slices.Repeat([]model.Event{event}, 120))

	require.NoError(t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	_, err = io.Copy(io.Discard, connection.NetConn())
	require.NoError(t, err, "the stream must end before the read deadline")
	assert.NoError(t, connection.Close())
}

func TestEventSentImmediatelyAfterTheHandshakeIsAcknowledged(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createUser("Ana")

	for range 200 {
		connection := ana.openRawSocket()
		require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(`421["conversation:join",{"conversationId":"`+ana.id.String()+`"}]`)))

		_, reply, err := connection.ReadMessage()

		require.NoError(t, err)
		require.Equal(t, "431[]", string(reply))
	}
}
