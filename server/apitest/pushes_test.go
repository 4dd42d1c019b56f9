package apitest

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/app"
	"baton/server/internal/model"
	"baton/server/internal/openapi"
	"baton/server/internal/push"
	"baton/server/internal/store"
)

var pushTokenRequest = object{"token": "installation", "platform": "ios"}

func useProductionPushGateway(options *app.Options) {
	options.PushGateway = nil
}

// triggerEveryTopic causes one notification of each topic for Ben, in one task.
func triggerEveryTopic(team testTeam, task openapi.Task) {
	team.ana.updateTask(task, buildDeadline(65*time.Minute)).requireSuccess()
	team.ana.sendText(task.ConversationID, "Hello")
	team.ana.sendText(task.ConversationID, team.ben.formatMention()+" check\nthis")
	team.scanAt(5 * time.Minute)
}

var pushTextByToggle = map[string]string{
	"taskUpdates":       "Draft brief · Ana changed the deadline",
	"messages":          "Draft brief · Ana: Hello",
	"mentions":          "Draft brief · Ana mentioned you: @Ben check this",
	"deadlineReminders": "Draft brief · Due in 1 hour",
}

const assignmentPushText = "Draft brief · Ana assigned you this task"

func TestEachToggleSilencesOnlyItsTopic(t *testing.T) {
	t.Parallel()
	for toggle := range pushTextByToggle {
		t.Run(toggle, func(t *testing.T) {
			t.Parallel()
			team := createTestTeam(t)
			task := team.ana.createTask(team.ben)
			team.ben.disableNotifications(toggle)
			expected := []string{assignmentPushText}
			for otherToggle, text := range pushTextByToggle {
				if otherToggle != toggle {
					expected = append(expected, text)
				}
			}

			triggerEveryTopic(team, task)

			assert.ElementsMatch(t, expected, team.ben.listPushTexts())
		})
	}
}

func TestMuteSilencesEverythingButMentions(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)
	team.ben.updateSettings(task.ConversationID, object{"isMuted": true})

	triggerEveryTopic(team, task)

	assert.Equal(t, []string{assignmentPushText, pushTextByToggle["mentions"]}, team.ben.listPushTexts())
}

func TestActorGetsNoPush(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	triggerEveryTopic(team, team.ana.createTask(team.ben))

	assert.Empty(t, team.ana.listPushTexts())
}

func TestRatingIsPushedToTheAssigneeAndNotToAWatcher(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createCompletedTask(team.ben, buildWatchers(team.cai))

	team.ana.rateTask(task, 4).requireSuccess()

	assert.Equal(t, []string{assignmentPushText, "Draft brief · Ana rated your work 4 stars"}, team.ben.listPushTexts())
	assert.Equal(t, []string{"Draft brief · Ana added you as a watcher", "Draft brief · Ben completed this task"}, team.cai.listPushTexts())
}

func TestPushTokenIsRegisteredWithTheGateway(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	user := server.createUser("Ada")

	user.put("/me/push-token", pushTokenRequest).requireSuccess()

	tokens := server.pushes.ListTokens()
	require.Len(t, tokens, 1)
	assert.Equal(t, []any{user.id, "installation", "ios"}, []any{tokens[0].UserID, tokens[0].Token, tokens[0].Platform})
}

func TestProductionGatewayReachesOnlyRegisteredInstallations(t *testing.T) {
	t.Parallel()
	sender := startTestServer(t, useProductionPushGateway).createAdmin("Ada", "Ops")
	recipient := sender.createMember("Ben")
	recipient.put("/me/push-token", pushTokenRequest).requireSuccess()
	registeredSocket, unregisteredSocket := recipient.connectSocket(), recipient.createSession().connectSocket()

	message := sender.sendText(sender.createDirectChat(recipient), "Hello")

	target := openapi.NotificationTarget{WorkspaceID: sender.workspaceID, ConversationID: message.ConversationID, MessageID: &message.ID, ActorID: &sender.id}
	expected := []openapi.Notification{{Title: "Ada", Body: "Hello", Data: target}}
	assert.Equal(t, expected, takePayloads[openapi.Notification](registeredSocket, "notification:new"))
	assert.Empty(t, takePayloads[openapi.Notification](unregisteredSocket, "notification:new"))
}

// sessionEndingGateway deletes the session between a request's authentication and its registration.
type sessionEndingGateway struct {
	*push.SocketGateway
	database *store.Database
}

func (g sessionEndingGateway) Register(ctx context.Context, token model.PushToken) error {
	if err := g.database.WithContext(ctx).DeleteSessions(model.IDList{token.SessionID}); err != nil {
		return err
	}
	return g.SocketGateway.Register(ctx, token)
}

func TestPushTokenRegisteredDuringSignOutIsRefusedWith401(t *testing.T) {
	t.Parallel()
	user := startTestServer(t, func(options *app.Options) {
		options.PushGateway = sessionEndingGateway{push.NewSocketGateway(options.Database, nil), options.Database}
	}).createUser("Ada")

	user.put("/me/push-token", pushTokenRequest).requireRefusal(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutErasesThePushToken(t *testing.T) {
	t.Parallel()
	server := startTestServer(t, useProductionPushGateway)
	user := server.createUser("Ada")
	user.put("/me/push-token", pushTokenRequest).requireSuccess()
	require.Equal(t, []string{"installation"}, server.queryText("SELECT token FROM push_tokens"))

	user.post("/auth/logout", nil).requireSuccess()

	assert.Empty(t, server.queryText("SELECT token FROM push_tokens"))
}
