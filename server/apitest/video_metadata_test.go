package apitest

import (
	"encoding/binary"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func buildBox(boxType string, payloads ...[]byte) []byte {
	content := slices.Concat(append([][]byte{[]byte(boxType)}, payloads...)...)
	return append(binary.BigEndian.AppendUint32(nil, uint32(4+len(content))), content...) //nolint:gosec // Test boxes are small.
}

func TestVideoIsStoredWithoutItsLocation(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	movieHeader := make([]byte, 100)
	movieHeader[15], movieHeader[19] = 1, 5 // The timescale and the duration.
	location := buildBox("\xa9xyz", []byte("+52.5200+013.4050/"))
	video := buildBox("moov", buildBox("mvhd", movieHeader), buildBox("udta", location))

	attachmentID := team.ana.uploadFile(chatID, video, object{"kind": "video", "mime": "video/mp4"})
	team.ana.postAttachment(chatID, attachmentID).requireSuccess()

	expected := buildBox("moov", buildBox("mvhd", movieHeader), buildBox("free", make([]byte, len(location))))
	assert.Equal(t, string(expected), team.ben.downloadFile(attachmentID).body)
}
