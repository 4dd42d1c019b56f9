package demo

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"baton/server/dev/fakes"
	"baton/server/internal/model"
	"baton/server/internal/service"
)

// messageInterval is the time that passes after each message.
const messageInterval = 50 * time.Second

// script runs the demo's steps. It keeps the first error, so that the content reads as a plain
// sequence. Steps must be chronological within a conversation, but not across conversations.
type script struct {
	ctx      context.Context
	services *service.Services
	clock    *fakes.Clock
	mailer   *fakes.Mailer
	// now is the real time of loading, in scriptTimezone.
	now time.Time
	err error

	// workspaceID is the workspace to which the steps apply.
	workspaceID                    uuid.UUID
	lena, marcus, priya, tom, yuki user
}

type user struct {
	model.User
	session model.Session
}

func (u user) newCommand() service.Command {
	return service.Command{Session: u.session, ClientID: uuid.New()}
}

func (u user) formatMention() string {
	return "<@" + u.ID.String() + ">"
}

func collectUserIDs(users []user) model.IDList {
	return model.CollectIDs(users, func(u user) uuid.UUID { return u.ID })
}

func (s *script) recordError(err error) {
	s.err = cmp.Or(s.err, err)
}

// recordOutcome is recordError for a use case whose result is not needed.
func (s *script) recordOutcome(_ any, err error) {
	s.recordError(err)
}

// getLocalTime returns a wall-clock time dayOffset days from today.
func (s *script) getLocalTime(dayOffset, hour, minute int) time.Time {
	return time.Date(s.now.Year(), s.now.Month(), s.now.Day()+dayOffset, hour, minute, 0, 0, s.now.Location())
}

func (s *script) setDaysAgo(dayCount, hour, minute int) {
	s.clock.Set(s.getLocalTime(-dayCount, hour, minute))
}

func (s *script) setMinutesAgo(minuteCount int) {
	s.clock.Set(s.now.Add(-time.Duration(minuteCount) * time.Minute))
}

func (s *script) createDirectChat(creator, partner user) uuid.UUID {
	state, err := s.services.Conversations.CreateDirectConversation(s.ctx, creator.newCommand(), s.workspaceID, partner.ID)
	s.recordError(err)
	return state.Conversation.ID
}

func (s *script) createGroup(name string, creator user, others ...user) uuid.UUID {
	groupID := uuid.New()
	s.recordOutcome(s.services.Conversations.CreateGroup(s.ctx, creator.newCommand(), s.workspaceID, groupID, name, collectUserIDs(others)))
	return groupID
}

// sendMessage also marks the conversation as read by the sender, as the app does.
func (s *script) sendMessage(conversationID uuid.UUID, sender user, input service.SendMessageInput) uuid.UUID {
	input.ID = uuid.New()
	s.recordOutcome(s.services.Messages.SendMessage(s.ctx, sender.newCommand(), conversationID, input))
	s.clock.Advance(messageInterval)
	s.markRead(conversationID, sender)
	return input.ID
}

func (s *script) sendText(conversationID uuid.UUID, sender user, body string) uuid.UUID {
	return s.sendMessage(conversationID, sender, service.SendMessageInput{Body: body})
}

func (s *script) sendReply(conversationID uuid.UUID, sender user, quotedID uuid.UUID, body string) uuid.UUID {
	return s.sendMessage(conversationID, sender, service.SendMessageInput{Body: body, ReplyToMessageID: &quotedID})
}

// markRead covers every message posted so far.
func (s *script) markRead(conversationID uuid.UUID, readers ...user) {
	for _, reader := range readers {
		s.recordOutcome(s.services.Conversations.MarkRead(s.ctx, reader.newCommand(), conversationID, s.now))
	}
}

func (s *script) addReactions(messageID uuid.UUID, emoji string, users ...user) {
	for _, reactor := range users {
		s.recordOutcome(s.services.Messages.SetReaction(s.ctx, reactor.newCommand(), messageID, emoji, true))
	}
}

func (s *script) saveMessage(messageID uuid.UUID, saver user) {
	s.recordOutcome(s.services.Messages.SetMessageSaved(s.ctx, saver.newCommand(), messageID, true))
}

func (s *script) updateSettings(conversationID uuid.UUID, participant user, settings service.ConversationSettings) {
	s.recordOutcome(s.services.Conversations.UpdateSettings(s.ctx, participant.newCommand(), conversationID, settings))
}

// task describes a task to create. createTask fills in id and conversationID.
type task struct {
	title, description string
	creator, assignee  user
	watchers           []user
	deadline           time.Time
	// cardConversationID, if set, is the chat that gets a card.
	cardConversationID uuid.UUID

	id, conversationID uuid.UUID
}

func (s *script) createTask(t task) task {
	t.id, t.conversationID = uuid.New(), uuid.New()
	input := service.TaskInput{
		ID:             t.id,
		ConversationID: t.conversationID,
		Title:          t.title,
		Description:    t.description,
		AssigneeID:     t.assignee.ID,
		WatcherIDs:     collectUserIDs(t.watchers),
	}
	if !t.deadline.IsZero() {
		input.Deadline = &model.Deadline{UTC: t.deadline, Zone: t.creator.Timezone}
	}
	if t.cardConversationID != uuid.Nil {
		input.Card = &service.TaskCardInput{ConversationID: t.cardConversationID, MessageID: uuid.New()}
	}
	s.recordOutcome(s.services.Tasks.CreateTask(s.ctx, t.creator.newCommand(), s.workspaceID, input))
	return t
}

func (s *script) performAction(t task, actor user, action model.TaskAction) {
	s.recordOutcome(s.services.Tasks.PerformAction(s.ctx, actor.newCommand(), t.id, action))
}

func (s *script) acceptTask(t task) {
	s.performAction(t, t.assignee, model.TaskAction{Type: model.ActionAccept})
}

func (s *script) setProgress(t task, progress int) {
	s.performAction(t, t.assignee, model.TaskAction{Type: model.ActionSetProgress, Progress: &progress})
}

func (s *script) completeTask(t task) {
	s.performAction(t, t.assignee, model.TaskAction{Type: model.ActionComplete})
}

func (s *script) rateTask(t task, stars int, comment string) {
	s.recordOutcome(s.services.Ratings.RateTask(s.ctx, t.creator.newCommand(), t.id, stars, comment))
}
