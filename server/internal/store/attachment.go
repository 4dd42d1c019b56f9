package store

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"baton/server/internal/model"
)

// CreateAttachment inserts attachment.
func (s *Store) CreateAttachment(attachment model.Attachment) error {
	return s.insert(&attachment)
}

// CreateAttachmentIfAbsent inserts attachment unless its id exists, and reports whether it did.
func (s *Store) CreateAttachmentIfAbsent(attachment model.Attachment) (bool, error) {
	return s.insertIfAbsent(&attachment)
}

// UpdateAttachment writes a locked attachment.
func (s *Store) UpdateAttachment(attachment model.Attachment) error {
	return s.update(&attachment)
}

// GetAttachment returns an attachment.
func (s *Store) GetAttachment(attachmentID uuid.UUID) (model.Attachment, error) {
	return takeRow[model.Attachment](s.db.Where("id = ?", attachmentID))
}

// LockAttachment returns an attachment, locked for a change. The lock also guards its stored file.
func (s *Store) LockAttachment(attachmentID uuid.UUID) (model.Attachment, error) {
	return takeRow[model.Attachment](s.db.Clauses(forUpdate).Where("id = ?", attachmentID))
}

// DeleteAttachment deletes an attachment and returns the file that it released.
func (s *Store) DeleteAttachment(attachmentID uuid.UUID) ([]model.ReleasedFile, error) {
	return s.deleteAttachments(clause.Expr{SQL: "id = ?", Vars: []any{attachmentID}})
}

// DeleteUnclaimedAttachments deletes the unclaimed attachments that last changed before cutoff,
// apart from locked ones, and returns the files that they released.
func (s *Store) DeleteUnclaimedAttachments(cutoff time.Time) ([]model.ReleasedFile, error) {
	return s.deleteAttachments(clause.Expr{
		SQL:  "id IN (SELECT id FROM attachments WHERE NOT is_claimed AND updated_at < ? FOR UPDATE SKIP LOCKED)",
		Vars: []any{cutoff},
	})
}

func (s *Store) deleteAttachments(condition clause.Expr) ([]model.ReleasedFile, error) {
	var files []model.ReleasedFile
	err := s.db.Raw(`
		WITH deleted AS (DELETE FROM attachments WHERE ? RETURNING object_key)
		INSERT INTO released_files (object_key) SELECT object_key FROM deleted RETURNING *`, condition).Scan(&files).Error
	return files, err
}

// CountFileReferences counts the attachments that share a stored file.
func (s *Store) CountFileReferences(objectKey uuid.UUID) (int, error) {
	return countRows(s.db.Model(&model.Attachment{}).Where("object_key = ?", objectKey))
}

// ListReleasedFiles returns every released file that has not been handled.
func (s *Store) ListReleasedFiles() ([]model.ReleasedFile, error) {
	return findRows[model.ReleasedFile](s.db)
}

// DeleteReleasedFile marks file as handled.
func (s *Store) DeleteReleasedFile(file model.ReleasedFile) error {
	return s.db.Delete(&file).Error
}

// IsUserVisible reports whether viewerID is an active member of a workspace that lists userID.
func (s *Store) IsUserVisible(viewerID, userID uuid.UUID) (bool, error) {
	var isVisible bool
	err := s.db.Raw(`
		SELECT EXISTS (
			SELECT FROM memberships viewer JOIN memberships listed USING (workspace_id)
			WHERE viewer.user_id = ? AND viewer.status = 'active' AND listed.user_id = ?)`, viewerID, userID).Scan(&isVisible).Error
	return isVisible, err
}

// With EXISTS, PostgreSQL may read every attachment into a hash table.
const isPhotoCondition = "(SELECT mime IN ? FROM attachments WHERE attachments.id = messages.attachment_id)"

var sharedItemConditions = map[model.SharedItemCategory]clause.Expr{
	model.SharedMedia: {SQL: "(kind = 'video' OR kind = 'file' AND " + isPhotoCondition + ")", Vars: []any{model.PhotoMimes}},
	model.SharedFiles: {SQL: "kind = 'file' AND NOT " + isPhotoCondition, Vars: []any{model.PhotoMimes}},
	model.SharedDocs:  {SQL: "kind IN ('whiteboard', 'sheet')"},
}

// ListSharedItems returns a page of a conversation's messages of one category, newest first.
func (s *Store) ListSharedItems(conversationID uuid.UUID, category model.SharedItemCategory, page model.PageRequest) (model.Page[model.Message], error) {
	query := s.queryMessages().Where("conversation_id = ? AND deleted_at IS NULL", conversationID)
	return findMessagePage(query.Where(sharedItemConditions[category]), page)
}
