package model

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// NormalizeText trims multi-line text and refuses it if nothing remains.
// Maximum lengths are declared in the contract and checked by request validation.
func NormalizeText(field, text string) (string, error) {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return "", NewFieldError(CodeTextRequired, field, "%s must not be blank", field)
	}
	return trimmed, nil
}

// NormalizeLine is NormalizeText for names and titles. Each run of spaces, line breaks and
// other control characters becomes one space.
func NormalizeLine(field, text string) (string, error) {
	words := strings.FieldsFunc(text, func(r rune) bool {
		return r == ' ' || unicode.In(r, unicode.Cc, unicode.Zl, unicode.Zp)
	})
	return NormalizeText(field, strings.Join(words, " "))
}

// NormalizeEmail returns the bare, lower-case address in text, which may include a display name.
func NormalizeEmail(field, text string) (string, error) {
	parsed, err := mail.ParseAddress(strings.TrimSpace(text))
	if err != nil || !isPlainAddress(parsed.Address) {
		return "", NewFieldError(CodeInvalidEmail, field, "%s must be an email address: value=%q", field, text)
	}
	return strings.ToLower(parsed.Address), nil
}

// isPlainAddress reports whether address needs no quoting and has a dotted domain name.
func isPlainAddress(address string) bool {
	_, domain, _ := strings.Cut(address, "@")
	needsQuoting := (&mail.Address{Address: address}).String() != "<"+address+">"
	return !needsQuoting && strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}

// TruncateText returns the first maxLength code points of text.
func TruncateText(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return string([]rune(text)[:maxLength])
}

// undecomposedReplacer folds the characters for which Unicode defines no decomposition.
var undecomposedReplacer = strings.NewReplacer("ø", "o", "ł", "l", "đ", "d", "ı", "i", "æ", "ae", "œ", "oe", "’", "'")

// FoldSearchText removes letter case, accents and width variants. It is applied to stored text and
// to queries alike. Marks outside the Combining Diacritical Marks block stay, because Japanese
// voicing marks and Indic vowel signs distinguish words.
func FoldSearchText(text string) string {
	unaccented := strings.Map(func(r rune) rune {
		if r >= '\u0300' && r <= '\u036f' {
			return -1
		}
		return r
	}, cases.Fold().String(norm.NFKD.String(text)))
	return undecomposedReplacer.Replace(norm.NFC.String(unaccented))
}

// SplitSearchWords returns the folded words of query. A text matches if it contains every one.
func SplitSearchWords(query string) []string {
	return strings.Fields(FoldSearchText(query))
}
