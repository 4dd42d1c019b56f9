package apitest

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestUnverifiedUserCreatesAnEmptyWorkspace(t *testing.T) {
	t.Parallel()

	ana := startTestServer(t).createUnverifiedUser("Ana").createWorkspace(" Ops ")

	expected := openapi.Workspace{ID: ana.workspaceID, Name: "Ops", Role: "admin", MemberCount: 1, CreatedBy: ana.id, CreatedAt: buildTimestamp(0)}
	assert.Equal(t, []openapi.Workspace{expected}, ana.listWorkspaces().Workspaces)
	assert.Equal(t, openapi.Counts{}, ana.getCounts())
}

func TestWorkspaceNameNeedsTwoCharactersAfterTrimming(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createUser("Ana")

	for _, name := range []string{"O", " O "} {
		ana.post("/workspaces", object{"name": name}).requireRefusal(http.StatusUnprocessableEntity, "text_too_short")
	}
}

func TestRepeatedClientIDCreatesOneWorkspace(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createUser("Ana")
	path := addClientID("/workspaces")
	ana.post(path, object{"name": "Ops"}).requireSuccess()

	repeated := decodeBody[openapi.Workspace](ana.post(path, object{"name": "Ops"}))

	assert.Equal(t, []openapi.Workspace{repeated}, ana.listWorkspaces().Workspaces)
}

func TestWorkspaceUnreadCountAddsFeedItemsAndChats(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ben.createWorkspace("Sales")
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.sendText(chatID, "One")
	team.ana.sendText(chatID, "Two")
	team.ana.createTask(team.ben)

	unreadCounts := mapList(team.ben.listWorkspaces().Workspaces, func(workspace openapi.Workspace) int { return workspace.UnreadCount })

	assert.Equal(t, []int{2, 0}, unreadCounts)
}

func TestRenamingAWorkspaceInformsItsMembers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	socket := team.ben.connectSocket()

	team.ana.patch(team.ana.formatWorkspacePath(""), object{"name": "Operations"}).requireSuccess()

	assert.Equal(t, []string{"workspace:updated"}, socket.takeEventNames())
	assert.Equal(t, "Operations", team.ben.listWorkspaces().Workspaces[0].Name)
}

func TestAdminOperationsRefuseAMember(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	ben, invitationPath := team.ben, "/invitations/"+team.ana.createInvitation("eve@example.com").ID.String()

	for _, response := range []testResponse{
		ben.patch(ben.formatWorkspacePath(""), object{"name": "Mine"}),
		ben.get(ben.formatWorkspacePath("/invitations")),
		ben.post(ben.formatWorkspacePath("/invitations"), object{"emails": []string{"fay@example.com"}}),
		ben.post(invitationPath+"/resend", nil),
		ben.delete(invitationPath),
		ben.setRole(ben, "admin"),
		ben.removeMember(team.cai),
	} {
		response.requireRefusal(http.StatusForbidden, "not_admin")
	}
}

func TestWorkspaceReadsRefuseANonMember(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana, eve := server.createAdmin("Ana", "Ops"), server.createAdmin("Eve", "Sales")

	for _, suffix := range []string{
		"counts", "members", "tasks", "feed", "conversations", "saved-messages", "messages?query=a",
		"ratings?direction=given", "rating-statistics", "members/" + ana.id.String() + "/tasks",
	} {
		eve.get(ana.formatWorkspacePath("/%s", suffix)).requireRefusal(http.StatusForbidden, "not_member")
	}
}

func TestMembersArePagedByID(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createInvitation("eve@example.com")

	first := decodeBody[openapi.MemberPage](team.ben.get(team.ben.formatWorkspacePath("/members?limit=2")))
	second := decodeBody[openapi.MemberPage](team.ben.get(team.ben.formatWorkspacePath("/members?limit=2&cursor=%s", *first.NextCursor)))

	actualIDs := mapList(slices.Concat(first.Members, second.Members), func(member openapi.Member) uuid.UUID { return member.UserID })
	assert.Equal(t, collectUserIDs(team.ana, team.ben, team.cai, team.dee), actualIDs)
	assert.Nil(t, second.NextCursor)
}

func TestMemberChecksumCoversTheListedMembers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createInvitation("eve@example.com")
	team.ana.removeMember(team.cai).requireSuccess()

	actual := decodeBody[openapi.MemberChecksum](team.ben.get(team.ben.formatWorkspacePath("/member-checksum")))

	var expected int64
	for _, member := range decodeBody[openapi.MemberPage](team.ben.get(team.ben.formatWorkspacePath("/members"))).Members {
		expected += time.Time(member.UpdatedAt).UnixMilli() % (1 << 32)
	}
	assert.Equal(t, expected, actual.Checksum)
}

func TestLastAdminOfAWorkspaceWithMembersMustStay(t *testing.T) {
	t.Parallel()
	ana := createTestTeam(t).ana

	for _, response := range []testResponse{ana.removeMember(ana), ana.setRole(ana, "member"), ana.delete("/me")} {
		response.requireRefusal(http.StatusConflict, "last_admin")
	}
}

func TestAdminLeavesAfterNamingASuccessor(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.setRole(team.ben, "admin").requireSuccess()

	team.ana.removeMember(team.ana).requireSuccess()

	assert.Empty(t, team.ana.listWorkspaces().Workspaces)
}

func TestOnlyOneOfTwoAdminsLeavesAtTheSameMoment(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.setRole(team.ben, "admin").requireSuccess()

	responses := runConcurrently(
		func() testResponse { return team.ana.removeMember(team.ana) },
		func() testResponse { return team.ben.removeMember(team.ben) },
	)

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, collectStatuses(responses))
}
