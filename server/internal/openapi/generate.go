// Package openapi holds the code generated from api/openapi.yaml, and the conversions between its
// types and the model. Convert functions produce API types; To methods produce model types.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
