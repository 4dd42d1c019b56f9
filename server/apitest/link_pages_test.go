package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestLinkPagesOpenTheAppWithoutASession(t *testing.T) {
	t.Parallel()
	client := startTestServer(t).newClient("")
	taskID := uuid.NewString()

	for path, expectedURL := range map[string]string{
		"/open":                 "baton://",
		"/open/invitations":     "baton://invitations",
		"/open/tasks/" + taskID: "baton://tasks/" + taskID,
		"/open/tasks/truncated": "baton://",
	} {
		assert.Contains(t, client.get(path).body, `href="`+expectedURL+`"`, path)
	}
}
