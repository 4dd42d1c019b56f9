package apitest

import (
	"bytes"
	"io"
	"net"
	"net/http"
	"regexp"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"baton/server/internal/app"
	"baton/server/internal/config"
	"baton/server/internal/mail"
)

// smtpInbox is an SMTP session that accepts every email and queues its raw content.
type smtpInbox chan []byte

func (smtpInbox) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpInbox) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (smtpInbox) Reset()                               {}
func (smtpInbox) Logout() error                        { return nil }

func (i smtpInbox) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	i <- content
	return err
}

// receiveBodies returns the plain-text and the HTML body of the next email.
func (i smtpInbox) receiveBodies(t *testing.T) (text, html string) {
	t.Helper()
	message, err := gomail.EMLToMsgFromReader(bytes.NewReader(receiveValue(t, i)))
	require.NoError(t, err)
	bodies := make(map[gomail.ContentType]string)
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		require.NoError(t, err)
		bodies[part.GetContentType()] = string(content)
	}
	return bodies[gomail.TypeTextPlain], bodies[gomail.TypeTextHTML]
}

// startServerWithSMTP connects the production mailer to a loopback SMTP server that offers no TLS.
func startServerWithSMTP(t *testing.T, security config.SMTPSecurity) (*testServer, smtpInbox) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := make(smtpInbox, 1)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	serveErrors := make(chan error)
	go func() { serveErrors <- smtpServer.Serve(listener) }()
	t.Cleanup(func() {
		assert.NoError(t, smtpServer.Close())
		assert.NoError(t, <-serveErrors)
	})
	port := listener.Addr().(*net.TCPAddr).Port
	mailer, err := mail.NewSMTPMailer(config.SMTP{Host: "127.0.0.1", Port: port, Security: security, From: "Baton <baton@example.com>"})
	require.NoError(t, err)
	return startTestServer(t, func(options *app.Options) { options.Mailer = mailer }), inbox
}

func TestMagicLinkDeliveredOverSMTPSignsIn(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithSMTP(t, config.SMTPPlaintext)

	server.post("/auth/magic", object{"email": "ana@example.com"}).requireSuccess()

	text, html := inbox.receiveBodies(t)
	link := regexp.MustCompile(publicURL + `/sign-in\?token=(\w+)`).FindStringSubmatch(text)
	require.NotNil(t, link, text)
	assert.Regexp(t, `Your code: \d{6}\b`, text)
	assert.Contains(t, html, `href="`+link[0]+`"`)
	assert.Equal(t, "ana@example.com", server.decodeUser(server.verifyToken(link[1])).email)
}

func TestWorkspaceNameStaysTextInTheHTMLEmail(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithSMTP(t, config.SMTPPlaintext)

	server.createUnverifiedUser("Ana").createWorkspace("<b>R&D</b>\r\nBüro").createInvitation("ben@example.com")

	_, html := inbox.receiveBodies(t)
	assert.Contains(t, html, "Join &lt;b&gt;R&amp;D&lt;/b&gt; Büro")
	assert.NotContains(t, html, "<b>")
	assert.Contains(t, html, `href="baton://invitations"`)
}

func TestMailerDoesNotFallBackToPlaintext(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithSMTP(t, config.SMTPStartTLS)

	server.post("/auth/magic", object{"email": "ana@example.com"}).requireRefusal(http.StatusInternalServerError, "internal")

	assert.Empty(t, inbox)
}

func TestInvitationRetriedAfterAMailFailureIsEmailedOnce(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	failingServer := server.startSibling(func(options *app.Options) { options.Mailer = failingMailer{} })
	ana := server.createAdmin("Ana", "Ops")
	path, body := addClientID(ana.formatWorkspacePath("/invitations")), object{"emails": []string{"ben@example.com"}}
	ana.connectTo(failingServer).post(path, body).requireRefusal(http.StatusInternalServerError, "internal")

	for range 2 {
		ana.post(path, body).requireSuccess()
	}

	assert.Len(t, server.mailer.ListEmails("ben@example.com"), 1)
}
