package apitest

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func (u *testUser) postInvitations(emails ...string) testResponse {
	u.t.Helper()
	return u.post(u.formatWorkspacePath("/invitations"), object{"emails": emails})
}

func (u *testUser) listInvitedEmails() []string {
	u.t.Helper()
	page := decodeBody[openapi.InvitationPage](u.get(u.formatWorkspacePath("/invitations")))
	return mapList(page.Invitations, func(invitation openapi.Invitation) string { return invitation.Email })
}

func TestInvitationMatchesTheAddressWithoutLetterCase(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	invitation := server.createAdmin("Ana", "Ops").createInvitation("First.Last@Example.com ")

	directory := server.createUser("first.last").listWorkspaces()

	assert.Equal(t, []openapi.ReceivedInvitation{{ID: invitation.ID, WorkspaceName: "Ops", InviterName: "Ana"}}, directory.Invitations)
}

func TestPastedAddressesAreInvitedOnceEach(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana := server.createAdmin("Ana", "Ops")

	ana.postInvitations("a@example.com", "B <b@example.com>", "A@example.com").requireSuccess()

	assert.Equal(t, []string{"a@example.com", "b@example.com"}, ana.listInvitedEmails())
	assert.Len(t, server.mailer.ListEmails("a@example.com"), 1)
}

func TestOneInvalidAddressRefusesTheWholeRequest(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createAdmin("Ana", "Ops")

	ana.postInvitations("a@example.com", "b@").requireRefusal(http.StatusUnprocessableEntity, "invalid_email")

	assert.Empty(t, ana.listInvitedEmails())
}

func TestActiveMembersAreNotInvited(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	result := decodeBody[openapi.InvitationResult](team.ana.postInvitations(team.ben.email))

	assert.Equal(t, openapi.InvitationResult{Invitations: []openapi.Invitation{}, MemberEmails: []string{team.ben.email}}, result)
}

func TestInvitationEmailKeepsAMultiLineNameOnOneLine(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)

	server.createAdmin("Ana", "<b>Ops</b>\r\nNight shift").createInvitation("ben@example.com")

	email := server.mailer.GetLastEmail("ben@example.com")
	assert.Equal(t, "Ana invited you to <b>Ops</b> Night shift on Baton", email.Subject)
	assert.Equal(t, publicURL+"/open/invitations", email.Link)
}

func TestInvitationReachesAConnectedInvitee(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana, socket := server.createAdmin("Ana", "Ops"), server.createUser("Ben").connectSocket()

	ana.createInvitation("ben@example.com")

	assert.Equal(t, []string{"workspace:updated"}, socket.takeEventNames())
}

func TestUnverifiedInviteeSeesOnlyTheCount(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	server.createAdmin("Ana", "Ops").createInvitation("ben@example.com")

	directory := server.createUnverifiedUser("Ben").listWorkspaces()

	assert.Equal(t, 1, directory.InvitationCount)
	assert.Empty(t, directory.Invitations)
}

func TestUnverifiedInviteeCanNeitherAcceptNorDecline(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	invitation, ben := server.createAdmin("Ana", "Ops").createInvitation("ben@example.com"), server.createUnverifiedUser("Ben")

	ben.acceptInvitation(invitation).requireRefusal(http.StatusForbidden, "email_not_verified")
	ben.delete("/invitations/"+invitation.ID.String()).requireRefusal(http.StatusForbidden, "email_not_verified")
}

func TestOnlyTheInviteeAccepts(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	invitation := server.createAdmin("Ana", "Ops").createInvitation("ben@example.com")

	server.createUser("Eve").acceptInvitation(invitation).requireRefusal(http.StatusNotFound, "not_found")
}

func TestRepeatedAcceptanceReturnsTheWorkspace(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana, ben := server.createAdmin("Ana", "Ops"), server.createUser("Ben")
	path := addClientID(fmt.Sprintf("/invitations/%s/accept", ana.createInvitation(ben.email).ID))
	ben.post(path, nil).requireSuccess()

	actual := decodeBody[openapi.Workspace](ben.post(path, nil))

	expected := openapi.Workspace{ID: ana.workspaceID, Name: "Ops", Role: "member", MemberCount: 2, CreatedBy: ana.id, CreatedAt: buildTimestamp(0)}
	assert.Equal(t, expected, actual)
}

func TestInviteeDeclines(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana, ben := server.createAdmin("Ana", "Ops"), server.createUser("Ben")

	ben.delete("/invitations/" + ana.createInvitation(ben.email).ID.String()).requireSuccess()

	assert.Empty(t, ana.listInvitedEmails())
}

func TestRevokedInvitationCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana, ben := server.createAdmin("Ana", "Ops"), server.createUser("Ben")
	invitation := ana.createInvitation(ben.email)

	ana.delete("/invitations/" + invitation.ID.String()).requireSuccess()

	ben.acceptInvitation(invitation).requireRefusal(http.StatusNotFound, "not_found")
}

func TestResendEmailsTheSameInvitationAgain(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana := server.createAdmin("Ana", "Ops")
	invitation := ana.createInvitation("ben@example.com")
	server.clock.Advance(time.Hour)

	resent := decodeBody[openapi.Invitation](ana.post(fmt.Sprintf("/invitations/%s/resend", invitation.ID), nil))

	assert.Equal(t, openapi.Invitation{ID: invitation.ID, Email: "ben@example.com", SentAt: buildTimestamp(time.Hour)}, resent)
	assert.Len(t, server.mailer.ListEmails("ben@example.com"), 2)
}

func TestInvitationsEndWhenTheLastMemberLeaves(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana, ben := server.createAdmin("Ana", "Ops"), server.createUser("Ben")
	ana.createInvitation(ben.email)

	ana.removeMember(ana).requireSuccess()

	assert.Zero(t, ben.listWorkspaces().InvitationCount)
}
