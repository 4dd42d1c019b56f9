package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestNewAvatarIsAnnouncedToMembers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	socket := team.ben.connectSocket()

	avatarKey := team.ana.setAvatar()

	assert.Equal(t, &avatarKey, takePayloads[openapi.Member](socket, "member:updated")[0].AvatarKey)
}

func TestOnlyActiveMembersOfASharedWorkspaceDownloadAnAvatar(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.removeMember(team.cai).requireSuccess()

	avatarKey := team.ana.setAvatar()

	assert.Equal(t, string(buildJPEG(t)), team.ben.downloadFile(avatarKey).body)
	team.cai.requestDownloadLink(avatarKey).requireRefusal(http.StatusForbidden, "not_member")
	team.createUser("Eve").requestDownloadLink(avatarKey).requireRefusal(http.StatusForbidden, "not_member")
}

func TestAvatarMustBeAnImage(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createUser("Ana")

	ana.putChunk(ana.startAvatarUpload(4), 0, []byte("text")).requireRefusal(http.StatusUnprocessableEntity, "invalid_media")
}

func TestReplacingAnAvatarErasesThePreviousFile(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createUser("Ana")
	ana.setAvatar()

	avatarKey := ana.setAvatar()

	assert.Equal(t, &avatarKey, ana.getProfile().AvatarKey)
	assert.Len(t, ana.server.listStoredFiles(), 1)
}

func TestRemovingAnAvatarErasesItsFile(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createUser("Ana")
	ana.setAvatar()

	profile := decodeBody[openapi.Profile](ana.patch("/me", object{"removeAvatar": true}))

	assert.Nil(t, profile.AvatarKey)
	assert.Empty(t, ana.server.listStoredFiles())
}

func TestDeletingAnAccountErasesItsAvatar(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createUser("Ana")
	ana.setAvatar()

	ana.delete("/me").requireSuccess()

	assert.Empty(t, ana.server.listStoredFiles())
}
