// Package openapi holds the Gin interface generated from api/openapi.yaml.
package openapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config codegen.yaml ../apischema/openapi.gen.json
