package httpapi

import (
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/google/uuid"

	"baton/server/internal/service"
)

var (
	//go:embed link_page.html
	linkPageSource string
	linkPage       = template.Must(template.New("link").Parse(linkPageSource))
)

type linkPageData struct {
	IsSignIn bool
	Token    string
	// AppPath follows "baton://" in the link of any page but the sign-in page.
	AppPath string
}

// registerLinkPages adds the pages that hand an emailed link to the app. An email cannot link to
// the app directly, because mail clients such as Gmail remove links with a custom scheme.
func registerLinkPages(router gin.IRoutes) {
	// The token is neither checked nor consumed, because mail scanners also request the link.
	router.GET(service.SignInPagePath, func(c *gin.Context) {
		renderLinkPage(c, linkPageData{IsSignIn: true, Token: c.Query("token")})
	})
	router.GET(service.AppPagePath, func(c *gin.Context) {
		renderLinkPage(c, linkPageData{})
	})
	router.GET(service.InvitationsPagePath, func(c *gin.Context) {
		renderLinkPage(c, linkPageData{AppPath: "invitations"})
	})
	router.GET(service.TaskPagePathPrefix+":taskId", serveTaskPage)
}

// serveTaskPage links to the app's start if taskId is malformed.
func serveTaskPage(c *gin.Context) {
	var data linkPageData
	if taskID, err := uuid.Parse(c.Param("taskId")); err == nil {
		data.AppPath = "tasks/" + taskID.String()
	}
	renderLinkPage(c, data)
}

func renderLinkPage(c *gin.Context, data linkPageData) {
	c.Header("Cache-Control", "no-store")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Render(http.StatusOK, render.HTML{Template: linkPage, Data: data})
}
