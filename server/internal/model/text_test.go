package model

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailReturnsTheBareLowerCaseAddress(t *testing.T) {
	cases := map[string]string{
		" First.Last@Example.com ": "first.last@example.com",
		"B <b@example.com>":        "b@example.com",
		"o'neil+ops@example.co.uk": "o'neil+ops@example.co.uk",
		"Jörg@münchen.example":     "jörg@münchen.example",
	}
	for text, expected := range cases {
		actual, err := NormalizeEmail("email", text)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRefusesAnythingButOneAddress(t *testing.T) {
	for _, text := range []string{
		"", "ana", "ana@", "ana@example", "ana@example.", "a b@example.com", `"a b"@example.com`,
		"a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com",
	} {
		_, err := NormalizeEmail("email", text)

		assert.True(t, HasCode(err, CodeInvalidEmail), text)
	}
}

func TestNormalizeLineKeepsJoinersAndIdeographicSpaces(t *testing.T) {
	actual, err := NormalizeLine("name", " 佐藤　ゆき \r\n\t👩‍💻\u2028")

	require.NoError(t, err)
	assert.Equal(t, "佐藤　ゆき 👩‍💻", actual)
}

func TestFoldSearchText(t *testing.T) {
	cases := map[string]string{
		"Zoé":         "zoe",
		"Zoe\u0301":   "zoe",
		"Straße":      "strasse",
		"Łódź Søren":  "lodz soren",
		"İstanbul":    "istanbul",
		"I’ll":        "i'll",
		"ＡＢＣ１２３":      "abc123",
		"ｶﾞｲﾄﾞ":       "ガイド",
		"がっこう":        "がっこう",
		"रिपोर्ट 한국어": "रिपोर्ट 한국어",
	}
	for text, expected := range cases {
		assert.Equal(t, expected, FoldSearchText(text))
	}
}
