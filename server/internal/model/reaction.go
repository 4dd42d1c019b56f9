package model

import (
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
)

// maxEmojisPerMessage bounds the number of different reactions on one message.
const maxEmojisPerMessage = 20

// Reaction is one user's emoji on a message.
type Reaction struct {
	MessageID uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	Emoji     string    `gorm:"primaryKey"`
	CreatedAt time.Time
}

// emojiBlocks covers whole Unicode blocks, so that it accepts emoji newer than Go's tables.
var emojiBlocks = &unicode.RangeTable{
	R16: []unicode.Range16{
		{Lo: 0x00a9, Hi: 0x00ae, Stride: 5},
		{Lo: 0x203c, Hi: 0x2049, Stride: 13},
		{Lo: 0x20e3, Hi: 0x2bff, Stride: 1},
		{Lo: 0x3030, Hi: 0x303d, Stride: 13},
		{Lo: 0x3297, Hi: 0x3299, Stride: 2},
	},
	R32: []unicode.Range32{{Lo: 0x1f000, Hi: 0x1faff, Stride: 1}},
}

// ValidateEmoji refuses text that has no emoji, or anything beside emoji and their components.
func ValidateEmoji(text string) error {
	pictographs := strings.Map(func(r rune) rune {
		isTag := r >= 0xe0020 && r <= 0xe007f
		if isTag || strings.ContainsRune("0123456789#*\u200d\ufe0f", r) {
			return -1
		}
		return r
	}, text)
	if pictographs == "" || strings.ContainsFunc(pictographs, func(r rune) bool { return !unicode.Is(emojiBlocks, r) }) {
		return NewFieldError(CodeInvalidRequest, "emoji", "emoji must be an emoji sequence: value=%q", text)
	}
	return nil
}

// HasReaction reports whether userID reacted with emoji.
func (m *Message) HasReaction(userID uuid.UUID, emoji string) bool {
	return slices.ContainsFunc(m.Reactions, func(reaction Reaction) bool {
		return reaction.UserID == userID && reaction.Emoji == emoji
	})
}

// CheckReactionLimit refuses an emoji that would exceed the number of different reactions.
func (m *Message) CheckReactionLimit(emoji string) error {
	emojis := map[string]bool{emoji: true}
	for _, reaction := range m.Reactions {
		emojis[reaction.Emoji] = true
	}
	if len(emojis) > maxEmojisPerMessage {
		return NewFieldError(CodeTooManyReactions, "emoji", "message must have at most %d different reactions", maxEmojisPerMessage)
	}
	return nil
}
