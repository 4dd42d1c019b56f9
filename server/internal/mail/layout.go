// Package mail renders emails in Baton's layout and delivers them over SMTP.
package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"

	"baton/server/internal/model"
)

var (
	//go:embed layout.html
	layoutSource string
	layout       = template.Must(template.New("layout").Parse(layoutSource))
)

// RenderText returns the plain-text body of email.
func RenderText(email model.Email) string {
	blocks := append([]string{email.Heading}, email.Paragraphs...)
	if email.Code != "" {
		blocks = append(blocks, "Your code: "+email.Code)
	}
	blocks = append(blocks, email.ActionLabel+": "+email.ActionURL, email.Footer)
	return strings.Join(blocks, "\n\n") + "\n"
}

func renderHTML(email model.Email) (string, error) {
	// html/template would replace a baton: URL, because it does not know the scheme.
	actionURL := template.URL(email.ActionURL) //nolint:gosec // ActionURL contains no user input.
	var body strings.Builder
	if err := layout.Execute(&body, map[string]any{"Email": email, "ActionURL": actionURL}); err != nil {
		return "", fmt.Errorf("render HTML body: %w", err)
	}
	return body.String(), nil
}
