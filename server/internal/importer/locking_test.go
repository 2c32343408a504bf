package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func buildEmployeesFile(rowCount int) string {
	var content strings.Builder
	content.WriteString("Navn;E-post\n")
	for index := range rowCount {
		fmt.Fprintf(&content, "Employee %d;%s\n", index, apitest.NewEmail())
	}
	return content.String()
}

func TestPreviewDoesNotTakeTheWriteLock(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	lock := company.LockTable("version_counters")

	response := uploadFile(company.Admin, "user/preview", employeesFile)

	assert.Equal(t, http.StatusOK, response.Code)
	lock.Release()
}

func TestRepeatedImportStoresTheRowsThatADatabaseErrorLeftOut(t *testing.T) {
	t.Parallel()
	company, content := apitest.NewCompany(t), buildEmployeesFile(101)
	require.NoError(t, company.DB.Exec(`
		CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'injected error'; END $$;
		CREATE TRIGGER raise_error BEFORE INSERT ON users FOR EACH ROW WHEN (NEW.name = 'Employee 100') EXECUTE FUNCTION raise_error()`).Error)
	uploadFile(company.Admin, "user", content)
	require.NoError(t, company.DB.Exec("DROP TRIGGER raise_error ON users").Error)

	report := getReport(company.Admin, "user", content)

	assert.Equal(t, []string{"101 unchanged", "102 created"}, listOutcomes(report)[99:])
}

func TestImportKeepsAnEditMadeWhileItWaitedForTheLock(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	lock := company.LockTable("version_counters")
	var upload sync.WaitGroup
	upload.Go(func() { uploadFile(company.Admin, "user", "Navn;E-post\nOla Haugen;"+company.Worker.Email) })
	lock.WaitForBlockedStatement()

	require.NoError(t, company.DB.Exec("UPDATE users SET active = FALSE WHERE id = ?", company.Worker.UserID).Error)
	lock.Release()
	upload.Wait()

	assert.Subset(t, findUser(company, company.Worker.Email), apitest.Object{"name": "Ola Haugen", "active": false})
}

func BenchmarkPreviewOfTenThousandUsers(b *testing.B) {
	admin, content := apitest.NewCompany(b).Admin, buildEmployeesFile(10_000)
	for b.Loop() {
		assert.Len(b, getReport(admin, "user/preview", content).Rows, 10_000)
	}
}

// BenchmarkImportOfTenThousandUsers also reports the slowest of the pushes that a worker makes meanwhile.
func BenchmarkImportOfTenThousandUsers(b *testing.B) {
	var maxPushDuration time.Duration
	server := apitest.NewServer(b)
	for b.Loop() {
		company, statuses := server.AddCompany(), make(chan int, 1)
		entry := company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour))
		go func() { statuses <- uploadFile(company.Admin, "user", buildEmployeesFile(10_000)).Code }()
		for ticks := time.Tick(50 * time.Millisecond); len(statuses) == 0; <-ticks {
			startedAt := time.Now()
			company.Worker.MustSave("timeEntry", entry)
			maxPushDuration = max(maxPushDuration, time.Since(startedAt))
		}
		assert.Equal(b, http.StatusOK, <-statuses)
	}
	b.ReportMetric(float64(maxPushDuration.Milliseconds()), "max-push-ms")
}
