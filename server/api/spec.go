// Package api holds the OpenAPI contract and the code generated from it.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specSource []byte

var loadSpec = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(
		`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`))
	spec, err := openapi3.NewLoader().LoadFromData(specSource)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return spec
})

// GetSchema returns the component schema called name, which must exist.
func GetSchema(name string) *openapi3.Schema {
	return loadSpec().Components.Schemas[name].Value
}

// GetRowSchema returns the schema of the rows of table, which must be a synced table.
func GetRowSchema(table string) *openapi3.Schema {
	return GetSchema("SyncedRows").Properties[table].Value
}
