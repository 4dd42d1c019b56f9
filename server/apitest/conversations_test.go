package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestTwoUsersStartingADirectChatAtOnceGetOneConversation(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	for _, partner := range []*testUser{team.ben, team.cai, team.dee} {
		expectedID := uuid.NewSHA1(team.ana.workspaceID, fmt.Appendf(nil, "%s:%s", team.ana.id, partner.id))

		responses := runConcurrently(
			func() testResponse { return team.ana.postDirectChat(partner) },
			func() testResponse { return partner.postDirectChat(team.ana) },
		)

		for _, response := range responses {
			conversation := decodeBody[openapi.ConversationState](response).Conversation
			assert.Equal(t, expectedID, conversation.ID)
			assert.Equal(t, collectUserIDs(team.ana, partner), collectParticipantIDs(conversation))
		}
	}
}

func TestDirectChatRequiresAnotherMember(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana := server.createAdmin("Ana", "Ops")

	ana.postDirectChat(ana).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	ana.postDirectChat(server.createUser("Eve")).requireRefusal(http.StatusUnprocessableEntity, "user_not_member")
}

func TestGroupNeedsTwoOtherDistinctMembers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	team.ana.postGroup("Launch", team.ana, team.ben, team.ben).requireRefusal(http.StatusUnprocessableEntity, "group_too_small")
	team.ana.postGroup("Launch", team.ben, team.createUser("Eve")).requireRefusal(http.StatusUnprocessableEntity, "user_not_member")
}

func TestGroupHasAtMost500Participants(t *testing.T) {
	t.Parallel()
	others := make([]*testUser, 500)
	for index := range others {
		others[index] = &testUser{id: uuid.New()}
	}

	response := startTestServer(t).createAdmin("Ana", "Ops").postGroup("Everyone", others...)

	response.requireRefusal(http.StatusUnprocessableEntity, "group_too_large")
}

func TestNewGroupReachesItsParticipants(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	socket := team.ben.connectSocket()

	groupID := team.ana.createGroup("Launch", team.cai, team.ben)

	expected := []openapi.Conversation{team.ben.getConversation(groupID).Conversation}
	assert.Equal(t, expected, takePayloads[openapi.Conversation](socket, "conversation:updated"))
}

func TestAnyParticipantRenamesAddsAndLeavesWithASystemMessage(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)

	team.ben.patch("/conversations/"+groupID.String(), object{"name": "Relaunch"}).requireSuccess()
	team.ben.addParticipants(groupID, team.cai, team.dee).requireSuccess()
	team.ben.removeParticipant(groupID, team.ben).requireSuccess()

	assert.Equal(t, []openapi.SystemEvent{
		{Type: "group_created", Text: new("Launch")},
		{Type: "group_renamed", Text: new("Relaunch")},
		{Type: "participants_added", UserIDs: &[]uuid.UUID{team.dee.id}},
		{Type: "participant_removed", UserIDs: &[]uuid.UUID{team.ben.id}},
	}, collectSystemEvents(team.ana.listMessages(groupID, "").Messages))
}

func TestNewParticipantSeesTheHistoryAsRead(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	team.ana.sendText(groupID, "Earlier")

	team.ana.addParticipants(groupID, team.dee).requireSuccess()

	assert.Equal(t, []string{"group_created", "Earlier", "participants_added"}, collectBodies(team.dee.listMessages(groupID, "").Messages))
	assert.Zero(t, team.dee.getConversation(groupID).Summary.UnreadCount)
}

func TestCreatorOrParticipatingAdminRemovesOthers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ben.createGroup("Launch", team.ana, team.cai, team.dee)

	team.cai.removeParticipant(groupID, team.dee).requireRefusal(http.StatusForbidden, "not_admin")
	team.ben.removeParticipant(groupID, team.dee).requireSuccess()
	team.ana.removeParticipant(groupID, team.cai).requireSuccess()

	assert.Equal(t, collectUserIDs(team.ana, team.ben), collectParticipantIDs(team.ben.getConversation(groupID).Conversation))
}

func TestAdminOutsideAGroupCannotChangeIt(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ben.createGroup("Launch", team.cai, team.dee)

	team.ana.addParticipants(groupID, team.ana).requireRefusal(http.StatusForbidden, "not_participant")
	team.ana.removeParticipant(groupID, team.cai).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestOnlyAGroupsParticipantsCanBeChanged(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	for _, conversationID := range []uuid.UUID{team.ana.createDirectChat(team.ben), team.ana.createTask(team.ben).ConversationID} {
		team.ana.addParticipants(conversationID, team.cai).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
		team.ana.removeParticipant(conversationID, team.ben).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	}
}

func TestRemovedParticipantReceivesNoFurtherEvent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	message := team.cai.sendText(groupID, "Before the removal")
	socket := team.cai.connectSocket()
	socket.emitEvent("conversation:join", groupID)

	team.ana.removeParticipant(groupID, team.cai).requireSuccess()
	team.ana.connectSocket().emitEvent("typing", groupID)
	team.ana.markRead(message)
	team.ana.setReaction(message, "👍", true).requireSuccess()
	team.ana.sendText(groupID, team.cai.formatMention())

	assert.Equal(t, []string{"conversation:removed"}, socket.takeEventNames())
}

func TestLeftAndUnknownConversationsAreDenied(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID, groupID, unknownID := team.ana.createDirectChat(team.cai), team.ana.createGroup("Launch", team.ben, team.cai), uuid.New()
	team.ana.removeParticipant(groupID, team.cai).requireSuccess()

	response := team.cai.get("/denied-conversations?ids=" + chatID.String() + "," + groupID.String() + "," + unknownID.String())

	assert.Equal(t, []uuid.UUID{groupID, unknownID}, decodeBody[openapi.DeniedConversations](response).ConversationIDs)
}

func TestRemovedParticipantCanReadNothing(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	team.cai.setSaved(team.ana.sendText(groupID, team.cai.formatMention()+" budget"), true).requireSuccess()

	team.ana.removeParticipant(groupID, team.cai).requireSuccess()

	for _, suffix := range []string{"", "/messages", "/changes?since=2027-01-01T00:00:00.000Z"} {
		team.cai.get("/conversations/"+groupID.String()+suffix).requireRefusal(http.StatusForbidden, "not_participant")
	}
	assert.Empty(t, team.cai.listChatIDs(""))
	assert.Empty(t, team.cai.searchBodies("budget"))
	assert.Empty(t, team.cai.listSavedBodies())
	assert.Empty(t, team.cai.listFeedItems())
}

func TestLeavingParticipantGetsNoStateAlsoOnARetry(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	path := addClientID(fmt.Sprintf("/conversations/%s/participants/%s", team.ana.createGroup("Launch", team.ben, team.cai), team.ben.id))

	for range 2 {
		assert.Nil(t, decodeBody[openapi.ConversationWriteResult](team.ben.delete(path)).State)
	}
}
