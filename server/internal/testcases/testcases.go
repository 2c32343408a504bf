// Package testcases reads the calculation cases in testdata, which the app's tests also run.
package testcases

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// DecodeFile decodes testdata/fileName into target, for a test of a package directly under internal.
// It fails the test if target stays empty.
func DecodeFile(t testing.TB, fileName string, target any) {
	t.Helper()
	encoded, err := os.ReadFile("../../testdata/" + fileName)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, target))
	require.NotEmpty(t, target)
}
