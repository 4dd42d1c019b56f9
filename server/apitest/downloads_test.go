package apitest

import (
	"io"
	"mime"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFileNameIsTheSameInTheChatAndInTheDownload(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	expectedNames := map[string]string{
		"Größe रिपोर्ट 50%.pdf": "Größe रिपोर्ट 50%.pdf",
		"a\"b;\r\nX: y.pdf":     `a"b; X: y.pdf`,
		"../notes\u202efdp.exe": ".._notesfdp.exe",
	}
	for fileName, expectedName := range expectedNames {
		attachment := team.ana.sendFile(chatID, "content", object{"fileName": fileName}).Attachment

		_, parameters, err := mime.ParseMediaType(team.ben.downloadFile(attachment.ID).header.Get("Content-Disposition"))

		require.NoError(t, err)
		assert.Equal(t, expectedName, attachment.FileName)
		assert.Equal(t, expectedName, parameters["filename"])
	}
}

func TestFilesWithTheSameNameKeepTheirOwnContent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)

	first, second := team.ana.sendFile(chatID, "first"), team.ana.sendFile(chatID, "second")

	assert.Equal(t, "first", team.ben.downloadFile(first.Attachment.ID).body)
	assert.Equal(t, "second", team.ben.downloadFile(second.Attachment.ID).body)
}

func TestDownloadServesARange(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendFile(team.ana.createDirectChat(team.ben), "0123456789")
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, team.url+team.ben.getDownloadPath(message.Attachment.ID), nil)
	require.NoError(t, err)
	request.Header.Set("Range", "bytes=2-4")

	response, err := team.httpClient.Do(request)

	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusPartialContent, response.StatusCode)
	assert.Equal(t, "234", string(body))
}

func TestDownloadIsNeverExecutableContent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	expectedTypes := map[string]string{
		"text/html": "application/octet-stream", "image/svg+xml": "application/octet-stream",
		"image/png, text/html": "application/octet-stream", "IMAGE/PNG; a=b": "image/png",
	}
	for declaredType, expectedType := range expectedTypes {
		message := team.ana.sendFile(chatID, "<script></script>", object{"mime": declaredType})

		header := team.ben.downloadFile(message.Attachment.ID).header

		assert.Equal(t, expectedType, header.Get("Content-Type"))
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
		assert.Equal(t, "attachment; filename=report.pdf", header.Get("Content-Disposition"))
	}
}

func TestDownloadLinkExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	path := team.ben.getDownloadPath(team.ana.sendFile(team.ana.createDirectChat(team.ben), "content").Attachment.ID)
	team.clock.Advance(15*time.Minute - time.Second)
	team.newClient("").get(path).requireSuccess()

	team.clock.Advance(time.Second)

	team.newClient("").get(path).requireRefusal(http.StatusForbidden, "download_link_invalid")
}

func TestAlteredDownloadLinkIsRefused(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	ownID := team.ana.sendFile(team.ana.createDirectChat(team.ben), "content").Attachment.ID
	otherID := team.ana.sendFile(team.ana.createDirectChat(team.cai), "private").Attachment.ID
	path := team.ben.getDownloadPath(ownID)

	for original, replacement := range map[string]string{ownID.String(): otherID.String(), "expires=1": "expires=2", "signature=": "signature=A", "&signature": "&other"} {
		team.newClient("").get(strings.Replace(path, original, replacement, 1)).requireRefusal(http.StatusForbidden, "download_link_invalid")
	}
}

func TestOnlyCurrentParticipantsGetADownloadLink(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	attachmentID := team.ben.sendFile(groupID, "content").Attachment.ID

	team.ana.removeParticipant(groupID, team.ben).requireSuccess()

	team.cai.requestDownloadLink(attachmentID).requireSuccess()
	team.ben.requestDownloadLink(attachmentID).requireRefusal(http.StatusForbidden, "not_participant")
	team.dee.requestDownloadLink(attachmentID).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestUnsentUploadIsPrivate(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	attachmentID := team.ana.uploadFile(team.ana.createDirectChat(team.ben), []byte("content"))

	team.ben.requestDownloadLink(attachmentID).requireRefusal(http.StatusForbidden, "not_sender")
}
