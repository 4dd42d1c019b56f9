// Package fakes holds the stand-ins that the dev entry and the tests pass to the server.
package fakes

import (
	"context"
	"log/slog"
	"strings"
	"sync"

	"baton/server/internal/mail"
	"baton/server/internal/model"
)

// SentEmail is an email as its recipient would read it.
type SentEmail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	// Code and Link repeat those parts of Text for callers in Go.
	Code string `json:"-"`
	Link string `json:"-"`
}

// Mailer implements service.Mailer. It records each email, and logs its link and code.
type Mailer struct {
	logger *slog.Logger

	mutex  sync.Mutex
	emails []SentEmail
}

// NewMailer returns a mailer that has sent nothing.
func NewMailer(logger *slog.Logger) *Mailer {
	return &Mailer{logger: logger}
}

// SendEmails implements service.Mailer.
func (m *Mailer) SendEmails(ctx context.Context, emails []model.Email) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	for _, email := range emails {
		m.emails = append(m.emails, SentEmail{To: email.To, Subject: email.Subject, Text: mail.RenderText(email), Code: email.Code, Link: email.ActionURL})
		m.logger.InfoContext(ctx, "email", "to", email.To, "subject", email.Subject, "code", email.Code, "link", email.ActionURL)
	}
	return nil
}

// ListEmails returns the emails sent to address, oldest first.
func (m *Mailer) ListEmails(address string) []SentEmail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	emails := []SentEmail{}
	for _, email := range m.emails {
		if strings.EqualFold(email.To, strings.TrimSpace(address)) {
			emails = append(emails, email)
		}
	}
	return emails
}

// GetLastEmail returns the newest email sent to address, or the zero value if there is none.
func (m *Mailer) GetLastEmail(address string) SentEmail {
	emails := m.ListEmails(address)
	if len(emails) == 0 {
		return SentEmail{}
	}
	return emails[len(emails)-1]
}
