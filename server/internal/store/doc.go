package store

import (
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// CreateDoc inserts doc.
func (s *Store) CreateDoc(doc model.Doc) error {
	return s.insert(&doc)
}

// UpdateDoc writes a doc of a locked conversation.
func (s *Store) UpdateDoc(doc model.Doc) error {
	return s.update(&doc)
}

// DeleteDoc deletes a doc of a locked conversation.
func (s *Store) DeleteDoc(docID uuid.UUID) error {
	return s.db.Delete(&model.Doc{ID: docID}).Error
}

// GetDoc returns a doc.
func (s *Store) GetDoc(docID uuid.UUID) (model.Doc, error) {
	return takeRow[model.Doc](s.db.Where("id = ?", docID))
}

// GetDocConversationID returns the id of the conversation that holds a doc.
func (s *Store) GetDocConversationID(docID uuid.UUID) (uuid.UUID, error) {
	doc, err := takeRow[model.Doc](s.db.Select("conversation_id").Where("id = ?", docID))
	return doc.ConversationID, err
}

// ListChangedDocs returns, by updatedAt, the first limit docs that last changed after since and at
// or before until. It also reports whether more exist. No two docs share an updatedAt.
func (s *Store) ListChangedDocs(conversationID uuid.UUID, since, until time.Time, limit int) ([]model.Doc, bool, error) {
	return findLimited[model.Doc](s.db.
		Where("conversation_id = ? AND updated_at > ? AND updated_at <= ?", conversationID, since, until).
		Order("updated_at"), limit)
}
