// Package contract holds the request types, response types and Gin routing
// generated from openapi.yaml.
package contract

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml
