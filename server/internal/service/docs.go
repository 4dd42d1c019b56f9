package service

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// maxDocsPerPage bounds a catch-up page, in which one whiteboard can take over 500 KB.
const maxDocsPerPage = 5

// Docs holds the use cases of whiteboards and sheets. SendMessage creates them.
type Docs struct {
	deps *Dependencies
}

// DocUpdate holds the fields to change; nil keeps a field.
type DocUpdate struct {
	Title   *string
	Content *model.DocContent
	// BaseEditedAt, if set, is the EditedAt of the version that the actor means to replace.
	BaseEditedAt *time.Time
}

// GetDoc returns a doc of one of the user's conversations.
func (s *Docs) GetDoc(ctx context.Context, userID, docID uuid.UUID) (model.Doc, error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (model.Doc, error) {
		return readDoc(db, userID, docID)
	})
}

// UpdateDoc changes a doc's title, its content or both. Every participant may.
func (s *Docs) UpdateDoc(ctx context.Context, command Command, docID uuid.UUID, update DocUpdate) (model.Doc, error) {
	return runCommand(ctx, s.deps, command, docID, readDoc, func(tx *transaction) (model.Doc, error) {
		conversation, doc, err := tx.lockDoc(docID)
		if err != nil {
			return doc, err
		}
		if err := cmp.Or(conversation.CheckWritable(), doc.CheckNotEditedSince(update.BaseEditedAt, tx.actorID)); err != nil {
			return doc, err
		}
		if update.Title != nil {
			if err := tx.renameDoc(conversation, &doc, *update.Title); err != nil {
				return doc, err
			}
		}
		if update.Content != nil {
			if err := doc.ApplyContent(*update.Content); err != nil {
				return doc, err
			}
			doc.UpdatedBy, doc.EditedAt = tx.actorID, conversation.ChangedAt
		}
		doc.UpdatedAt = conversation.ChangedAt
		tx.publishEvent(model.EventDocUpdated, conversation.ParticipantIDs(), doc)
		return doc, tx.store.UpdateDoc(doc)
	})
}

func readDoc(db *store.Store, userID, docID uuid.UUID) (model.Doc, error) {
	doc, err := db.GetDoc(docID)
	if err != nil {
		return doc, err
	}
	_, err = requireParticipant(db, userID, doc.ConversationID)
	return doc, err
}

// addChangedDocs adds the docs of a catch-up page. If they are too many, it ends the page earlier.
func addChangedDocs(db *store.Store, changes *model.ConversationChanges, since time.Time) error {
	docs, hasMore, err := db.ListChangedDocs(changes.State.Conversation.ID, since, changes.SyncedAt, maxDocsPerPage)
	changes.Docs = docs
	if hasMore {
		changes.SyncedAt, changes.HasMore = docs[len(docs)-1].UpdatedAt, true
		changes.Messages = slices.DeleteFunc(changes.Messages, func(message model.Message) bool {
			return message.UpdatedAt.After(changes.SyncedAt)
		})
	}
	return err
}

// lockDoc locks the conversation of a doc that the actor may open, and returns both.
func (tx *transaction) lockDoc(docID uuid.UUID) (*model.Conversation, model.Doc, error) {
	conversationID, err := tx.store.GetDocConversationID(docID)
	if err != nil {
		return nil, model.Doc{}, err
	}
	conversation, err := tx.lockConversation(conversationID)
	if err != nil {
		return nil, model.Doc{}, err
	}
	doc, err := tx.store.GetDoc(docID)
	return conversation, doc, err
}

// attachDoc stores a doc with the id, kind, title and content of declared, for a message that is
// about to be posted. Its event precedes the message's, so a card never waits for its content.
func (tx *transaction) attachDoc(message *model.Message, conversation *model.Conversation, declared model.Doc) error {
	title, err := model.NormalizeLine("doc.title", declared.Title)
	if err != nil {
		return err
	}
	doc := model.Doc{
		ID: declared.ID, ConversationID: conversation.ID, MessageID: message.ID, Kind: declared.Kind, Title: title,
		UpdatedBy: tx.actorID, EditedAt: conversation.ChangedAt, UpdatedAt: conversation.ChangedAt,
	}
	if err := doc.ApplyContent(declared.Content); err != nil {
		return err
	}
	message.SetDoc(doc)
	tx.publishEvent(model.EventDocUpdated, conversation.ParticipantIDs(), doc)
	return tx.store.CreateDoc(doc)
}

// attachDocCopy is attachDoc for a forwarded message.
func (tx *transaction) attachDocCopy(message *model.Message, conversation *model.Conversation, sourceID uuid.UUID) error {
	doc, err := tx.store.GetDoc(sourceID)
	if err != nil {
		return replaceNotFound(err, model.NewError(model.CodeMessageDeleted, "doc is deleted: docId=%s", sourceID))
	}
	doc.ID = model.NewID()
	return tx.attachDoc(message, conversation, doc)
}

// renameDoc also rewrites the doc's message, which carries the title into search, quotes and previews.
func (tx *transaction) renameDoc(conversation *model.Conversation, doc *model.Doc, title string) (err error) {
	if doc.Title, err = model.NormalizeLine("title", title); err != nil {
		return err
	}
	message, err := tx.store.GetMessage(doc.MessageID)
	if err != nil {
		return err
	}
	message.SetDoc(*doc)
	return tx.saveMessage(conversation, &message)
}
