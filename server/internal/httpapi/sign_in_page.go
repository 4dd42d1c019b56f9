package httpapi

import (
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

var (
	//go:embed sign_in_page.html
	signInPageSource string
	signInPage       = template.Must(template.New("sign-in").Parse(signInPageSource))
)

// serveSignInPage hands a magic link's token to the app. It neither checks nor consumes the
// token, because mail scanners also request the link.
func serveSignInPage(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Render(http.StatusOK, render.HTML{Template: signInPage, Data: gin.H{"Token": c.Query("token")}})
}
