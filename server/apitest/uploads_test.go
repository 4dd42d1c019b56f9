package apitest

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io"
	"net/http"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/app"
	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

// stallChunk sends half a chunk and keeps the request open. The result drops its connection.
func (c testClient) stallChunk(attachmentID uuid.UUID, offset int) (dropConnection func()) {
	reader, writer := io.Pipe()
	request, err := http.NewRequestWithContext(c.t.Context(), http.MethodPut, fmt.Sprintf("%s/attachments/%s?offset=%d", c.server.url, attachmentID, offset), reader)
	require.NoError(c.t, err)
	request.ContentLength = chunkBytes
	request.Header.Set("Authorization", "Bearer "+c.token)
	requestErrors := make(chan error, 1)
	go func() {
		_, err := c.server.httpClient.Do(request) //nolint:bodyclose // The request fails, so it has no response.
		requestErrors <- err
	}()
	_, err = writer.Write(make([]byte, chunkBytes/2))
	require.NoError(c.t, err)
	return func() {
		require.NoError(c.t, writer.CloseWithError(io.ErrUnexpectedEOF))
		require.Error(c.t, <-requestErrors)
	}
}

func (u *testUser) downloadChecksum(attachmentID uuid.UUID) []byte {
	request, err := http.NewRequestWithContext(u.t.Context(), http.MethodGet, u.server.url+u.getDownloadPath(attachmentID), nil)
	require.NoError(u.t, err)
	response, err := u.server.httpClient.Do(request)
	require.NoError(u.t, err)
	checksum := sha256.New()
	_, err = io.Copy(checksum, response.Body)
	require.NoError(u.t, err)
	require.NoError(u.t, response.Body.Close())
	return checksum.Sum(nil)
}

func TestLargestUploadResumesOnAnotherServerAfterTwoInterruptions(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	path, request := addClientID("/attachments"), buildUpload(chatID, 100*chunkBytes)
	attachmentID := decodeBody[openapi.Upload](team.ana.post(path, request)).ID
	client, expectedChecksum, chunk := team.ana.testClient, sha256.New(), make([]byte, chunkBytes)

	for index := range 100 {
		offset := index * chunkBytes
		if index == 30 || index == 70 {
			client.stallChunk(attachmentID, offset)()
			client = team.startSibling().newClient(client.token)
			require.EqualValues(t, offset, decodeBody[openapi.Upload](client.post(path, request)).UploadedBytes)
		}
		_, err := io.ReadFull(io.TeeReader(rand.Reader, expectedChecksum), chunk)
		require.NoError(t, err)
		client.putChunk(attachmentID, offset, chunk).requireSuccess()
	}
	team.ana.postAttachment(chatID, attachmentID).requireSuccess()

	assert.Equal(t, expectedChecksum.Sum(nil), team.ben.downloadChecksum(attachmentID))
}

func TestStalledChunksDoNotDelayText(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	for range maxTestConnections + 1 {
		defer team.ana.stallChunk(team.ana.startUpload(buildUpload(chatID, chunkBytes)), 0)()
	}

	team.ana.sendText(chatID, "Hello")

	assert.Equal(t, []string{"Hello"}, collectBodies(team.ben.listMessages(chatID, "").Messages))
}

func TestRefusedChunkLeavesTheUploadIntact(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	cases := map[string]struct {
		user           *testUser
		offset         int
		chunk          []byte
		expectedStatus int
		expectedCode   openapi.ErrorCode
	}{
		"another user":       {team.ben, 3, []byte("xxx"), http.StatusForbidden, "not_sender"},
		"earlier offset":     {team.ana, 0, []byte("xxx"), http.StatusConflict, "upload_offset_mismatch"},
		"later offset":       {team.ana, 4, []byte("xx"), http.StatusConflict, "upload_offset_mismatch"},
		"more than declared": {team.ana, 3, []byte("xxxx"), http.StatusRequestEntityTooLarge, "file_too_large"},
		"oversized chunk":    {team.ana, 3, make([]byte, chunkBytes+1), http.StatusRequestEntityTooLarge, "body_too_large"},
		"empty chunk":        {team.ana, 3, nil, http.StatusUnprocessableEntity, "invalid_request"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			ana := team.ana.bindTo(t)
			attachmentID := ana.startUpload(buildUpload(chatID, 6))
			ana.putChunk(attachmentID, 0, []byte("abc")).requireSuccess()

			response := testCase.user.bindTo(t).putChunk(attachmentID, testCase.offset, testCase.chunk)

			response.requireRefusal(testCase.expectedStatus, testCase.expectedCode)
			ana.putChunk(attachmentID, 3, []byte("def")).requireSuccess()
			assert.Equal(t, "abcdef", ana.downloadFile(attachmentID).body)
		})
	}
}

func TestTwoServersAcceptOneOfTwoConcurrentChunks(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	attachmentID := team.ana.startUpload(buildUpload(team.ana.createDirectChat(team.ben), 3))
	siblingClient := team.startSibling().newClient(team.ana.token)

	statuses := collectStatuses(runConcurrently(
		func() testResponse { return team.ana.putChunk(attachmentID, 0, []byte("aaa")) },
		func() testResponse { return siblingClient.putChunk(attachmentID, 0, []byte("bbb")) },
	))

	expectedStatuses := map[string][]int{"aaa": {http.StatusOK, http.StatusConflict}, "bbb": {http.StatusConflict, http.StatusOK}}
	assert.Equal(t, expectedStatuses[team.ana.downloadFile(attachmentID).body], statuses)
}

// faultyFileStore fails like a full disk while isFailing is set.
type faultyFileStore struct {
	service.FileStore
	isFailing atomic.Bool
}

func (s *faultyFileStore) WriteChunk(objectKey uuid.UUID, offset int64, chunk []byte) error {
	if !s.isFailing.Load() {
		return s.FileStore.WriteChunk(objectKey, offset, chunk)
	}
	if err := s.FileStore.WriteChunk(objectKey, offset, chunk[:len(chunk)/2]); err != nil {
		return err
	}
	return syscall.ENOSPC
}

func (s *faultyFileStore) DeleteFile(objectKey uuid.UUID) error {
	if s.isFailing.Load() {
		return syscall.ENOSPC
	}
	return s.FileStore.DeleteFile(objectKey)
}

func startFaultyStorage(t *testing.T) (files *faultyFileStore, ana *testUser, chatID uuid.UUID) {
	files = &faultyFileStore{}
	ana = startTestServer(t, func(options *app.Options) { files.FileStore, options.Files = options.Files, files }).createAdmin("Ana", "Ops")
	return files, ana, ana.createDirectChat(ana.createMember("Ben"))
}

func TestUploadContinuesAfterAFullDisk(t *testing.T) {
	t.Parallel()
	files, ana, chatID := startFaultyStorage(t)
	attachmentID := ana.startUpload(buildUpload(chatID, 6))
	ana.putChunk(attachmentID, 0, []byte("ab")).requireSuccess()

	files.isFailing.Store(true)
	ana.putChunk(attachmentID, 2, []byte("xxxx")).requireRefusal(http.StatusInsufficientStorage, "storage_full")
	files.isFailing.Store(false)
	ana.putChunk(attachmentID, 2, []byte("cdef")).requireSuccess()

	assert.Equal(t, "abcdef", ana.downloadFile(attachmentID).body)
}

func TestStartUploadRefusals(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	cases := map[string]struct {
		fields         object
		expectedStatus int
		expectedCode   openapi.ErrorCode
	}{
		"one byte over 100 MB":      {object{"sizeBytes": 100*chunkBytes + 1}, http.StatusRequestEntityTooLarge, "file_too_large"},
		"another conversation":      {object{"conversationId": team.ben.createDirectChat(team.cai)}, http.StatusForbidden, "not_participant"},
		"id of another upload":      {object{"id": team.ben.startUpload(buildUpload(chatID, 1))}, http.StatusConflict, "id_conflict"},
		"blank name":                {object{"fileName": " \n"}, http.StatusUnprocessableEntity, "text_required"},
		"empty recording":           {object{"kind": "voice", "sizeBytes": 0}, http.StatusUnprocessableEntity, "invalid_media"},
		"avatar for a conversation": {object{"kind": "avatar"}, http.StatusUnprocessableEntity, "invalid_request"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			team.ana.bindTo(t).post("/attachments", buildUpload(chatID, 1, testCase.fields)).requireRefusal(testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestEmptyFileIsCompleteWithoutAChunk(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	attachmentID := team.ana.startUpload(buildUpload(chatID, 0))

	team.ana.postAttachment(chatID, attachmentID).requireSuccess()

	assert.Empty(t, team.ben.downloadFile(attachmentID).body)
}
