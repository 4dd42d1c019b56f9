package apitest

import (
	"encoding/binary"
	"fmt"
	"net/http"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"baton/server/dev/samples"
	"baton/server/internal/openapi"
)

const chunkBytes = 1 << 20

// buildUpload describes a file named report.pdf, unless fields say otherwise.
func buildUpload(conversationID uuid.UUID, sizeBytes int, fields ...object) object {
	return mergeObjects(object{
		"id": uuid.New(), "kind": "file", "conversationId": conversationID,
		"fileName": "report.pdf", "mime": "application/pdf", "sizeBytes": sizeBytes,
	}, fields...)
}

// buildMP4 returns a container whose movie header follows its media data, as in a phone's recording.
func buildMP4(durationMs uint32) []byte {
	header := make([]byte, 100)
	binary.BigEndian.PutUint32(header[12:], 1000)
	binary.BigEndian.PutUint32(header[16:], durationMs)
	return slices.Concat([]byte("\x00\x00\x00\x10ftypisom\x00\x00\x00\x00\x00\x00\x00\x0cmdatdata\x00\x00\x00\x74moov\x00\x00\x00\x6cmvhd"), header)
}

func buildJPEG(t *testing.T) []byte {
	t.Helper()
	content, err := samples.DrawPhoto(8, 6)
	require.NoError(t, err)
	return content
}

func (u *testUser) startUpload(request object) uuid.UUID {
	u.t.Helper()
	return decodeBody[openapi.Upload](u.post("/attachments", request)).ID
}

func (c testClient) putChunk(attachmentID uuid.UUID, offset int, chunk []byte) testResponse {
	c.t.Helper()
	return c.sendBytes(http.MethodPut, fmt.Sprintf("/attachments/%s?offset=%d", attachmentID, offset), "application/octet-stream", chunk)
}

func (u *testUser) uploadFile(conversationID uuid.UUID, content []byte, fields ...object) uuid.UUID {
	u.t.Helper()
	attachmentID := u.startUpload(buildUpload(conversationID, len(content), fields...))
	u.putChunk(attachmentID, 0, content).requireSuccess()
	return attachmentID
}

func (u *testUser) postAttachment(conversationID, attachmentID uuid.UUID) testResponse {
	u.t.Helper()
	return u.postMessage(conversationID, object{"attachmentId": attachmentID})
}

func (u *testUser) sendFile(conversationID uuid.UUID, content string, fields ...object) openapi.Message {
	u.t.Helper()
	return decodeBody[openapi.Message](u.postAttachment(conversationID, u.uploadFile(conversationID, []byte(content), fields...)))
}

func (u *testUser) sendVideo(conversationID uuid.UUID) openapi.Message {
	u.t.Helper()
	posterID := u.uploadFile(conversationID, buildJPEG(u.t), object{"kind": "poster", "mime": "image/jpeg"})
	return u.sendFile(conversationID, string(buildMP4(5000)), object{"kind": "video", "fileName": "clip.mp4", "mime": "video/mp4", "posterAttachmentId": posterID})
}

func (u *testUser) startAvatarUpload(sizeBytes int) uuid.UUID {
	u.t.Helper()
	return u.startUpload(object{"id": uuid.New(), "kind": "avatar", "fileName": "avatar.jpg", "mime": "image/jpeg", "sizeBytes": sizeBytes})
}

func (u *testUser) setAvatar() uuid.UUID {
	u.t.Helper()
	content := buildJPEG(u.t)
	avatarKey := u.startAvatarUpload(len(content))
	u.putChunk(avatarKey, 0, content).requireSuccess()
	u.patch("/me", object{"avatarKey": avatarKey}).requireSuccess()
	return avatarKey
}

func (u *testUser) requestDownloadLink(attachmentID uuid.UUID) testResponse {
	u.t.Helper()
	return u.get("/attachments/" + attachmentID.String())
}

func (u *testUser) getDownloadPath(attachmentID uuid.UUID) string {
	u.t.Helper()
	return decodeBody[openapi.Download](u.requestDownloadLink(attachmentID)).Path
}

// downloadFile follows a new link without a session.
func (u *testUser) downloadFile(attachmentID uuid.UUID) testResponse {
	u.t.Helper()
	response := u.server.newClient("").get(u.getDownloadPath(attachmentID))
	response.requireSuccess()
	return response
}

func (s *testServer) listStoredFiles() []string {
	s.t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.options.Config.FileDirectory, "*", "*"))
	require.NoError(s.t, err)
	return paths
}
