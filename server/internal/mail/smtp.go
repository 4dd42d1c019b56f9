package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"baton/server/internal/config"
	"baton/server/internal/model"
)

var securityOptions = map[config.SMTPSecurity]gomail.Option{
	config.SMTPStartTLS:  gomail.WithTLSPolicy(gomail.TLSMandatory),
	config.SMTPTLS:       gomail.WithSSL(),
	config.SMTPPlaintext: gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPMailer implements service.Mailer with go-mail.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer returns a mailer for the configured server. It does not connect yet.
func NewSMTPMailer(smtp config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{securityOptions[smtp.Security], gomail.WithPort(smtp.Port)}
	if smtp.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(smtp.Username), gomail.WithPassword(smtp.Password))
	}
	client, err := gomail.NewClient(smtp.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: host=%s port=%d: %w", smtp.Host, smtp.Port, err)
	}
	return &SMTPMailer{client: client, from: smtp.From}, nil
}

// SendEmails implements service.Mailer. It sends all emails over one connection.
func (m *SMTPMailer) SendEmails(ctx context.Context, emails []model.Email) error {
	messages := make([]*gomail.Msg, len(emails))
	for index, email := range emails {
		message, err := m.buildMessage(email)
		if err != nil {
			return err
		}
		messages[index] = message
	}
	err := m.client.DialAndSendWithContext(ctx, messages...)
	var rejectedAddresses []string
	for index, message := range messages {
		// Without an SMTP reply code, it is the connection that failed.
		if sendError, ok := errors.AsType[*gomail.SendError](message.SendError()); ok && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() != 0 {
			rejectedAddresses = append(rejectedAddresses, emails[index].To)
		} else if !message.IsDelivered() {
			return err
		}
	}
	if len(rejectedAddresses) > 0 {
		return &model.RejectedAddressesError{Addresses: rejectedAddresses, Cause: err}
	}
	return err
}

func (m *SMTPMailer) buildMessage(email model.Email) (*gomail.Msg, error) {
	htmlBody, err := renderHTML(email)
	if err != nil {
		return nil, err
	}
	message := gomail.NewMsg()
	if err := message.From(m.from); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(email.To); err != nil {
		return nil, fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(email.Subject)
	message.SetBodyString(gomail.TypeTextPlain, RenderText(email))
	message.AddAlternativeString(gomail.TypeTextHTML, htmlBody)
	return message, nil
}
