package openapi

import "baton/server/internal/model"

// ToAttachment returns the fields that the uploader declares.
func (r UploadRequest) ToAttachment() model.Attachment {
	return model.Attachment{
		ID:                 r.ID,
		Kind:               model.AttachmentKind(r.Kind),
		ConversationID:     r.ConversationID,
		FileName:           r.FileName,
		Mime:               r.Mime,
		SizeBytes:          r.SizeBytes,
		Width:              r.Width,
		Height:             r.Height,
		Waveform:           GetValue(r.Waveform),
		PosterAttachmentID: r.PosterAttachmentID,
	}
}

// ConvertUpload returns an upload's progress.
func ConvertUpload(upload model.Attachment) Upload {
	return Upload{ID: upload.ID, ObjectKey: upload.ObjectKey.String(), UploadedBytes: upload.UploadedBytes, IsComplete: upload.IsComplete()}
}

// ConvertDownload returns a signed link.
func ConvertDownload(link model.DownloadLink) Download {
	return Download{Path: link.Path, ExpiresAt: Timestamp(link.ExpiresAt)}
}

func convertAttachment(attachment model.Attachment) Attachment {
	converted := Attachment{
		ID:                 attachment.ID,
		FileName:           attachment.FileName,
		Mime:               attachment.Mime,
		SizeBytes:          attachment.SizeBytes,
		DurationSec:        attachment.DurationSec,
		Width:              attachment.Width,
		Height:             attachment.Height,
		PosterAttachmentID: attachment.PosterAttachmentID,
	}
	if len(attachment.Waveform) > 0 {
		converted.Waveform = &attachment.Waveform
	}
	return converted
}
