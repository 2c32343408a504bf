package recordsync_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/apitest"
)

func runForPulledRecords(t *testing.T, check func(*testing.T, *openapi3.Schema, map[string]any)) {
	runForSamples(t, func(apitest.Sample) bool { return true }, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		if isPushable(sample) {
			company.Admin.MustSave(sample.Entity, sample.NewPayload(company))
		}
		records := company.Admin.PullRecords(sample.Entity)
		require.NotEmpty(t, records)
		for _, record := range records {
			check(t, apischema.GetEntitySchema(sample.Entity), record)
		}
	})
}

func TestSchemaDeclaresEveryPulledField(t *testing.T) {
	runForPulledRecords(t, func(t *testing.T, schema *openapi3.Schema, record map[string]any) {
		assert.Subset(t, slices.Collect(maps.Keys(schema.Properties)), slices.Collect(maps.Keys(record)))
	})
}

func TestPulledRecordIsValidAgainstItsSchema(t *testing.T) {
	runForPulledRecords(t, func(t *testing.T, schema *openapi3.Schema, record map[string]any) {
		assert.NoError(t, schema.VisitJSON(record, openapi3.VisitAsResponse()))
	})
}
