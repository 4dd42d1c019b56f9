package model

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestValidateEmojiAcceptsEmojiSequences(t *testing.T) {
	scotland := "🏴\U000e0067\U000e0062\U000e0073\U000e0063\U000e0074\U000e007f"
	for _, emoji := range []string{"👍", "❤️", "👍🏽", "👩‍💻", "🇩🇪", "1️⃣", "©️", "‼️", "™️", "⭐", "㊗️", scotland} {
		assert.NoError(t, ValidateEmoji(emoji), emoji)
	}
}

func TestValidateEmojiRefusesText(t *testing.T) {
	for _, text := range []string{"ok", "5", " ", "👍 ok", "会", "\u200d"} {
		assert.True(t, HasCode(ValidateEmoji(text), CodeInvalidRequest), text)
	}
}
