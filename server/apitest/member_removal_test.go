package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func TestRemovedMemberCanReadAndWriteNothing(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID, task := team.ana.createGroup("Launch", team.ben, team.cai), team.ben.createTask(team.cai)

	team.ana.removeMember(team.ben).requireSuccess()

	team.ben.get(team.ben.formatWorkspacePath("/members")).requireRefusal(http.StatusForbidden, "not_member")
	team.ben.postTask(team.cai).requireRefusal(http.StatusForbidden, "not_member")
	team.ben.requestTask(task).requireRefusal(http.StatusForbidden, "not_participant")
	team.ben.postMessage(groupID, object{"body": "Hello"}).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestRemovedMembersSocketReceivesOnlyTheRemoval(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	team.ana.createTask(team.ben)
	socket := team.ben.connectSocket()

	team.ana.removeMember(team.ben).requireSuccess()
	team.ana.sendText(groupID, "After the removal")

	assert.Equal(t, []string{"workspace:removed", "conversation:removed", "conversation:removed"}, socket.takeEventNames())
}

func TestRemovalKeepsPastMessagesAndTheName(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	team.ben.sendText(groupID, "Hello")

	team.ana.removeMember(team.ben).requireSuccess()

	member := team.cai.getMember(team.ben)
	assert.Equal(t, []string{"group_created", "Hello", "participant_removed"}, collectBodies(team.cai.listMessages(groupID, "").Messages))
	assert.Equal(t, "Ben", member.DisplayName)
	assert.False(t, member.IsActive)
	assert.Nil(t, member.Email)
}

func TestRemovalDeclinesOnlyUnfinishedAssignments(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	started, completed := createTaskInStatus(team.cai, team.ben, "in_progress"), team.cai.createCompletedTask(team.ben)

	team.ana.removeMember(team.ben).requireSuccess()

	assert.Equal(t, openapi.TaskStatusDeclined, team.cai.getTask(started).Status)
	assert.Equal(t, completed, team.cai.getTask(completed))
}

func TestRemovalTellsTheCreatorWhyTheTaskWasDeclined(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.cai.createTask(team.ben)

	team.ana.removeMember(team.ben).requireSuccess()

	items := team.cai.listFeedItems()
	require.Len(t, items, 1)
	assert.Equal(t, team.ben.id, items[0].ActorID)
	assert.Equal(t, new("No longer in this workspace"), items[0].Reason)
	assert.Equal(t, []string{"task_assigned", "task_assignee_removed"}, collectBodies(team.cai.listMessages(task.ConversationID, "").Messages))
}

func TestTaskOfARemovedAssigneeCanBeReassigned(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.cai.createTask(team.ben)
	team.ana.removeMember(team.ben).requireSuccess()

	team.cai.reassignTask(task, team.dee).requireSuccess()

	assert.Equal(t, openapi.TaskStatusOpen, team.dee.getTask(task).Status)
}

func TestTaskOfARemovedCreatorStaysCompletable(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ben.createTask(team.cai)

	team.ben.removeMember(team.ben).requireSuccess()

	assert.Equal(t, openapi.TaskStatusCompleted, decodeTask(team.cai.performAction(task, "complete")).Status)
}

func TestRemovalDropsTheMemberAsAWatcher(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.cai, buildWatchers(team.ben, team.dee))

	team.ana.removeMember(team.ben).requireSuccess()

	assert.Equal(t, collectUserIDs(team.dee), team.ana.getTask(task).WatcherIDs)
}

func TestRemovalMakesDirectChatsReadOnly(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ben.sendText(team.ben.createDirectChat(team.cai), "Hello").ConversationID

	team.ana.removeMember(team.ben).requireSuccess()

	team.cai.postMessage(chatID, object{"body": "Are you there?"}).requireRefusal(http.StatusConflict, "conversation_read_only")
	assert.Equal(t, []string{"Hello"}, collectBodies(team.cai.listMessages(chatID, "").Messages))
}

func TestRemovalLeavesOtherWorkspacesUntouched(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	anaInSales := team.ana.createWorkspace("Sales")
	task := anaInSales.createTask(anaInSales.addMember(team.ben))

	team.ana.removeMember(team.ben).requireSuccess()

	assert.Equal(t, task, team.ben.getTask(task))
}

func TestNewInvitationRestoresOnlyDirectChats(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.setRole(team.ben, "admin").requireSuccess()
	team.ben.createGroup("Launch", team.ana, team.cai)
	team.ben.createTask(team.cai)
	team.cai.createTask(team.ben)
	chatID := team.ben.sendText(team.ben.createDirectChat(team.cai), "Hello").ConversationID
	team.ana.removeMember(team.ben).requireSuccess()

	team.ana.addMember(team.ben)

	assert.Equal(t, []uuid.UUID{chatID}, team.ben.listChatIDs(""))
	assert.Equal(t, openapi.Counts{}, team.ben.getCounts())
	assert.Equal(t, openapi.RoleMember, team.ana.getMember(team.ben).Role)
}

func TestAccessEndsAlsoDuringConcurrentWrites(t *testing.T) {
	t.Parallel()
	cases := map[string]func(admin, member *testUser) testResponse{
		"removal":          func(admin, member *testUser) testResponse { return admin.removeMember(member) },
		"account deletion": func(_, member *testUser) testResponse { return member.delete("/me") },
	}
	for name, endMembership := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			team := createTestTeam(t)
			for index := range 10 {
				member := team.ana.createMember(fmt.Sprintf("Member%d", index))
				joinedID, otherID := team.ana.createGroup("Joined", team.ben, member), team.ana.createGroup("Other", team.ben, team.cai)

				responses := runConcurrently(
					func() testResponse { return endMembership(team.ana, member) },
					func() testResponse { return member.postTask(team.ben, buildCard(joinedID)) },
					func() testResponse { return member.postMessage(joinedID, object{"body": "Hello"}) },
					func() testResponse { return team.ben.postTask(member, buildCard(joinedID)) },
					func() testResponse { return team.cai.addParticipants(otherID, member) },
				)

				responses[0].requireSuccess()
				assert.NotContains(t, collectStatuses(responses), http.StatusInternalServerError)
				assertNoActivityAfterRemoval(team, member)
			}
		})
	}
}

func assertNoActivityAfterRemoval(team testTeam, member *testUser) {
	team.t.Helper()
	violations := team.queryText(`
		SELECT 'participant' FROM participants WHERE user_id = $1
		UNION SELECT 'open task' FROM tasks WHERE assignee_id = $1 AND status <> 'declined'
		UNION SELECT 'later message' FROM messages JOIN messages AS removal USING (conversation_id)
			WHERE messages.sender_id = $1 AND messages.created_at > removal.created_at
				AND removal.system_event->>'type' = 'participant_removed'`, member.id)
	assert.Empty(team.t, violations)
}
