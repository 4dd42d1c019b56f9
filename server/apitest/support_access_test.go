package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"baton/server/internal/app"
	"baton/server/internal/openapi"
)

// privateText is in all content that only the people involved may read.
const privateText = "Confidential"

// callerRole is a caller's relation to the fixture's task.
type callerRole string

const (
	signedOut        callerRole = "signed out"
	foreignMember    callerRole = "member of another workspace"
	removedMember    callerRole = "removed member"
	uninvolvedMember callerRole = "uninvolved member"
	taskWatcher      callerRole = "watcher"
	uninvolvedAdmin  callerRole = "uninvolved admin"
)

// callerRoles ends with the admin, whose deletions would otherwise hide the others' outcomes.
var callerRoles = []callerRole{signedOut, foreignMember, removedMember, uninvolvedMember, taskWatcher, uninvolvedAdmin}

// accessFixture is a task and a group with every kind of content, and one caller per role.
type accessFixture struct {
	*testServer
	callers                         map[callerRole]*testUser
	creator, assignee, otherWatcher *testUser
	task, ratedTask                 openapi.Task
	message, file, sheet            openapi.Message
	groupID, uploadID, invitationID uuid.UUID
}

func createAccessFixture(t *testing.T) *accessFixture {
	t.Helper()
	fixture := createAccessFixtureBeforeRemoval(t)
	fixture.creator.removeMember(fixture.callers[removedMember]).requireSuccess()
	return fixture
}

// createAccessFixtureBeforeRemoval leaves the removedMember caller an admin, a watcher and a group participant.
func createAccessFixtureBeforeRemoval(t *testing.T) *accessFixture {
	t.Helper()
	server := startTestServer(t, func(options *app.Options) { options.PushGateway = nil })
	creator := server.createAdmin("Ana", "Ops")
	f := &accessFixture{testServer: server, creator: creator, assignee: creator.createMember("Ben"), otherWatcher: creator.createMember("Cai")}
	f.callers = map[callerRole]*testUser{
		signedOut:        {testClient: server.newClient(""), email: "visitor@example.com"},
		foreignMember:    server.createAdmin("Dee", "Sales"),
		removedMember:    creator.createMember("Eli"),
		uninvolvedMember: creator.createMember("Fay"),
		taskWatcher:      creator.createMember("Gus"),
		uninvolvedAdmin:  creator.createMember("Hal"),
	}
	creator.setRole(f.callers[uninvolvedAdmin], "admin").requireSuccess()
	creator.setRole(f.callers[removedMember], "admin").requireSuccess()

	fields := mergeObjects(object{"title": privateText}, buildWatchers(f.callers[taskWatcher], f.callers[removedMember], f.otherWatcher))
	f.task = creator.createTask(f.assignee, fields)
	f.ratedTask = decodeTask(creator.rateTask(creator.createCompletedTask(f.assignee, fields), 4))
	f.message = creator.sendText(f.task.ConversationID, privateText+f.formatCallerMentions())
	f.file = creator.sendFile(f.task.ConversationID, privateText, object{"fileName": privateText})
	f.sheet = creator.sendSheet(f.task.ConversationID, object{"0,0": privateText})
	f.groupID = creator.createGroup(privateText, f.assignee, f.callers[removedMember])
	f.uploadID = creator.uploadFile(f.task.ConversationID, []byte(privateText))
	f.invitationID = creator.createInvitation("invitee@example.com").ID
	f.callers[removedMember].setSaved(f.message, true).requireSuccess()
	return f
}

func (f *accessFixture) formatCallerMentions() string {
	return strings.Join(mapList(callerRoles, func(role callerRole) string { return f.callers[role].formatMention() }), " ")
}

// allowed is the outcome of a request that is not refused.
const allowed openapi.ErrorCode = "allowed"

// outcomes holds the expected outcome for each role.
type outcomes map[callerRole]openapi.ErrorCode

func buildOutcomes(nonMember, member, watcher, admin openapi.ErrorCode) outcomes {
	return outcomes{
		signedOut: "unauthenticated", foreignMember: nonMember, removedMember: nonMember,
		uninvolvedMember: member, taskWatcher: watcher, uninvolvedAdmin: admin,
	}
}

// buildTaskOutcomes refuses everyone who is not involved in the task.
func buildTaskOutcomes(watcher openapi.ErrorCode) outcomes {
	return buildOutcomes("not_participant", "not_participant", watcher, "not_participant")
}

func (r testResponse) getOutcome() openapi.ErrorCode {
	r.t.Helper()
	if r.status == http.StatusOK || r.status == http.StatusNoContent {
		return allowed
	}
	var refusal openapi.Error
	require.NoError(r.t, json.Unmarshal([]byte(r.body), &refusal))
	return refusal.Code
}
