package apitest

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listJSONRequests returns a valid request for each operation that takes a JSON body.
func (f *accessFixture) listJSONRequests() map[string]operationRequest {
	requests := map[string]operationRequest{}
	for _, row := range f.buildAccessRows(f.creator) {
		if _, isListed := requests[row.operationID]; !isListed && operationsByID[row.operationID].getJSONSchema() != nil {
			requests[row.operationID] = row.request
		}
	}
	return requests
}

// sendFieldValues sends each of values, which are JSON, in each field of each operation's body.
func (f *accessFixture) sendFieldValues(values []string, check func(response testResponse, description string)) {
	for operationID, valid := range f.listJSONRequests() {
		for field := range operationsByID[operationID].getJSONSchema().Properties {
			for _, value := range values {
				request := valid
				request.body = mergeObjects(valid.body, buildNewIDs(operationID), object{field: json.RawMessage(value)})
				check(f.sendOperation(f.creator, operationID, request), fmt.Sprintf("%s %s=%s", operationID, field, value))
			}
		}
	}
}

// buildNewIDs keeps a repeated creation from being refused as an id conflict.
func buildNewIDs(operationID string) object {
	if operationID == "createTask" {
		return object{"id": uuid.New(), "conversationId": uuid.New()}
	}
	return object{"id": uuid.New()}
}

func TestEveryOperationRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	fixture := createAccessFixture(t)
	expectedStatuses := map[string]int{
		``:                     http.StatusUnprocessableEntity,
		`{"name": "Op`:         http.StatusUnprocessableEntity,
		`[]`:                   http.StatusUnprocessableEntity,
		`null`:                 http.StatusUnprocessableEntity,
		"{\"name\": \"\xff\"}": http.StatusUnprocessableEntity,

		strings.Repeat(`{"a":`, 20_000) + "1" + strings.Repeat("}", 20_000): http.StatusUnprocessableEntity,
		strings.Repeat(" ", 1<<20) + "{}":                                   http.StatusRequestEntityTooLarge,
	}

	for operationID, request := range fixture.listJSONRequests() {
		for body, expected := range expectedStatuses {
			response := fixture.sendOperationBytes(fixture.creator, operationID, request, []byte(body))
			assert.Equal(t, expected, response.status, "%s body=%.20q", operationID, body)
		}
	}
}

func TestEveryFieldRefusesAWrongTypeAndNUL(t *testing.T) {
	t.Parallel()
	values := []string{`null`, `0.5`, `1e999`, `[null]`, `"a\u0000b"`}

	createAccessFixture(t).sendFieldValues(values, func(response testResponse, description string) {
		assert.Equal(t, http.StatusUnprocessableEntity, response.status, description)
	})
}

func TestNoFieldValueCausesAServerError(t *testing.T) {
	t.Parallel()
	values := []string{
		`""`, `" "`, `"\ud800"`, `"../%s'\"@name?\r\n"`, `"00000000-0000-0000-0000-000000000000"`,
		`"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59-23:59"`, `-1`, `9223372036854775807`, `[]`, `{}`,
	}

	createAccessFixture(t).sendFieldValues(values, func(response testResponse, description string) {
		assert.Less(t, response.status, http.StatusInternalServerError, description)
	})
}

func TestNoParameterValueCausesAServerError(t *testing.T) {
	t.Parallel()
	fixture := createAccessFixture(t)
	extremeCursor := base64.RawURLEncoding.EncodeToString([]byte(`{"d":"9999-12-31T23:59:59-23:59","t":"0000-01-01T00:00:00Z"}`))
	values := []string{"", "\x00", "\xff", "\u0301", `%_\'@name?`, "-1", "9223372036854775807", "0000-01-01T00:00:00+23:59", uuid.Nil.String(), extremeCursor}

	for _, row := range fixture.buildAccessRows(fixture.creator) {
		for _, parameter := range operationsByID[row.operationID].Parameters {
			if parameter.Value.Name == "clientId" {
				continue
			}
			for _, value := range values {
				query, err := url.ParseQuery(row.request.query)
				require.NoError(t, err)
				query.Set(parameter.Value.Name, value)

				response := fixture.sendOperation(fixture.creator, row.operationID, operationRequest{query: query.Encode()})

				assert.Less(t, response.status, http.StatusInternalServerError, "%s %s", row.operationID, query.Encode())
			}
		}
	}
}

func TestRepeatedParameterDoesNotEvadeValidation(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createAdmin("Ana", "Ops")

	for _, query := range []string{"limit=1&limit=101", "limit=101&limit=1"} {
		ana.get(ana.formatWorkspacePath("/tasks?%s", query)).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	}
}

func TestConnectionClosedDuringTheBodyIsNotAServerError(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.url, "http://"))
	require.NoError(t, err)
	_, err = fmt.Fprint(connection, "POST /workspaces HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100\r\nExpect: 100-continue\r\n",
		"Authorization: Bearer ", server.createUnverifiedUser("Ana").token, "\r\n\r\n")
	require.NoError(t, err)
	// The server answers 100 Continue when it starts to read the body.
	_, err = connection.Read(make([]byte, 100))
	require.NoError(t, err)

	require.NoError(t, connection.Close())

	waitUntil(t, func() bool { return strings.Contains(server.logs.String(), "route=/workspaces") })
	assert.Contains(t, server.logs.String(), "route=/workspaces status=499")
}

// openRawSocket completes the handshake without a Socket.IO client.
func (u *testUser) openRawSocket() *websocket.Conn {
	u.t.Helper()
	connection, err := dialWebSocket(u.server.url, u.server.url)
	require.NoError(u.t, err)
	u.t.Cleanup(func() { assert.NoError(u.t, connection.Close()) })
	require.NoError(u.t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	_, _, err = connection.ReadMessage()
	require.NoError(u.t, err)
	require.NoError(u.t, connection.WriteMessage(websocket.TextMessage, []byte(`40{"token":"`+u.token+`"}`)))
	_, _, err = connection.ReadMessage()
	require.NoError(u.t, err)
	return connection
}

func TestMalformedOrOversizedPacketClosesOnlyItsSocket(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createUser("Ana")
	otherSocket := ana.connectSocket()
	packets := []string{`x`, `49`, `42`, `42{}`, `42[]`, `42[null]`, `42["typing"`, `40[]`, `42["typing","` + strings.Repeat("a", 4096) + `"]`}

	for _, packet := range packets {
		connection := ana.openRawSocket()
		require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(packet)))

		_, _, err := connection.ReadMessage()

		require.Error(t, err, "%.20s", packet)
	}
	ana.patch("/me", object{}).requireSuccess()
	assert.Equal(t, []string{"profile:updated"}, otherSocket.takeEventNames())
}

func TestClientEventWithAWrongPayloadIsRefused(t *testing.T) {
	t.Parallel()
	connection := startTestServer(t).createUser("Ana").openRawSocket()

	for _, name := range listEventNames("ClientEvents") {
		for _, payload := range []string{`null`, `42`, `[]`, `{}`, `{"conversationId":42}`, `{"conversationId":"\u0000"}`} {
			require.NoError(t, connection.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, `421[%q,%s]`, name, payload)))

			_, reply, err := connection.ReadMessage()

			require.NoError(t, err)
			assert.Contains(t, string(reply), `"code":"invalid_request"`, "%s %s", name, payload)
		}
	}
}
