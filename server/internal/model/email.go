package model

import "fmt"

// Email is the content of one email. Every field is plain text; the mailer applies the layout.
type Email struct {
	To         string
	Subject    string
	Heading    string
	Paragraphs []string
	// Code is an optional value for the reader to type into the app.
	Code        string
	ActionLabel string
	// ActionURL is built by the server and must not contain user input.
	ActionURL string
	Footer    string
}

// RejectedAddressesError reports that the mail server rejected Addresses and accepted every other email.
type RejectedAddressesError struct {
	Addresses []string
	Cause     error
}

func (e *RejectedAddressesError) Error() string {
	return fmt.Sprintf("mail server rejected recipients: count=%d: %s", len(e.Addresses), e.Cause)
}
