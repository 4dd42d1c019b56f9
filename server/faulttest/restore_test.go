//go:build faults

package faulttest

import (
	"fmt"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

// The commands are those of docs/deployment.md.
func TestBackupIsRestoredIntoANewDeployment(t *testing.T) {
	source := startDeployment(t)
	original := source.startServer()
	team := source.createTeam(original)
	message, attachmentID := team.buildMessage("Hello"), team.sendFile(original, "file content")
	original.requireSuccess(message)
	readHistory := buildRead(team.ben, team.formatChatPath("/messages"))
	expectedHistory := string(original.requireSuccess(readHistory))
	dumpPath, archivePath := filepath.Join(t.TempDir(), "baton.dump"), filepath.Join(t.TempDir(), "files.tar")

	target := startDeployment(t)
	for _, step := range []program{
		source.buildPostgresProgram("pg_dump", "--format=custom", "--file="+dumpPath, source.databaseURL),
		{args: []string{"tar", "-cf", archivePath, "-C", source.fileDirectory, "."}},
		target.buildPostgresProgram("pg_restore", "--no-owner", "--single-transaction", "--dbname="+target.databaseURL, dumpPath),
		target.buildPostgresProgram("psql", "--command=ANALYZE", target.databaseURL),
		{args: []string{"tar", "-xf", archivePath, "-C", target.fileDirectory}},
	} {
		require.NoError(t, step.runToCompletion())
	}
	restored := target.startServer()

	restored.requireSuccess(message)
	assert.JSONEq(t, expectedHistory, string(restored.requireSuccess(readHistory)), "a repeated write must change nothing")
	download := fetchJSON[openapi.Download](restored, buildRead(team.ben, "/attachments/"+attachmentID.String()))
	assert.Equal(t, "file content", string(restored.requireSuccess(buildRead(team.ben, download.Path))))
	team.sendFile(restored, "new content")
}

func (team testTeam) sendFile(s server, content string) (attachmentID uuid.UUID) {
	s.t.Helper()
	attachmentID = uuid.New()
	s.requireSuccess(buildWrite(team.ana, "/attachments", object{
		"id": attachmentID, "kind": "file", "conversationId": team.chatID, "fileName": "notes.txt", "mime": "text/plain", "sizeBytes": len(content),
	}))
	s.requireSuccess(request{token: team.ana.Token, method: http.MethodPut, path: fmt.Sprintf("/attachments/%s?offset=0", attachmentID), body: []byte(content)})
	s.requireSuccess(buildWrite(team.ana, team.formatChatPath("/messages"), object{"id": uuid.New(), "attachmentId": attachmentID}))
	return attachmentID
}
