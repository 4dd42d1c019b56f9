package apitest

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/app"
	"baton/server/internal/config"
	"baton/server/internal/openapi"
)

func TestMagicLinkDeliveredOverSMTPSignsIn(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithSMTP(t, config.SMTP{Security: config.SMTPPlaintext})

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
	server, inbox := startServerWithSMTP(t, config.SMTP{Security: config.SMTPPlaintext})

	server.createUnverifiedUser("Ana").createWorkspace("<b>R&D</b>\r\nBüro").createInvitation("ben@example.com")

	_, html := inbox.receiveBodies(t)
	assert.Contains(t, html, "Join &lt;b&gt;R&amp;D&lt;/b&gt; Büro")
	assert.NotContains(t, html, "<b>")
	assert.Contains(t, html, `href="`+publicURL+`/open/invitations"`)
}

func TestMailerDoesNotFallBackToPlaintext(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithSMTP(t, config.SMTP{Security: config.SMTPStartTLS})

	server.post("/auth/magic", object{"email": "ana@example.com"}).requireRefusal(http.StatusInternalServerError, "internal")

	assert.Empty(t, inbox)
}

func TestMailerAuthenticatesOverAnEncryptedConnection(t *testing.T) {
	t.Parallel()
	certificate, err := loadTrustedCertificate()
	require.NoError(t, err)
	for _, security := range []config.SMTPSecurity{config.SMTPStartTLS, config.SMTPTLS} {
		t.Run(string(security), func(t *testing.T) {
			t.Parallel()
			server, inbox := startServerWithSMTP(t, config.SMTP{Security: security, Username: smtpUsername, Password: smtpPassword}, certificate)

			server.post("/auth/magic", object{"email": "ana@example.com"}).requireSuccess()

			assert.Equal(t, []string{"ana@example.com"}, inbox.takeRecipients(t))
		})
	}
}

func TestMailerFailsWithAWrongPassword(t *testing.T) {
	t.Parallel()
	certificate, err := loadTrustedCertificate()
	require.NoError(t, err)
	server, inbox := startServerWithSMTP(t, config.SMTP{Security: config.SMTPStartTLS, Username: smtpUsername, Password: "wrong"}, certificate)

	server.post("/auth/magic", object{"email": "ana@example.com"}).requireRefusal(http.StatusInternalServerError, "internal")

	assert.Empty(t, inbox)
}

func TestMailerRejectsAnUntrustedCertificate(t *testing.T) {
	t.Parallel()
	certificate, err := createCertificate()
	require.NoError(t, err)
	server, inbox := startServerWithSMTP(t, config.SMTP{Security: config.SMTPStartTLS, Username: smtpUsername, Password: smtpPassword}, certificate)

	server.post("/auth/magic", object{"email": "ana@example.com"}).requireRefusal(http.StatusInternalServerError, "internal")

	assert.Empty(t, inbox)
}

func collectRejectedEmails(invitations []openapi.Invitation) (emails []string) {
	for _, invitation := range invitations {
		if invitation.IsEmailRejected {
			emails = append(emails, invitation.Email)
		}
	}
	return emails
}

func TestRejectedAddressIsReportedAndTheOthersAreEmailedOnce(t *testing.T) {
	t.Parallel()
	server, inbox := startServerWithSMTP(t, config.SMTP{Security: config.SMTPPlaintext})
	ana := server.createUnverifiedUser("Ana").createWorkspace("Ops")
	path := addClientID(ana.formatWorkspacePath("/invitations"))
	body := object{"emails": []string{"ben@example.com", rejectedAddress, "cai@example.com"}}

	result := decodeBody[openapi.InvitationResult](ana.post(path, body))
	repeatedResult := decodeBody[openapi.InvitationResult](ana.post(path, body))

	assert.Equal(t, []string{rejectedAddress}, collectRejectedEmails(result.Invitations))
	assert.Equal(t, result, repeatedResult)
	assert.Equal(t, result.Invitations, decodeBody[openapi.InvitationPage](ana.get(ana.formatWorkspacePath("/invitations"))).Invitations)
	assert.Equal(t, []string{"ben@example.com", "cai@example.com"}, inbox.takeRecipients(t))
}

func TestResentInvitationReportsTheLatestAttempt(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithSMTP(t, config.SMTP{Security: config.SMTPPlaintext})
	acceptingServer := server.startSibling(func(options *app.Options) { options.Mailer = server.mailer })
	ana := server.createUnverifiedUser("Ana").createWorkspace("Ops")
	path := "/invitations/" + ana.createInvitation(rejectedAddress).ID.String() + "/resend"

	assert.True(t, decodeBody[openapi.Invitation](ana.post(path, nil)).IsEmailRejected)
	assert.False(t, decodeBody[openapi.Invitation](ana.connectTo(acceptingServer).post(path, nil)).IsEmailRejected)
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
