// Package api embeds the OpenAPI contract that the server and the app share.
package api

import _ "embed"

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
