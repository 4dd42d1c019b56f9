package apitest

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLogsHoldNoSignedURLOrFileName(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana := server.createAdmin("Ana", "Ops")
	path := ana.getDownloadPath(ana.sendFile(ana.createTask(ana).ConversationID, "content").Attachment.ID)
	_, signature, _ := strings.Cut(path, "signature=")

	ana.get(path).requireSuccess()

	waitUntil(t, func() bool { return strings.Contains(server.logs.String(), "route=/downloads/") })
	assert.NotContains(t, server.logs.String(), signature)
	assert.NotContains(t, server.logs.String(), "report.pdf")
}

func TestResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()

	response := startTestServer(t).createUnverifiedUser("Ana").get("/me")

	assert.Equal(t, "no-store", response.header.Get("Cache-Control"))
}
