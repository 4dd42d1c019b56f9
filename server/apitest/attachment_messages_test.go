package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestAttachmentIsInTheEventTheHistoryAndAQuote(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	socket := team.ben.connectSocket()

	message := team.ana.sendFile(chatID, string(buildMP4(2000)), object{"kind": "voice", "fileName": "a.m4a", "mime": "audio/mp4", "waveform": []int{0, 50, 100}})
	team.ana.postMessage(chatID, object{"body": "Listen", "replyToMessageId": message.ID}).requireSuccess()

	expected := &openapi.Attachment{ID: message.Attachment.ID, FileName: "a.m4a", Mime: "audio/mp4", SizeBytes: 144, DurationSec: new(2), Waveform: &[]int{0, 50, 100}}
	history := team.ben.listMessages(chatID, "").Messages
	assert.Equal(t, expected, takePayloads[openapi.Message](socket, "message:new")[0].Attachment)
	assert.Equal(t, expected, history[0].Attachment)
	assert.Equal(t, expected, history[1].ReplyTo.Attachment)
}

func TestMessageRequiresTheSendersUnusedUploadForItsConversation(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	attachmentID := team.ana.uploadFile(chatID, []byte("content"))

	team.ben.postAttachment(chatID, attachmentID).requireRefusal(http.StatusForbidden, "not_sender")
	team.ana.postAttachment(team.ana.createDirectChat(team.cai), attachmentID).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	team.ana.postMessage(chatID, object{"attachmentId": attachmentID, "body": "Hi"}).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	team.ana.postAttachment(chatID, attachmentID).requireSuccess()
	team.ana.postAttachment(chatID, attachmentID).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
}

func TestVideoCannotTakeAnotherUsersPoster(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	posterID := team.ben.sendVideo(chatID).Attachment.PosterAttachmentID

	videoID := team.ana.uploadFile(chatID, buildMP4(1000), object{"kind": "video", "posterAttachmentId": posterID})

	team.ana.postAttachment(chatID, videoID).requireRefusal(http.StatusForbidden, "not_sender")
}

func TestDeletingAMessageErasesItsFile(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendFile(team.ana.createDirectChat(team.ben), "content")
	path := team.ben.getDownloadPath(message.Attachment.ID)

	deleted := decodeBody[openapi.Message](team.ana.deleteMessage(message))

	assert.Nil(t, deleted.Attachment)
	assert.Empty(t, team.listStoredFiles())
	assert.Empty(t, team.ben.searchBodies("report"))
	team.newClient("").get(path).requireRefusal(http.StatusNotFound, "not_found")
}

func TestForwardedVideoKeepsItsFilesUntilTheLastReferenceIsDeleted(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	source := team.ana.sendVideo(team.ana.createDirectChat(team.ben))
	forwarded := decodeBody[openapi.Message](team.ben.forwardMessage(source, team.ben.createDirectChat(team.cai)))

	team.ana.deleteMessage(source).requireSuccess()
	assert.Equal(t, string(buildMP4(5000)), team.cai.downloadFile(forwarded.Attachment.ID).body)
	assert.Equal(t, string(buildJPEG(t)), team.cai.downloadFile(*forwarded.Attachment.PosterAttachmentID).body)

	team.ben.deleteMessage(forwarded).requireSuccess()
	assert.Empty(t, team.listStoredFiles())
}

func TestForwardThatRacesWithDeletionKeepsTheFileOrIsRefused(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sourceChatID, targetChatID := team.ana.createDirectChat(team.ben), team.ben.createDirectChat(team.cai)
	for range 10 {
		source := team.ana.sendFile(sourceChatID, "content")

		responses := runConcurrently(
			func() testResponse { return team.ben.forwardMessage(source, targetChatID) },
			func() testResponse { return team.ana.deleteMessage(source) },
		)

		responses[1].requireSuccess()
		if responses[0].status == http.StatusOK {
			assert.Equal(t, "content", team.cai.downloadFile(decodeBody[openapi.Message](responses[0]).Attachment.ID).body)
		} else {
			responses[0].requireRefusal(http.StatusConflict, "message_deleted")
		}
	}
}

func TestSearchFindsAFileByName(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendFile(team.ana.createDirectChat(team.ben), "content", object{"fileName": "Résumé.pdf"})

	results := decodeBody[openapi.MessageResultPage](team.ben.get(team.ben.formatWorkspacePath("/messages?query=resume")))

	assert.Equal(t, []openapi.Message{message}, results.Messages)
}

func TestSharedItemsAreListedByCategoryNewestFirst(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.sendText(chatID, "Hello")
	team.ana.sendFile(chatID, "content")
	team.ana.sendFile(chatID, "content", object{"fileName": "photo.png", "mime": "image/png"})
	team.ana.sendFile(chatID, "content", object{"fileName": "logo.svg", "mime": "image/svg+xml"})
	team.ana.sendVideo(chatID)
	team.ana.deleteMessage(team.ana.sendFile(chatID, "deleted")).requireSuccess()
	team.ana.sendFile(team.ana.createDirectChat(team.cai), "content", object{"fileName": "other.png", "mime": "image/png"})

	for category, expectedNames := range map[string][]string{"media": {"clip.mp4", "photo.png"}, "files": {"logo.svg", "report.pdf"}, "docs": nil} {
		page := decodeBody[openapi.MessageResultPage](team.ben.get(fmt.Sprintf("/conversations/%s/shared-items?category=%s", chatID, category)))

		assert.Equal(t, expectedNames, mapList(page.Messages, func(message openapi.Message) string { return message.Attachment.FileName }))
	}
}

func TestSharedItemsRequireParticipation(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	path := fmt.Sprintf("/conversations/%s/shared-items?category=files", team.ana.createDirectChat(team.ben))

	team.cai.get(path).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestPushDescribesAnAttachment(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)

	team.ana.sendFile(chatID, "content")
	team.ana.sendFile(chatID, "content", object{"mime": "image/png"})
	team.ana.sendFile(chatID, string(buildMP4(1000)), object{"kind": "voice"})
	team.ana.sendVideo(chatID)

	assert.Equal(t, []string{"Ana · report.pdf", "Ana · Photo", "Ana · Voice message", "Ana · Video"}, team.ben.listPushTexts())
}
