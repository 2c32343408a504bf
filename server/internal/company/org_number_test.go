package company_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/company"
)

func TestParseOrgNumberAcceptsCommonSpellings(t *testing.T) {
	for _, text := range []string{"981566378", " 981 566 378 ", "981\u00a0566\u00a0378", "NO 981 566 378 MVA"} {
		digits, err := company.ParseOrgNumber(text)

		assert.NoError(t, err, text)
		assert.Equal(t, "981566378", digits)
	}
}

func TestParseOrgNumberRefusesInvalidNumbers(t *testing.T) {
	for _, text := range []string{"123456789", "98156637", "98156637x", ""} {
		_, err := company.ParseOrgNumber(text)

		assert.Error(t, err, text)
	}
}
