package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/api"
	"baton/server/internal/openapi"
)

var contract, contractRouter = loadContract()

func loadContract() (*openapi3.T, routers.Router) {
	document, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		panic(err)
	}
	// Requests may use any RFC 3339 form, so the contract states this only in its description.
	document.Components.Schemas["Timestamp"].Value.Pattern = `^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$`
	router, err := legacy.NewRouter(document)
	if err != nil {
		panic(err)
	}
	return document, router
}

// object is a JSON object.
type object = map[string]any

// mergeObjects returns base with the fields of each override.
func mergeObjects(base object, overrides ...object) object {
	merged := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// testClient sends requests with a session token, or signed out if token is empty.
type testClient struct {
	t      *testing.T
	server *testServer
	token  string
}

func (s *testServer) newClient(token string) testClient {
	return testClient{t: s.t, server: s, token: token}
}

// post sends a request without a session.
func (s *testServer) post(path string, body any) testResponse {
	s.t.Helper()
	return s.newClient("").post(path, body)
}

func (c testClient) get(path string) testResponse {
	c.t.Helper()
	return c.sendBytes(http.MethodGet, path, "", nil)
}

func (c testClient) post(path string, body any) testResponse {
	c.t.Helper()
	return c.sendWrite(http.MethodPost, path, body)
}

func (c testClient) put(path string, body any) testResponse {
	c.t.Helper()
	return c.sendWrite(http.MethodPut, path, body)
}

func (c testClient) patch(path string, body any) testResponse {
	c.t.Helper()
	return c.sendWrite(http.MethodPatch, path, body)
}

func (c testClient) delete(path string) testResponse {
	c.t.Helper()
	return c.sendWrite(http.MethodDelete, path, nil)
}

// addClientID fixes the clientId of path, so that a test can repeat the write.
func addClientID(path string) string {
	return path + "?clientId=" + uuid.NewString()
}

// sendWrite adds a new clientId unless path already has a query.
func (c testClient) sendWrite(method, path string, body any) testResponse {
	c.t.Helper()
	if !strings.Contains(path, "?") {
		path = addClientID(path)
	}
	if body == nil {
		return c.sendBytes(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.sendBytes(method, path, "application/json", content)
}

func (c testClient) sendBytes(method, path, contentType string, content []byte) testResponse {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.url+path, bytes.NewReader(content))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	response, err := c.server.httpClient.Do(request)
	require.NoError(c.t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())

	if route, pathParams, err := contractRouter.FindRoute(request); err == nil {
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
			Status:                 response.StatusCode,
			Header:                 response.Header,
		}
		assert.NoError(c.t, openapi3filter.ValidateResponse(c.t.Context(), input.SetBodyBytes(body)), "%s %s", method, path)
	}
	return testResponse{t: c.t, status: response.StatusCode, header: response.Header, body: string(body)}
}

type testResponse struct {
	t      *testing.T
	status int
	header http.Header
	body   string
}

func (r testResponse) requireSuccess() {
	r.t.Helper()
	require.Contains(r.t, []int{http.StatusOK, http.StatusNoContent}, r.status, r.body)
}

func (r testResponse) requireRefusal(expectedStatus int, expectedCode openapi.ErrorCode) openapi.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.status, r.body)
	var refusal openapi.Error
	require.NoError(r.t, json.Unmarshal([]byte(r.body), &refusal))
	require.Equal(r.t, expectedCode, refusal.Code, r.body)
	return refusal
}

// decodeBody requires a successful response and returns its content.
func decodeBody[T any](response testResponse) (content T) {
	response.t.Helper()
	response.requireSuccess()
	require.NoError(response.t, json.Unmarshal([]byte(response.body), &content))
	return content
}

// runConcurrently starts all requests at the same moment and returns their responses in order.
func runConcurrently(requests ...func() testResponse) []testResponse {
	responses := make([]testResponse, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() {
			<-start
			responses[index] = request()
		})
	}
	close(start)
	group.Wait()
	return responses
}

func collectStatuses(responses []testResponse) []int {
	return mapList(responses, func(response testResponse) int { return response.status })
}

func mapList[Source, Target any](items []Source, convert func(Source) Target) []Target {
	var converted []Target
	for _, item := range items {
		converted = append(converted, convert(item))
	}
	return converted
}
