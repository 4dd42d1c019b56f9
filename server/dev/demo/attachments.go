package demo

import (
	"github.com/google/uuid"

	"baton/server/dev/samples"
	"baton/server/internal/model"
	"baton/server/internal/service"
)

func (s *script) sendPhoto(conversationID uuid.UUID, sender user, fileName string) {
	const width, height = 720, 540
	content, err := samples.DrawPhoto(width, height)
	s.recordError(err)
	s.sendAttachment(conversationID, sender, content, model.Attachment{
		Kind: model.AttachmentFile, FileName: fileName, Mime: "image/jpeg", Width: new(width), Height: new(height),
	})
}

func (s *script) sendPDF(conversationID uuid.UUID, sender user, title, text string) {
	s.sendAttachment(conversationID, sender, samples.BuildPDF(title, text), model.Attachment{
		Kind: model.AttachmentFile, FileName: title + ".pdf", Mime: "application/pdf",
	})
}

func (s *script) sendVoice(conversationID uuid.UUID, sender user, durationSec uint32) {
	content, waveform := samples.SynthesizeWAV(durationSec)
	s.sendAttachment(conversationID, sender, content, model.Attachment{
		Kind: model.AttachmentVoice, FileName: "Voice message.wav", Mime: "audio/wav", Waveform: waveform,
	})
}

func (s *script) sendAttachment(conversationID uuid.UUID, sender user, content []byte, declared model.Attachment) {
	declared.ID, declared.ConversationID, declared.SizeBytes = uuid.New(), &conversationID, int64(len(content))
	s.recordOutcome(s.services.Attachments.StartUpload(s.ctx, sender.newCommand(), declared))
	s.recordOutcome(s.services.Attachments.AppendChunk(s.ctx, sender.ID, declared.ID, 0, content))
	s.sendMessage(conversationID, sender, service.SendMessageInput{AttachmentID: &declared.ID})
}
