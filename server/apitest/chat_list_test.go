package apitest

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func TestChatListIsPagedByLastMessage(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	benChatID, caiChatID := team.ana.createDirectChat(team.ben), team.ana.createDirectChat(team.cai)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	for _, chatID := range []uuid.UUID{caiChatID, groupID, benChatID} {
		team.clock.Advance(time.Minute)
		team.ana.sendText(chatID, "Hello")
	}

	first := decodeBody[openapi.ConversationPage](team.ana.get(team.ana.formatWorkspacePath("/conversations?limit=1")))

	assert.Equal(t, []openapi.ConversationState{team.ana.getConversation(benChatID)}, first.Conversations)
	assert.Equal(t, []uuid.UUID{groupID, caiChatID}, team.ana.listChatIDs("cursor="+*first.NextCursor))
}

func TestChatListOmitsEmptyDirectChatsAndTaskChats(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createDirectChat(team.ben)
	team.ana.sendText(team.ana.createTask(team.ben).ConversationID, "Hello")

	assert.Empty(t, team.ben.listChatIDs(""))
}

func TestChatFiltersAgreeWithTheirCounts(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	createUnreadGroup := func(settings object, body string) uuid.UUID {
		groupID := team.ana.createGroup("Launch", team.ben, team.cai)
		team.ana.sendText(groupID, body)
		team.ben.updateSettings(groupID, settings)
		return groupID
	}
	unreadID := createUnreadGroup(object{}, "Hello")
	mutedID := createUnreadGroup(object{"isMuted": true}, "Hello")
	mutedWithMentionID := createUnreadGroup(object{"isMuted": true}, team.ben.formatMention())
	archivedID := createUnreadGroup(object{"isArchived": true}, "Hello")
	readID := team.ben.sendText(team.ben.createDirectChat(team.ana), "Hello").ConversationID

	assert.ElementsMatch(t, []uuid.UUID{unreadID, mutedID, mutedWithMentionID, archivedID, readID}, team.ben.listChatIDs(""))
	assert.ElementsMatch(t, []uuid.UUID{unreadID, mutedID, mutedWithMentionID, readID}, team.ben.listChatIDs("filter=all"))
	assert.ElementsMatch(t, []uuid.UUID{unreadID, mutedID, mutedWithMentionID}, team.ben.listChatIDs("filter=groups"))
	assert.ElementsMatch(t, []uuid.UUID{unreadID, mutedWithMentionID}, team.ben.listChatIDs("filter=unread"))
	assert.ElementsMatch(t, []uuid.UUID{archivedID}, team.ben.listChatIDs("filter=archived"))
	assert.Equal(t, openapi.Counts{GroupChats: 3, UnreadChats: 2, ArchivedChats: 1, UnreadFeedItems: 1}, team.ben.getCounts())
}

func TestChatSearchMatchesTheGroupOrThePartnerName(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.sendText(team.ana.createDirectChat(team.ana.createMember("Hans Jörg")), "Hello").ConversationID
	groupID := team.ana.createGroup("Café corner", team.ben, team.cai)

	assert.Equal(t, []uuid.UUID{chatID}, team.ana.listChatIDs("query=jor"))
	assert.Equal(t, []uuid.UUID{groupID}, team.ana.listChatIDs("query=CAFE"))
	assert.Empty(t, team.ana.listChatIDs("query=ana"))
}

func TestChatListTakesTheSameQueriesFor5ChatsAsFor500(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	createGroups := func(groupCount int) {
		for index := range groupCount {
			team.ana.createGroup(fmt.Sprintf("Group %d", index), team.ben, team.cai)
		}
	}
	createGroups(5)
	expected := team.countRoundTrips(func() { require.Len(t, team.ben.listChatIDs("limit=100"), 5) })
	createGroups(495)

	actual := team.countRoundTrips(func() { require.Len(t, team.ben.listChatIDs("limit=100"), 100) })

	assert.Equal(t, expected, actual)
}

func TestNewMessageUnarchivesAChatUnlessItIsMuted(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	team.ben.updateSettings(groupID, object{"isArchived": true})
	team.cai.updateSettings(groupID, object{"isArchived": true, "isMuted": true})

	team.ana.sendText(groupID, "Hello")

	assert.False(t, team.ben.getConversation(groupID).Summary.IsArchived)
	assert.True(t, team.cai.getConversation(groupID).Summary.IsArchived)
}

func TestSettingsReachOnlyTheUsersOwnDevices(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	anaSocket, benSocket := team.ana.connectSocket(), team.ben.connectSocket()

	summary := team.ana.updateSettings(chatID, object{"isMuted": true})

	assert.Equal(t, []openapi.ConversationSummary{summary}, takePayloads[openapi.ConversationSummary](anaSocket, "summary:updated"))
	assert.Empty(t, benSocket.takeEvents())
}

func TestMuteCanBeTurnedOff(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.updateSettings(chatID, object{"isMuted": true})

	assert.False(t, team.ana.updateSettings(chatID, object{"isMuted": false}).IsMuted)
}
