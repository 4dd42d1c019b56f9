package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func TestMagicLinkReportsDerivedNameOnlyWhenItCreatesTheAccount(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)

	for _, expected := range []bool{true, false} {
		token, _ := server.requestMagicLink("ana@example.com")
		session := decodeBody[openapi.Session](server.post("/auth/magic/verify", object{"token": token, "timezone": testTimezone}))
		require.Equal(t, expected, *session.IsNameDerived)
	}
}
