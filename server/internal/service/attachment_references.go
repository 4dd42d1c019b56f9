package service

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// uploadRetention is the time after its last chunk at which an unclaimed upload counts as abandoned.
const uploadRetention = 24 * time.Hour

// DeleteAbandonedUploads deletes the uploads that nothing claimed in time, and erases every released
// file, also those that a crash left behind. Several servers may run it at once.
func (s *Attachments) DeleteAbandonedUploads(ctx context.Context) error {
	db := s.deps.Database.WithContext(ctx)
	releasedFiles, err := db.ListReleasedFiles()
	if err != nil {
		return err
	}
	abandonedFiles, err := db.DeleteUnclaimedAttachments(s.deps.Now().Add(-uploadRetention))
	if err != nil {
		return err
	}
	return s.deps.eraseReleasedFiles(ctx, append(releasedFiles, abandonedFiles...))
}

// claimAttachment puts the actor's completed upload, with its poster, to use. conversationID is
// uuid.Nil for an avatar.
func (tx *transaction) claimAttachment(attachmentID, conversationID uuid.UUID, kinds ...model.AttachmentKind) (model.Attachment, error) {
	attachment, err := tx.store.LockAttachment(attachmentID)
	if err != nil {
		return attachment, err
	}
	if err := cmp.Or(attachment.CheckUploader(tx.actorID), attachment.CheckClaimable(conversationID, kinds)); err != nil {
		return attachment, err
	}
	if attachment.PosterAttachmentID != nil {
		if _, err := tx.claimAttachment(*attachment.PosterAttachmentID, conversationID, model.AttachmentPoster); err != nil {
			return attachment, err
		}
	}
	attachment.IsClaimed = true
	return attachment, tx.store.UpdateAttachment(attachment)
}

// copyAttachment gives conversationID its own row for an attachment and its poster. The lock makes
// a concurrent deletion of the source wait, so that it sees the copy and keeps the stored file.
func (tx *transaction) copyAttachment(sourceID, conversationID uuid.UUID) (model.Attachment, error) {
	attachment, err := tx.store.LockAttachment(sourceID)
	if err != nil {
		return attachment, replaceNotFound(err, model.NewError(model.CodeMessageDeleted, "attachment is deleted: attachmentId=%s", sourceID))
	}
	if attachment.PosterAttachmentID != nil {
		poster, err := tx.copyAttachment(*attachment.PosterAttachmentID, conversationID)
		if err != nil {
			return attachment, err
		}
		attachment.PosterAttachmentID = &poster.ID
	}
	attachment.ID, attachment.UploaderID, attachment.ConversationID = model.NewID(), tx.actorID, &conversationID
	return attachment, tx.store.CreateAttachment(attachment)
}

// deleteAttachment deletes an attachment and its poster, unless attachmentID is nil. A stored file
// that loses its last reference is erased after the commit.
func (tx *transaction) deleteAttachment(attachmentID *uuid.UUID) error {
	if attachmentID == nil {
		return nil
	}
	attachment, err := tx.store.GetAttachment(*attachmentID)
	if err != nil {
		return err
	}
	files, err := tx.store.DeleteAttachment(attachment.ID)
	if err != nil {
		return err
	}
	tx.releasedFiles = append(tx.releasedFiles, files...)
	return tx.deleteAttachment(attachment.PosterAttachmentID)
}

// replaceAvatar claims the new avatar and deletes the previous one. Either key can be nil.
func (tx *transaction) replaceAvatar(previousKey, avatarKey *uuid.UUID) error {
	if avatarKey != nil {
		if _, err := tx.claimAttachment(*avatarKey, uuid.Nil, model.AttachmentAvatar); err != nil {
			return err
		}
	}
	return tx.deleteAttachment(previousKey)
}

// eraseReleasedFiles must run after the commit that released files. Of two concurrent deletions,
// the later one then counts no reference.
func (d *Dependencies) eraseReleasedFiles(ctx context.Context, files []model.ReleasedFile) (err error) {
	for _, file := range files {
		err = errors.Join(err, d.eraseReleasedFile(d.Database.WithContext(ctx), file))
	}
	return err
}

func (d *Dependencies) eraseReleasedFile(db *store.Store, file model.ReleasedFile) error {
	referenceCount, err := db.CountFileReferences(file.ObjectKey)
	if err != nil {
		return err
	}
	if referenceCount == 0 {
		if err := d.Files.DeleteFile(file.ObjectKey); err != nil {
			return fmt.Errorf("erase file: objectKey=%s: %w", file.ObjectKey, err)
		}
	}
	return db.DeleteReleasedFile(file)
}
