// Package api holds the OpenAPI contract and the Gin interface generated from it.
package api

//go:generate go -C .. tool -modfile=tools.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
