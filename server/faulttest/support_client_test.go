//go:build faults

package faulttest

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

// httpClient has the app's timeout.
var httpClient = &http.Client{Timeout: 15 * time.Second, Transport: &http.Transport{}}

// errRefused marks a response after which the app would not retry.
var errRefused = errors.New("request was refused")

// object is a JSON object.
type object = map[string]any

// request can be sent to any server, and more than once.
type request struct {
	token, method, path string
	// body is sent as JSON, unless it is a []byte.
	body any
}

func buildRead(session openapi.Session, path string) request {
	return request{token: session.Token, method: http.MethodGet, path: path}
}

func buildWrite(session openapi.Session, path string, body object) request {
	return request{token: session.Token, method: http.MethodPost, path: path + "?clientId=" + uuid.NewString(), body: body}
}

func (r request) encodeBody() (content []byte, contentType string, err error) {
	if content, isBinary := r.body.([]byte); isBinary || r.body == nil {
		return content, "application/octet-stream", nil
	}
	content, err = json.Marshal(r.body)
	return content, "application/json", err
}

// sendRequest returns the body of a successful response.
func (s server) sendRequest(ctx context.Context, r request) ([]byte, error) {
	content, contentType, err := r.encodeBody()
	if err != nil {
		return nil, err
	}
	httpRequest, err := http.NewRequestWithContext(ctx, r.method, "http://"+s.address+r.path, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	httpRequest.Header = http.Header{"Authorization": {"Bearer " + r.token}, "Content-Type": {contentType}}
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	body, err := io.ReadAll(response.Body)
	if response.StatusCode >= http.StatusBadRequest {
		err = fmt.Errorf("%s %s: status=%d body=%s", r.method, r.path, response.StatusCode, body)
		if response.StatusCode < http.StatusTooManyRequests {
			err = errors.Join(errRefused, err)
		}
	}
	return body, errors.Join(err, response.Body.Close())
}

func (s server) requireSuccess(r request) []byte {
	s.t.Helper()
	body, err := s.sendRequest(s.t.Context(), r)
	require.NoError(s.t, err)
	return body
}

func fetchJSON[T any](s server, r request) (content T) {
	s.t.Helper()
	require.NoError(s.t, json.Unmarshal(s.requireSuccess(r), &content))
	return content
}

// testTeam is a workspace of two members with their direct chat.
type testTeam struct {
	ana, ben            openapi.Session
	workspaceID, chatID uuid.UUID
}

func (d *deployment) createTeam(s server) testTeam {
	d.t.Helper()
	team := testTeam{ana: d.signIn(s, "ana@example.com"), ben: d.signIn(s, "ben@example.com")}
	team.workspaceID = fetchJSON[openapi.Workspace](s, buildWrite(team.ana, "/workspaces", object{"name": "Ops"})).ID
	invite := buildWrite(team.ana, team.formatWorkspacePath("/invitations"), object{"emails": []string{team.ben.Profile.Email}})
	invitation := fetchJSON[openapi.InvitationResult](s, invite).Invitations[0]
	s.requireSuccess(buildWrite(team.ben, "/invitations/"+invitation.ID.String()+"/accept", nil))
	startChat := buildWrite(team.ana, team.formatWorkspacePath("/direct-conversations"), object{"userId": team.ben.Profile.ID})
	team.chatID = fetchJSON[openapi.ConversationState](s, startChat).Conversation.ID
	return team
}

func (d *deployment) signIn(s server, email string) openapi.Session {
	d.t.Helper()
	s.requireSuccess(buildWrite(openapi.Session{}, "/auth/magic", object{"email": email}))
	matches := regexp.MustCompile(`Your code: (\d{6})`).FindAllStringSubmatch(d.inbox.String(), -1)
	require.NotEmpty(d.t, matches)
	proof := object{"email": email, "code": matches[len(matches)-1][1], "timezone": "UTC"}
	return fetchJSON[openapi.Session](s, buildWrite(openapi.Session{}, "/auth/magic/verify", proof))
}

func (team testTeam) formatWorkspacePath(suffix string) string {
	return "/workspaces/" + team.workspaceID.String() + suffix
}

func (team testTeam) formatChatPath(suffix string) string {
	return "/conversations/" + team.chatID.String() + suffix
}

func (team testTeam) buildMessage(body string) request {
	return buildWrite(team.ana, team.formatChatPath("/messages"), object{"id": uuid.New(), "body": body})
}

// connectSocket returns the packets that a Socket.IO client of session receives until the test ends.
func connectSocket(t *testing.T, s server, session openapi.Session) *textRecorder {
	t.Helper()
	socket, response, err := new(websocket.Dialer).DialContext(t.Context(), "ws://"+s.address+"/socket.io/?EIO=4&transport=websocket", nil)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, socket.Close()) })
	require.NoError(t, response.Body.Close())

	// An open packet is answered by the handshake, and a ping by a pong.
	repliesByPacketType := map[byte]string{'0': `40{"token":"` + session.Token + `"}`, '2': "3"}
	packets := &textRecorder{}
	go func() {
		for {
			_, packet, err := socket.ReadMessage()
			if err != nil {
				return
			}
			_, err = packets.Write(packet)
			if reply, ok := repliesByPacketType[packet[0]]; ok {
				err = errors.Join(err, socket.WriteMessage(websocket.TextMessage, []byte(reply)))
			}
			if err != nil {
				return
			}
		}
	}()
	waitUntil(t, "the socket is connected", func() bool { return packets.countMatches(`40{"sid"`) > 0 })
	return packets
}
