package main

import (
	"net"
	"net/http"
	"net/url"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// isPreviewOrigin accepts any port of this machine or of a host on a private network.
func isPreviewOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address := net.ParseIP(parsed.Hostname())
	return parsed.Hostname() == "localhost" || address.IsLoopback() || address.IsPrivate()
}

func allowPreviewOrigins() gin.HandlerFunc {
	config := cors.DefaultConfig()
	config.AllowOriginFunc = isPreviewOrigin
	config.AddAllowHeaders("Authorization", "Range")
	return cors.New(config)
}

// requireLoopback keeps other devices on the network from reading magic links.
func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusForbidden)
	}
}
