package apitest

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

// wrongCode has seven digits, so it cannot equal a generated code.
const wrongCode = "0000000"

func (s *testServer) verifyToken(token string) testResponse {
	s.t.Helper()
	return s.post("/auth/magic/verify", object{"token": token, "timezone": "Asia/Tokyo"})
}

func (s *testServer) verifyCode(email, code string) testResponse {
	s.t.Helper()
	return s.post("/auth/magic/verify", object{"email": email, "code": code, "timezone": "Asia/Tokyo"})
}

func (s *testServer) signInByMagicLink(email string) *testUser {
	s.t.Helper()
	token, _ := s.requestMagicLink(email)
	return s.decodeUser(s.verifyToken(token))
}

func (s *testServer) exhaustCodeAttempts(email string) {
	s.t.Helper()
	for range 10 {
		s.verifyCode(email, wrongCode).requireRefusal(http.StatusUnprocessableEntity, "wrong_code")
	}
}

func TestMagicLinkCreatesAVerifiedAccountForAnUnknownAddress(t *testing.T) {
	t.Parallel()

	profile := startTestServer(t).signInByMagicLink("first.last@example.com").getProfile()

	assert.Equal(t, "first.last", profile.DisplayName)
	assert.Equal(t, "Asia/Tokyo", profile.Timezone)
	assert.True(t, profile.IsEmailVerified)
	assert.False(t, profile.HasPassword)
}

func TestMailScannerDoesNotConsumeTheLink(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	token, _ := server.requestMagicLink("ana@example.com")

	for range 2 {
		assert.Contains(t, server.newClient("").get("/sign-in?token="+token).body, `href="baton://sign-in?token=`+token+`"`)
	}

	server.verifyToken(token).requireSuccess()
}

func TestMagicLinkIsSingleUse(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	token, _ := server.requestMagicLink("ana@example.com")

	server.verifyToken(token).requireSuccess()

	server.verifyToken(token).requireRefusal(http.StatusUnprocessableEntity, "link_used")
}

func TestSignInPageEscapesTheToken(t *testing.T) {
	t.Parallel()

	page := startTestServer(t).newClient("").get("/sign-in?token=" + url.QueryEscape(`"><b>`))

	assert.Contains(t, page.body, `href="baton://sign-in?token=%22%3e%3cb%3e"`)
}

func TestSignInPageIsNotCacheable(t *testing.T) {
	t.Parallel()

	page := startTestServer(t).newClient("").get("/sign-in?token=token")

	assert.Equal(t, "no-store", page.header.Get("Cache-Control"))
}

func TestConcurrentVerificationsCreateOneSession(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	token, code := server.requestMagicLink("ana@example.com")

	responses := runConcurrently(
		func() testResponse { return server.verifyToken(token) },
		func() testResponse { return server.verifyCode("ana@example.com", code) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, collectStatuses(responses))
}

func TestMagicLinkExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	earlyToken, _ := server.requestMagicLink("ana@example.com")
	lateToken, lateCode := server.requestMagicLink("ben@example.com")

	server.clock.Advance(15*time.Minute - time.Millisecond)
	server.verifyToken(earlyToken).requireSuccess()
	server.clock.Advance(time.Millisecond)

	server.verifyToken(lateToken).requireRefusal(http.StatusUnprocessableEntity, "link_expired")
	server.verifyCode("ben@example.com", lateCode).requireRefusal(http.StatusUnprocessableEntity, "link_expired")
}

func TestUnknownTokenIsAnInvalidLink(t *testing.T) {
	t.Parallel()

	startTestServer(t).verifyToken("unknown").requireRefusal(http.StatusUnprocessableEntity, "link_invalid")
}

func TestCodeIsAcceptedWithSeparators(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	_, code := server.requestMagicLink("ana@example.com")

	server.verifyCode("Ana@example.com", " "+code[:3]+"-"+code[3:]+" ").requireSuccess()
}

func TestCodeIsBoundToItsAddress(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	_, code := server.requestMagicLink("ana@example.com")

	server.verifyCode("ben@example.com", code).requireRefusal(http.StatusUnprocessableEntity, "wrong_code")
}

func TestOnlyTheLinkWorksAfterTenWrongCodes(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	server.exhaustCodeAttempts("ana@example.com")

	token, code := server.requestMagicLink("ana@example.com")

	server.verifyCode("ana@example.com", code).requireRefusal(http.StatusUnprocessableEntity, "code_attempts_exceeded")
	server.verifyToken(token).requireSuccess()
}

func TestCodesWorkAgain24HoursAfterTheWrongOnes(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	server.exhaustCodeAttempts("ana@example.com")

	server.clock.Advance(24 * time.Hour)

	_, code := server.requestMagicLink("ana@example.com")
	server.verifyCode("ana@example.com", code).requireSuccess()
}

func TestMagicLinkSessionResetsThePasswordFor15Minutes(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	ana := server.signInByMagicLink(server.createUser("Ana").email)

	ana.put("/me/password", object{"password": "new password"}).requireSuccess()
	server.clock.Advance(15 * time.Minute)

	ana.put("/me/password", object{"password": "newer password"}).requireRefusal(http.StatusUnprocessableEntity, "wrong_password")
}
