package apitest

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"baton/server/dev/samples"
	"baton/server/internal/openapi"
)

func TestDurationIsReadFromTheContainer(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	wav, _ := samples.SynthesizeWAV(3)
	cases := []struct {
		kind        string
		content     []byte
		expectedSec int
	}{{"voice", wav, 3}, {"voice", buildMP4(41_600), 42}, {"voice", buildMP4(300_900), 300}, {"video", buildMP4(120_000), 120}}
	for _, testCase := range cases {
		message := team.ana.sendFile(chatID, string(testCase.content), object{"kind": testCase.kind})

		assert.EqualValues(t, testCase.kind, message.Kind)
		assert.Equal(t, &testCase.expectedSec, message.Attachment.DurationSec)
	}
}

func TestInvalidRecordingCannotBeSent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	cases := map[string]struct {
		kind         string
		content      []byte
		expectedCode openapi.ErrorCode
	}{
		"long voice":          {"voice", buildMP4(303_000), "duration_too_long"},
		"long video":          {"video", buildMP4(123_000), "duration_too_long"},
		"no duration":         {"video", buildMP4(0), "invalid_media"},
		"truncated":           {"video", buildMP4(1000)[:60], "invalid_media"},
		"text":                {"voice", bytes.Repeat([]byte("text"), 100), "invalid_media"},
		"oversized fmt chunk": {"voice", []byte("RIFF\x24\x00\x00\x00WAVEfmt \xf0\xff\xff\xff0123456789abcdef"), "invalid_media"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			ana := team.ana.bindTo(t)
			attachmentID := ana.startUpload(buildUpload(chatID, len(testCase.content), object{"kind": testCase.kind}))

			ana.putChunk(attachmentID, 0, testCase.content).requireRefusal(http.StatusUnprocessableEntity, testCase.expectedCode)

			ana.postAttachment(chatID, attachmentID).requireRefusal(http.StatusConflict, "upload_incomplete")
		})
	}
}
