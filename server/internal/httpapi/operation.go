package httpapi

import (
	"errors"
	"net/http"
	"regexp"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/apperror"
)

// The middleware in this file enforces what api/openapi.yaml declares for an operation:
// its security, its parameters and body, and these extensions.
const (
	extensionMinimumRole          = "x-minimum-role"
	extensionMaxBodyBytes         = "x-max-body-bytes"
	extensionHandlerValidatesBody = "x-handler-validates-body"
)

const (
	// defaultMaxBodyBytes is small because public routes use it, and decoded JSON takes many times its size.
	defaultMaxBodyBytes = 256 << 10
	actorKey            = "actor"
)

// getRoutesByPattern maps a method and Gin path, such as "PATCH /users/:id", to its operation.
var getRoutesByPattern = sync.OnceValue(func() map[string]*routers.Route {
	document := apischema.GetDocument()
	pathParameter := regexp.MustCompile(`\{(\w+)\}`)
	routes := map[string]*routers.Route{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			pattern := method + " " + pathParameter.ReplaceAllString(path, ":$1")
			routes[pattern] = &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return routes
})

func getRoute(c *gin.Context) *routers.Route {
	return getRoutesByPattern()[getRoutePattern(c)]
}

func getRoutePattern(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}

func getActor(c *gin.Context) access.Actor {
	return c.MustGet(actorKey).(access.Actor)
}

func limitBody(c *gin.Context) {
	maxBytes := int64(defaultMaxBodyBytes)
	if declared, ok := getRoute(c).Operation.Extensions[extensionMaxBodyBytes].(float64); ok {
		maxBytes = int64(declared)
	}
	if c.Request.ContentLength > maxBytes {
		respondWithError(c, &http.MaxBytesError{Limit: maxBytes})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
}

func (s *server) authenticateRequest(c *gin.Context) {
	operation := getRoute(c).Operation
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic {
		return
	}
	actor, err := s.Auth.AuthenticateToken(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if minimumRole, ok := operation.Extensions[extensionMinimumRole].(string); ok && err == nil {
		err = actor.RequireRole(access.Role(minimumRole))
	}
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Set(actorKey, actor)
}

// validateRequest does not call openapi3filter.ValidateRequest, whose security check buffers every body.
func validateRequest(c *gin.Context) {
	route := getRoute(c)
	input := &openapi3filter.RequestValidationInput{Request: c.Request, Route: route, PathParams: map[string]string{}}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			name := parameter.Value.Name
			respondWithError(c, apperror.NewInvalid("invalid_value", name, "parameter %s is missing or does not match its schema", name))
			return
		}
	}
	if route.Operation.RequestBody == nil || route.Operation.Extensions[extensionHandlerValidatesBody] == true {
		return
	}
	err := openapi3filter.ValidateRequestBody(c.Request.Context(), input, route.Operation.RequestBody.Value)
	if _, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		respondWithError(c, apischema.ConvertError(err))
	} else if err != nil {
		respondWithError(c, convertBodyError(err))
	}
}
