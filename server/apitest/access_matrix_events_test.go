package apitest

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func listEventNames(schemaName string) []string {
	return slices.Collect(maps.Keys(contract.Components.Schemas[schemaName].Value.Properties))
}

func getReplyOutcome(reply []any) openapi.ErrorCode {
	if len(reply) == 0 {
		return allowed
	}
	return openapi.ErrorCode(reply[0].(object)["code"].(string))
}

// connectSubscriber returns a socket that asked for notifications and for the task's typing events.
func (f *accessFixture) connectSubscriber(user *testUser) *testSocket {
	f.t.Helper()
	user.put("/me/push-token", object{"token": user.email, "platform": "ios"}).requireSuccess()
	socket := user.connectSocket()
	socket.emitEvent("conversation:join", f.task.ConversationID)
	return socket
}

func TestAccessMatrixOfClientEvents(t *testing.T) {
	t.Parallel()
	fixture := createAccessFixture(t)
	// Joining grants nothing, as the typing row of the server events shows.
	rows := map[string]outcomes{"conversation:join": anySession, "conversation:leave": anySession, "typing": participantsOnly}
	require.ElementsMatch(t, listEventNames("ClientEvents"), slices.Collect(maps.Keys(rows)), "every event needs a row")

	for role, caller := range fixture.callers {
		if role == signedOut {
			require.EqualError(t, receiveValue(t, caller.startHandshake().connectErrors)[0].(error), "unauthenticated")
			continue
		}
		socket := caller.connectSocket()
		for name, expected := range rows {
			assert.Equal(t, expected[role], getReplyOutcome(socket.emitEvent(name, fixture.task.ConversationID)), "%s as %s", name, role)
		}
	}
}

type eventRow struct {
	name               string
	expectedRecipients []callerRole
	// trigger also sends the event to the assignee, which proves that it was published.
	trigger func()
}

func (f *accessFixture) buildEventRows() []eventRow {
	creator, assignee, chatID := f.creator, f.assignee, f.task.ConversationID
	watcher, members := []callerRole{taskWatcher}, []callerRole{uninvolvedMember, taskWatcher, uninvolvedAdmin}
	return []eventRow{
		{"message:new", watcher, func() { creator.sendText(chatID, privateText) }},
		{"message:state", watcher, func() { creator.setReaction(f.message, "👍", true) }},
		{"task:updated", watcher, func() { assignee.performAction(f.task, "complete") }},
		{"task:updated", nil, func() { creator.rateTask(f.task, 5) }},
		{"feed:new", watcher, func() { creator.sendText(chatID, assignee.formatMention()+f.formatCallerMentions()) }},
		{"notification:new", watcher, func() { creator.sendText(chatID, privateText+f.formatCallerMentions()) }},
		{"feed:read", nil, func() { assignee.post(assignee.formatWorkspacePath("/feed/read"), object{"createdUntil": startTime}) }},
		{"doc:updated", watcher, func() { creator.saveCells(f.sheet, object{"0,1": "42"}) }},
		{"typing", watcher, func() { creator.connectSocket().emitEvent("typing", chatID) }},
		{"conversation:updated", watcher, func() { creator.pinMessage(f.message) }},
		{"conversation:removed", nil, func() { creator.removeParticipant(f.groupID, assignee) }},
		{"summary:updated", nil, func() { assignee.setSaved(f.message, true) }},
		{"participant:read", nil, func() { creator.markRead(assignee.sendText(chatID, privateText)) }},
		{"profile:updated", nil, func() { assignee.patch("/me", object{"isTimezoneAutomatic": false}) }},
		{"member:updated", members, func() { assignee.patch("/me", object{"displayName": "Renamed"}) }},
		{"workspace:updated", members, func() { creator.patch(creator.formatWorkspacePath(""), object{"name": "Renamed"}) }},
		{"workspace:removed", nil, func() { creator.removeMember(assignee) }},
	}
}

func TestAccessMatrixOfServerEvents(t *testing.T) {
	t.Parallel()
	fixture := createAccessFixtureBeforeRemoval(t)
	rows := fixture.buildEventRows()
	require.Subset(t, mapList(rows, func(row eventRow) string { return row.name }), listEventNames("ServerEvents"), "every event needs a row")
	assigneeSocket, sockets := fixture.connectSubscriber(fixture.assignee), make(map[callerRole]*testSocket)
	for role, caller := range fixture.callers {
		if role != signedOut {
			sockets[role] = fixture.connectSubscriber(caller)
		}
	}
	fixture.creator.removeMember(fixture.callers[removedMember]).requireSuccess()
	for _, socket := range append(slices.Collect(maps.Values(sockets)), assigneeSocket) {
		socket.takeEvents()
	}

	for _, row := range rows {
		row.trigger()

		assert.Contains(t, assigneeSocket.takeEventNames(), row.name)
		namesByRole := make(map[callerRole][]string)
		for role, socket := range sockets {
			namesByRole[role] = socket.takeEventNames()
			assert.Equal(t, slices.Contains(row.expectedRecipients, role), slices.Contains(namesByRole[role], row.name), "%s to %s", row.name, role)
		}
		assert.Empty(t, slices.Concat(namesByRole[foreignMember], namesByRole[removedMember]), row.name)
		assert.Subset(t, []string{"member:updated", "workspace:updated"}, slices.Concat(namesByRole[uninvolvedMember], namesByRole[uninvolvedAdmin]), row.name)
	}
}
