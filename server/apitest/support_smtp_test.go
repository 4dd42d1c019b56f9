// The setting makes the roots that loadTrustedCertificate installs replace those of the system.
//
//go:debug x509usefallbackroots=1
package apitest

import (
	"bytes"
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"baton/server/internal/app"
	"baton/server/internal/config"
	"baton/server/internal/mail"
)

const (
	smtpUsername    = "baton"
	smtpPassword    = "password"
	rejectedAddress = "unknown@example.com"
	smtpInboxSize   = 10
)

// smtpInbox queues the raw content of the emails that an SMTP server accepted.
type smtpInbox chan []byte

// smtpSession accepts every recipient but rejectedAddress.
type smtpSession struct {
	inbox        smtpInbox
	isAuthorized bool
}

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (*smtpSession) Reset()                   {}
func (*smtpSession) Logout() error            { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthorized = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthorized {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == rejectedAddress {
		return &smtp.SMTPError{Code: 550, Message: "mailbox does not exist"}
	}
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.inbox <- content
	return err
}

func (i smtpInbox) receiveMessage(t *testing.T) *gomail.Msg {
	t.Helper()
	message, err := gomail.EMLToMsgFromReader(bytes.NewReader(receiveValue(t, i)))
	require.NoError(t, err)
	return message
}

// receiveBodies returns the plain-text and the HTML body of the next email.
func (i smtpInbox) receiveBodies(t *testing.T) (text, html string) {
	t.Helper()
	bodies := make(map[gomail.ContentType]string)
	for _, part := range i.receiveMessage(t).GetParts() {
		content, err := part.GetContent()
		require.NoError(t, err)
		bodies[part.GetContentType()] = string(content)
	}
	return bodies[gomail.TypeTextPlain], bodies[gomail.TypeTextHTML]
}

// takeRecipients empties the inbox and returns the recipient of each email.
func (i smtpInbox) takeRecipients(t *testing.T) (addresses []string) {
	t.Helper()
	for len(i) > 0 {
		addresses = append(addresses, i.receiveMessage(t).GetTo()[0].Address)
	}
	return addresses
}

// startServerWithSMTP connects the production mailer to a loopback SMTP server. With certificates,
// that server requires authentication, which it offers only over TLS; without, it has no TLS.
func startServerWithSMTP(t *testing.T, settings config.SMTP, certificates ...tls.Certificate) (*testServer, smtpInbox) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := make(smtpInbox, smtpInboxSize)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox, isAuthorized: len(certificates) == 0}, nil
	}))
	if len(certificates) > 0 {
		smtpServer.TLSConfig = &tls.Config{Certificates: certificates}
	}
	if settings.Security == config.SMTPTLS {
		listener = tls.NewListener(listener, smtpServer.TLSConfig)
	}
	serveErrors := make(chan error)
	go func() { serveErrors <- smtpServer.Serve(listener) }()
	t.Cleanup(func() {
		assert.NoError(t, smtpServer.Close())
		assert.NoError(t, <-serveErrors)
	})
	settings.Host, settings.Port, settings.From = "127.0.0.1", listener.Addr().(*net.TCPAddr).Port, "Baton <baton@example.com>"
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return startTestServer(t, func(options *app.Options) { options.Mailer = mailer }), inbox
}

// createCertificate returns a self-signed certificate for 127.0.0.1.
func createCertificate() (tls.Certificate, error) {
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		return tls.Certificate{}, err
	}
	template := &x509.Certificate{IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)}, NotAfter: time.Now().Add(24 * time.Hour)}
	encoded, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	if err != nil {
		return tls.Certificate{}, err
	}
	leaf, err := x509.ParseCertificate(encoded)
	return tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: privateKey, Leaf: leaf}, err
}

// loadTrustedCertificate returns the only certificate that the test process trusts.
var loadTrustedCertificate = sync.OnceValues(func() (tls.Certificate, error) {
	certificate, err := createCertificate()
	if err != nil {
		return certificate, err
	}
	roots := x509.NewCertPool()
	roots.AddCert(certificate.Leaf)
	x509.SetFallbackRoots(roots)
	return certificate, nil
})
