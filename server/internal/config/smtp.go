package config

import (
	"fmt"
	"net/mail"
	"slices"

	"github.com/caarlos0/env/v11"
)

// SMTPSecurity is the way in which the connection to the SMTP server is encrypted.
type SMTPSecurity string

// The values of SMTP_SECURITY.
const (
	SMTPStartTLS  SMTPSecurity = "starttls"
	SMTPTLS       SMTPSecurity = "tls"
	SMTPPlaintext SMTPSecurity = "none"
)

// SMTP holds the mail settings, which only the production entry needs.
type SMTP struct {
	Host     string       `env:"SMTP_HOST,required,notEmpty"`
	Port     int          `env:"SMTP_PORT" envDefault:"587"`
	Security SMTPSecurity `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string       `env:"SMTP_USERNAME"`
	Password string       `env:"SMTP_PASSWORD"`
	From     string       `env:"SMTP_FROM,required,notEmpty"`
}

// LoadSMTP returns the mail settings in environment.
func LoadSMTP(environment map[string]string) (SMTP, error) {
	smtp, err := env.ParseAsWithOptions[SMTP](env.Options{Environment: environment})
	if err != nil {
		return smtp, err
	}
	if !slices.Contains([]SMTPSecurity{SMTPStartTLS, SMTPTLS, SMTPPlaintext}, smtp.Security) {
		return smtp, fmt.Errorf("SMTP_SECURITY must be one of starttls, tls, none: value=%q", smtp.Security)
	}
	if _, err := mail.ParseAddress(smtp.From); err != nil {
		return smtp, fmt.Errorf("SMTP_FROM must be an email address: %w", err)
	}
	return smtp, nil
}
