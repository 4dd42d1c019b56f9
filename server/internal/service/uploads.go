package service

import (
	"cmp"
	"context"
	"errors"
	"io"
	"syscall"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// FileStore holds the content of attachments. The caller of WriteChunk holds the attachment's row lock.
type FileStore interface {
	// WriteChunk stores chunk at offset durably, and creates the file if it is missing.
	WriteChunk(objectKey uuid.UUID, offset int64, chunk []byte) error
	OpenFile(objectKey uuid.UUID) (io.ReadSeekCloser, error)
	// DeleteFile succeeds if the file is already missing.
	DeleteFile(objectKey uuid.UUID) error
}

// MediaInspector works on file headers. It fails if content does not have the expected format.
type MediaInspector interface {
	ReadDuration(content io.ReadSeeker) (time.Duration, error)
	CheckImage(content io.Reader) error
	// EraseMetadata removes a video's location and other metadata through overwrite.
	EraseMetadata(content io.ReadSeeker, overwrite func(offset int64, data []byte) error) error
}

// Attachments holds the use cases of uploading, downloading and erasing files.
type Attachments struct {
	deps *Dependencies
}

// StartUpload creates the upload that declared describes, or returns its state for a repeated
// clientId. The row holds the clientId itself, so an upload that was deleted as abandoned starts again.
func (s *Attachments) StartUpload(ctx context.Context, command Command, declared model.Attachment) (model.Attachment, error) {
	upload := declared
	upload.ObjectKey, upload.UploaderID, upload.ClientID = model.NewID(), command.Session.UserID, command.ClientID
	if err := cmp.Or(s.deps.checkWriteLimit(ctx, upload.UploaderID), upload.Normalize()); err != nil {
		return upload, err
	}
	err := s.deps.runTransaction(ctx, func(tx *transaction) error {
		if err := checkUploadTarget(tx.store, upload); err != nil {
			return err
		}
		upload.UpdatedAt = tx.now
		isNew, err := tx.store.CreateAttachmentIfAbsent(upload)
		switch {
		case err != nil:
			return err
		case !isNew:
			upload, err = readStartedUpload(tx.store, command, upload.ID)
			return err
		case upload.IsComplete():
			// An empty file has no chunk that would create it.
			return s.writeChunk(upload, nil)
		}
		return nil
	})
	return upload, err
}

// AppendChunk stores the next part of a user's upload. The last one is refused if the content is invalid.
func (s *Attachments) AppendChunk(ctx context.Context, userID, attachmentID uuid.UUID, offset int64, chunk []byte) (model.Attachment, error) {
	var upload model.Attachment
	err := s.deps.runTransaction(ctx, func(tx *transaction) (err error) {
		if upload, err = tx.store.LockAttachment(attachmentID); err != nil {
			return err
		}
		if err := cmp.Or(upload.CheckUploader(userID), checkUploadTarget(tx.store, upload), upload.CheckChunk(offset, len(chunk))); err != nil {
			return err
		}
		if err := s.writeChunk(upload, chunk); err != nil {
			return err
		}
		upload.UploadedBytes, upload.UpdatedAt = offset+int64(len(chunk)), tx.now
		if upload.IsComplete() && upload.Kind != model.AttachmentFile {
			if err := s.inspectContent(&upload); err != nil {
				return err
			}
		}
		return tx.store.UpdateAttachment(upload)
	})
	return upload, err
}

func readStartedUpload(db *store.Store, command Command, attachmentID uuid.UUID) (model.Attachment, error) {
	upload, err := db.GetAttachment(attachmentID)
	if err == nil && (upload.UploaderID != command.Session.UserID || upload.ClientID != command.ClientID) {
		return model.Attachment{}, model.NewError(model.CodeIDConflict, "id is already in use: attachmentId=%s", attachmentID)
	}
	return upload, err
}

// checkUploadTarget refuses an upload for a conversation in which its uploader cannot post.
func checkUploadTarget(db *store.Store, upload model.Attachment) error {
	if upload.ConversationID == nil {
		return nil
	}
	conversation, err := requireConversation(db, upload.UploaderID, *upload.ConversationID)
	if err != nil {
		return err
	}
	return conversation.CheckWritable()
}

func (s *Attachments) writeChunk(upload model.Attachment, chunk []byte) error {
	err := s.deps.Files.WriteChunk(upload.ObjectKey, upload.UploadedBytes, chunk)
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return model.NewError(model.CodeStorageFull, "file storage is full: chunkBytes=%d", len(chunk))
	}
	return err
}

// inspectContent validates a completed image or recording, sets a recording's duration and erases a video's metadata.
func (s *Attachments) inspectContent(upload *model.Attachment) (err error) {
	content, err := s.deps.Files.OpenFile(upload.ObjectKey)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, content.Close()) }()

	if upload.Kind == model.AttachmentPoster || upload.Kind == model.AttachmentAvatar {
		if s.deps.Media.CheckImage(content) != nil {
			return model.NewError(model.CodeInvalidMedia, "content must be a JPEG or PNG image of a supported size: kind=%s", upload.Kind)
		}
		return nil
	}
	duration, err := s.deps.Media.ReadDuration(content)
	if err != nil {
		return model.NewError(model.CodeInvalidMedia, "content must be an MP4, QuickTime or WAV file with a duration: kind=%s", upload.Kind)
	}
	if err := upload.SetDuration(duration); err != nil || upload.Kind != model.AttachmentVideo {
		return err
	}
	return s.deps.Media.EraseMetadata(content, func(offset int64, data []byte) error {
		return s.deps.Files.WriteChunk(upload.ObjectKey, offset, data)
	})
}
