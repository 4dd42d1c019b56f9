package service

import (
	"fmt"
	"strings"
	"time"

	"baton/server/internal/model"
)

var statusPhrases = map[model.TaskStatus]string{
	model.TaskOpen:       "reassigned this task",
	model.TaskInProgress: "accepted this task",
	model.TaskCompleted:  "completed this task",
	model.TaskDeclined:   "declined this task",
	model.TaskCanceled:   "canceled this task",
}

var docKindLabels = map[model.DocKind]string{model.DocWhiteboard: "Whiteboard", model.DocSheet: "Sheet"}

// describeFeedItem returns the words that follow the actor's name.
func describeFeedItem(item model.FeedItem) (phrase string) {
	switch item.Type {
	case model.FeedTaskAssigned:
		phrase = "assigned you this task"
	case model.FeedWatcherAdded:
		phrase = "added you as a watcher"
	case model.FeedStatusChanged:
		phrase = statusPhrases[item.Status]
	case model.FeedProgressChanged:
		phrase = fmt.Sprintf("set progress to %d%%", *item.Progress)
	case model.FeedDeadlineChanged:
		phrase = "changed the deadline"
	case model.FeedRated:
		phrase = "rated your work " + formatCount(*item.Stars, "star")
	case model.FeedMentioned:
		phrase = "mentioned you: " + item.MessageBody
	}
	return phrase
}

// describeMessage returns the text that stands for a message's content.
func describeMessage(message model.Message) string {
	if message.Attachment != nil {
		return describeAttachment(*message.Attachment)
	}
	if message.DocID != nil {
		return fmt.Sprintf("%s “%s”", docKindLabels[model.DocKind(message.Kind)], message.DocTitle)
	}
	return message.Body
}

func describeAttachment(attachment model.Attachment) string {
	switch {
	case attachment.Kind == model.AttachmentVoice:
		return "Voice message"
	case attachment.Kind == model.AttachmentVideo:
		return "Video"
	case attachment.HasPhotoType():
		return "Photo"
	}
	return attachment.FileName
}

// describeTimeLeft rounds, because a reminder is delivered some seconds after it is due.
func describeTimeLeft(timeLeft time.Duration) string {
	switch {
	case timeLeft <= 0:
		return "Overdue"
	case timeLeft < 55*time.Minute:
		return "Due in " + formatCount(max(1, int(timeLeft.Minutes())), "minute")
	default:
		return "Due in " + formatCount(int(timeLeft.Round(time.Hour).Hours()), "hour")
	}
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}

// formatPreview replaces mentions by names and reduces text to one short line.
func formatPreview(text string, users model.RecipientsByID) string {
	const maxPreviewLength = 200
	line := strings.Join(strings.Fields(model.ReplaceMentions(text, users)), " ")
	if preview := model.TruncateText(line, maxPreviewLength); preview != line {
		return preview + "…"
	}
	return line
}

func buildNotificationEmail(address, publicURL string, entries []model.Push) model.Email {
	const maxEntryCount = 20
	email := model.Email{
		To:          address,
		Subject:     fmt.Sprintf("%d updates are waiting in Baton", len(entries)),
		Heading:     "Waiting for you in Baton",
		ActionLabel: "Open Baton",
		ActionURL:   publicURL + AppPagePath,
		Footer:      "Choose what you are notified about in Baton, under Profile.",
	}
	for _, entry := range entries[:min(len(entries), maxEntryCount)] {
		email.Paragraphs = append(email.Paragraphs, entry.Title+" · "+entry.Body)
	}
	if len(entries) > maxEntryCount {
		email.Paragraphs = append(email.Paragraphs, fmt.Sprintf("And %d more.", len(entries)-maxEntryCount))
	}
	if len(entries) == 1 {
		email.Subject = email.Paragraphs[0]
		if taskID := entries[0].Data.TaskID; taskID != nil {
			email.ActionLabel, email.ActionURL = "Open the task", publicURL+TaskPagePathPrefix+taskID.String()
		}
	}
	return email
}
