package service

import (
	"context"
	"errors"
	"runtime"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/batch"
	"baton/server/internal/model"
	"baton/server/internal/store"
)

const (
	// maxMessageBatchSize also bounds the number of prepared statements, since each size has its own.
	maxMessageBatchSize = 32
	// batchLockTimeout bounds how long one locked conversation delays the messages of the others.
	batchLockTimeout = 50 * time.Millisecond
)

// messageBatcher commits concurrent messages together, with the statements that one alone needs.
type messageBatcher struct {
	deps *Dependencies
	// Each conversation belongs to one shard, so a server's batches do not wait for each other's locks.
	shards []*batch.Batcher[*batchedMessage, struct{}]
}

// batchedMessage is one sender's part of a batch.
type batchedMessage struct {
	command        Command
	conversationID uuid.UUID
	input          SendMessageInput
	// tx shares the batch's store, but has its own actor and effects.
	tx *transaction
}

func newMessageBatcher(deps *Dependencies) *messageBatcher {
	batcher := &messageBatcher{deps: deps}
	// More shards make smaller batches, and fewer leave cores idle.
	for range max(runtime.GOMAXPROCS(0)/2, 1) {
		batcher.shards = append(batcher.shards, batch.New(maxMessageBatchSize, writeTimeout, batcher.commitBatch))
	}
	return batcher
}

// submitMessage returns the committed transaction of a message, whose effects the caller performs.
// An error can come from any message of the batch.
func (b *messageBatcher) submitMessage(command Command, conversationID uuid.UUID, input SendMessageInput) (*transaction, error) {
	entry := &batchedMessage{command: command, conversationID: conversationID, input: input}
	_, err := b.shards[int(conversationID[0])%len(b.shards)].Submit(entry)
	return entry.tx, err
}

func (b *messageBatcher) commitBatch(ctx context.Context, entries []*batchedMessage) (struct{}, error) {
	err := b.deps.Database.RunTransaction(ctx, func(db *store.Store) error {
		now := model.TruncateTimestamp(b.deps.Now())
		records, conversationIDs := make([]model.ProcessedCommand, len(entries)), make(model.IDList, len(entries))
		for index, entry := range entries {
			entry.tx = &transaction{store: db, actorID: entry.command.Session.UserID, now: now}
			records[index], conversationIDs[index] = entry.command.buildRecord(entry.input.ID), entry.conversationID
		}
		db.LimitLockWait(batchLockTimeout)
		db.RequireSessions(model.CollectIDs(entries, func(entry *batchedMessage) uuid.UUID { return entry.command.Session.ID }))
		if err := db.ClaimCommands(records...); err != nil {
			return err
		}
		conversations, err := db.LockConversationsForMessages(conversationIDs, now)
		if err != nil {
			return err
		}
		return postBatch(db, entries, conversations)
	})
	if _, isRefusal := model.GetRefusal(err); err != nil && !isRefusal && !errors.Is(err, store.ErrDuplicateCommand) {
		b.deps.Logger.WarnContext(ctx, "commit message batch", "message_count", len(entries), "error", err)
	}
	return struct{}{}, err
}

// postBatch is postMessage for each entry and the locked conversation at its index, with one insert.
func postBatch(db *store.Store, entries []*batchedMessage, conversations []*model.Conversation) error {
	messages := make([]model.Message, len(entries))
	for index, entry := range entries {
		conversation := conversations[index]
		if err := conversation.CheckSender(entry.tx.actorID); err != nil {
			return err
		}
		message, err := entry.tx.buildMessage(conversation, entry.input)
		if err != nil {
			return err
		}
		messages[index] = entry.tx.stampMessage(conversation, message)
	}
	if err := db.CreateMessages(messages...); err != nil {
		return err
	}
	for index, entry := range entries {
		if err := entry.tx.announceMessage(conversations[index], messages[index]); err != nil {
			return err
		}
		if err := entry.tx.prepareCommit(); err != nil {
			return err
		}
	}
	return nil
}
