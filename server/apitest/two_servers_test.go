package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/app"
	"baton/server/internal/openapi"
)

// createSplitPair returns two members, each a client of a different server.
func createSplitPair(t *testing.T) (admin, member *testUser) {
	t.Helper()
	server := startRedisServer(t)
	admin = server.createAdmin("Ada", "Ops")
	return admin, admin.createMember("Ben").connectTo(server.startSubscribedSibling())
}

func TestMessageReachesASocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	sender, recipient := createSplitPair(t)
	socket := recipient.connectSocket()

	message := sender.sendText(sender.createDirectChat(recipient), "Hello")

	assert.Equal(t, message, waitForPayload[openapi.Message](socket, "message:new"))
}

func TestServerIgnoresItsOwnRelayedEvents(t *testing.T) {
	t.Parallel()
	sender, recipient := createSplitPair(t)
	chatID := sender.createDirectChat(recipient)
	senderSocket, recipientSocket := sender.connectSocket(), recipient.connectSocket()
	sender.sendText(chatID, "Hello")
	waitForPayload[openapi.Message](recipientSocket, "message:new")

	recipient.sendText(chatID, "Reply")

	var messages []openapi.Message
	waitUntil(t, func() bool {
		messages = append(messages, takePayloads[openapi.Message](senderSocket, "message:new")...)
		return len(messages) >= 2
	})
	assert.Equal(t, []string{"Hello", "Reply"}, collectBodies(messages))
}

func TestTypingReachesASocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	typist, reader := createSplitPair(t)
	chatID := typist.createDirectChat(reader)
	socket := reader.connectSocket()
	socket.emitEvent("conversation:join", chatID)

	typist.connectSocket().emitEvent("typing", chatID)

	assert.Equal(t, typist.id, waitForPayload[openapi.TypingEvent](socket, "typing").UserID)
}

func TestRemovalReachesASocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	admin, member := createSplitPair(t)
	socket := member.connectSocket()

	admin.removeMember(member).requireSuccess()

	assert.Equal(t, admin.workspaceID, waitForPayload[openapi.WorkspaceReference](socket, "workspace:removed").WorkspaceID)
}

func TestSignOutClosesASocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	admin, member := createSplitPair(t)
	socket := member.connectSocket()

	member.connectTo(admin.server).post("/auth/logout", nil).requireSuccess()

	socket.waitUntilDisconnected()
}

func TestSignOutThatWasNotRelayedClosesTheSocketAtTheNextScan(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	user := server.createUser("Ada")
	socket := user.connectSocket()
	user.connectTo(server.startSibling()).post("/auth/logout", nil).requireSuccess()

	require.NoError(t, server.app.DisconnectEndedSessions(t.Context()))

	socket.waitUntilDisconnected()
}

func TestServersShareRateLimits(t *testing.T) {
	t.Parallel()
	server := startRedisServer(t, func(options *app.Options) { options.Config.RateLimits.SignInsPerAddress = 1 })
	sibling := server.startSubscribedSibling()
	server.logIn("ada@example.com", "wrong password").requireRefusal(http.StatusUnauthorized, "invalid_credentials")

	response := sibling.logIn("ada@example.com", "wrong password")

	response.requireRefusal(http.StatusTooManyRequests, "rate_limited")
}
