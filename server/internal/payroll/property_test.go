package payroll_test

import (
	"flag"
	"fmt"
	"math"
	"os"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/calendar"
)

const firstMonday calendar.Date = "2026-03-30"

const (
	dayCount = 9
	// stepMin is 0.05 hours, so that two decimals hold every sum exactly.
	stepMin = 3
)

// TestMain makes the property test deterministic. Flags on the command line override these values.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "15", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

// payrollRun is a sequence of writes and exports for one worker.
type payrollRun struct {
	fixture
	// entries holds the latest copy of each entry, or nil once it is deleted.
	entries       []object
	paidMinByKind map[string]int
}

func TestEveryWorkedHourIsPaidExactlyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rapid.Check(t, func(generator *rapid.T) {
		run := &payrollRun{fixture: fixture{server.AddCompany(), t}.addWageTypes(), paidMinByKind: map[string]int{}}
		for _, start := range rapid.Permutation(listShiftStarts()).Draw(generator, "arrival order") {
			duration := time.Duration(480-stepMin*rapid.IntRange(0, 140).Draw(generator, "shortening")) * time.Minute
			run.entries = append(run.entries, run.addEntry(start, duration, object{
				"status": rapid.SampledFrom([]string{"approved", "submitted"}).Draw(generator, "status"),
				"kind":   rapid.SampledFrom([]string{"work", "work", "work", "timeOff"}).Draw(generator, "kind"),
			}))
			run.applyRandomEvent(generator)
		}

		run.approveRemainingEntries()
		splitIndex := rapid.IntRange(0, dayCount-2).Draw(generator, "last day of the first period")
		run.payPeriod(0, splitIndex)
		run.payPeriod(splitIndex+1, dayCount-1)

		workedMin, statutoryMin := run.sumWork()
		balanceMin := int(run.Admin.PullRecord("timeBank", run.Worker.UserID)["balanceMin"].(float64))
		paid := run.paidMinByKind
		require.Equal(generator, workedMin, paid["ordinaryHours"]+paid["timeOff"]+paid["bankPayout"]+balanceMin)
		require.Equal(generator, statutoryMin, paid["overtimeSupplement"])
	})
}

func listShiftStarts() (starts []string) {
	for dayIndex := range dayCount {
		date := firstMonday.AddDays(dayIndex)
		starts = append(starts, fmt.Sprint(date, " 07:00"), fmt.Sprint(date, " 20:00"))
	}
	return starts
}

func (r *payrollRun) applyRandomEvent(generator *rapid.T) {
	dayIndex := rapid.IntRange(0, dayCount-1).Draw(generator, "day")
	entryIndex := rapid.IntRange(0, len(r.entries)-1).Draw(generator, "entry")
	entry := r.entries[entryIndex]
	switch event := rapid.SampledFrom([]string{"export", "correct", "delete", "payout", "none"}).Draw(generator, "event"); {
	case event == "export":
		r.payPeriod(dayIndex, rapid.IntRange(dayIndex, dayCount-1).Draw(generator, "last day"))
	case event == "payout":
		r.addAdjustment("payout", string(firstMonday.AddDays(dayIndex)), -60)
	case event == "correct" && entry != nil:
		breakMin := stepMin * rapid.IntRange(0, 15).Draw(generator, "break")
		r.entries[entryIndex] = r.Admin.MustSave("timeEntry", entry.With(object{"breakMin": breakMin}))
	case event == "delete" && entry != nil:
		r.Admin.Delete("timeEntry", entry)
		r.entries[entryIndex] = nil
	}
}

func (r *payrollRun) approveRemainingEntries() {
	for _, entry := range r.entries {
		if entry["status"] == "submitted" {
			r.saveApproved("timeEntry", entry)
		}
	}
}

// payPeriod exports what is unexported, as the app does, and adds up the rows of the file.
func (r *payrollRun) payPeriod(firstDayIndex, lastDayIndex int) {
	request := wageFormat.With(unexported).With(object{"from": firstMonday.AddDays(firstDayIndex), "to": firstMonday.AddDays(lastDayIndex)})
	for _, row := range r.exportRows(request) {
		fields := strings.Split(row, ";")
		hours, err := strconv.ParseFloat(strings.Replace(fields[6], ",", ".", 1), 64)
		require.NoError(r.t, err)
		r.paidMinByKind[fields[3]] += int(math.Round(hours * 60))
	}
	r.recordExport(request)
}

// sumWork derives statutory overtime from the totals of days and weeks, independently of the server's counter.
func (r *payrollRun) sumWork() (workedMin, statutoryMin int) {
	workedMinByDate := map[calendar.Date]int{}
	for _, entry := range r.entries {
		if entry["kind"] == "work" {
			elapsed := r.parseInstant(entry["end"]).Sub(r.parseInstant(entry["start"]))
			workedMinByDate[calendar.Date(entry["date"].(string))] += int(elapsed.Minutes() - entry["breakMin"].(float64))
		}
	}
	normalMinByWeek := map[int]int{}
	for date, minutes := range workedMinByDate {
		_, week := date.ToTime().ISOWeek()
		normalMinByWeek[week] += min(minutes, 9*60)
		workedMin += minutes
	}
	statutoryMin = workedMin
	for _, minutes := range normalMinByWeek {
		statutoryMin -= min(minutes, 40*60)
	}
	return workedMin, statutoryMin
}

func (r *payrollRun) parseInstant(value any) time.Time {
	instant, err := time.Parse(time.RFC3339, value.(string))
	require.NoError(r.t, err)
	return instant
}
