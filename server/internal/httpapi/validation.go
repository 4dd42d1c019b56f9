package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"syscall"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"baton/server/api"
	"baton/server/internal/model"
)

const maxBodyBytes = 1 << 20

var errInvalidText = model.NewError(model.CodeInvalidRequest, "request must be valid UTF-8 without NUL characters")

// routeKey holds a path in Gin's syntax.
type routeKey struct {
	method, path string
}

type contractRoutes map[routeKey]*routers.Route

var loadContractRoutes = sync.OnceValues(func() (contractRoutes, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	// The middleware authenticates. kin-openapi's own security step would buffer every body first.
	contract.Security = nil
	toGinSyntax := strings.NewReplacer("{", ":", "}", "")
	routes := contractRoutes{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			key := routeKey{method: method, path: toGinSyntax.Replace(path)}
			routes[key] = &routers.Route{Spec: contract, Path: path, PathItem: item, Method: method, Operation: operation}
		}
	}
	return routes, nil
})

// validateRequest enforces the body limit and the contract's constraints, and refuses text that
// PostgreSQL cannot store. A body that is not JSON is left unread, for its handler to stream.
func validateRequest(c *gin.Context, route *routers.Route) error {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !utf8.ValidString(query) || strings.ContainsRune(query, 0) {
		return errInvalidText
	}
	requestBody := route.Operation.RequestBody
	hasJSONBody := requestBody != nil && requestBody.Value.Content[gin.MIMEJSON] != nil
	if hasJSONBody {
		if err := bufferJSONBody(c.Request); err != nil {
			return err
		}
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	return convertValidationError(openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody:      !hasJSONBody,
			KeepValidatedValue:      true,
			SkipSettingDefaults:     true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()},
		},
	}))
}

func bufferJSONBody(request *http.Request) error {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return convertBodyError(err)
	}
	withoutEscapedBackslashes := bytes.ReplaceAll(body, []byte(`\\`), nil)
	if !utf8.Valid(body) || bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`)) {
		return errInvalidText
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func convertBodyError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return model.NewError(model.CodeBodyTooLarge, "request body must have at most %d bytes", maxBodyBytes)
	}
	if errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, syscall.ECONNRESET) {
		// The client closed the connection, which is not a failure of the server.
		return context.Canceled
	}
	return fmt.Errorf("read request body: %w", err)
}

// convertValidationError gives a violated constraint the code for which the app has specific words.
func convertValidationError(err error) error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return err
	}
	var field string
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return model.NewFieldError(model.CodeInvalidRequest, field, "%s is missing or malformed", cmp.Or(field, "request body"))
	}
	field = cmp.Or(field, strings.Join(schemaError.JSONPointer(), "."))
	return model.NewFieldError(getConstraintCode(field, schemaError), field, "%s: %s", cmp.Or(field, "request body"), schemaError.Reason)
}

func getConstraintCode(field string, violation *openapi3.SchemaError) model.ErrorCode {
	switch constraint := violation.SchemaField; {
	case constraint == "maxLength":
		return model.CodeTextTooLong
	case constraint == "minLength" && violation.Value == "":
		return model.CodeTextRequired
	case constraint == "minLength":
		return model.CodeTextTooShort
	case constraint == "maxItems" && field == "watcherIds":
		return model.CodeTooManyWatchers
	}
	return model.CodeInvalidRequest
}
