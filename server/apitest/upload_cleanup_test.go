package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func TestCleanupDeletesOnlyAbandonedUploads(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.sendFile(chatID, "a", object{"fileName": "sent"})
	team.ana.uploadFile(chatID, []byte("a"), object{"fileName": "never sent"})
	team.ana.putChunk(team.ana.startUpload(buildUpload(chatID, 2)), 0, []byte("a")).requireSuccess()
	team.clock.Advance(25 * time.Hour)
	team.ana.uploadFile(chatID, []byte("a"), object{"fileName": "recent"})

	require.NoError(t, team.app.Services.Attachments.DeleteAbandonedUploads(t.Context()))

	assert.Equal(t, []string{"recent", "sent"}, team.queryText("SELECT file_name FROM attachments ORDER BY 1"))
	assert.Len(t, team.listStoredFiles(), 2)
}

func TestAbandonedUploadStartsAgainUnderItsClientID(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	path, request := addClientID("/attachments"), buildUpload(team.ana.createDirectChat(team.ben), 2)
	team.ana.putChunk(decodeBody[openapi.Upload](team.ana.post(path, request)).ID, 0, []byte("a")).requireSuccess()
	team.clock.Advance(25 * time.Hour)
	require.NoError(t, team.app.Services.Attachments.DeleteAbandonedUploads(t.Context()))

	upload := decodeBody[openapi.Upload](team.ana.post(path, request))

	assert.Zero(t, upload.UploadedBytes)
}

func TestCleanupErasesAFileWhoseDeletionFailed(t *testing.T) {
	t.Parallel()
	files, ana, chatID := startFaultyStorage(t)
	message := ana.sendFile(chatID, "content")
	files.isFailing.Store(true)
	ana.deleteMessage(message).requireRefusal(http.StatusInternalServerError, "internal")
	files.isFailing.Store(false)

	require.NoError(t, ana.server.app.Services.Attachments.DeleteAbandonedUploads(t.Context()))

	assert.Empty(t, ana.server.listStoredFiles())
}
