package datasheet

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/calendar"
)

func findDateInText(text string) calendar.Date {
	return findRevisionDate(layOutText(text)[0])
}

func TestRevisionDateIsReadInEachFormat(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"23.10.2025", "23.10.25", "23. 10. 2025", "23-10-2025", "23/10/2025", "10/23/2025", "2025-10-23", "2025/10/23",
		"23. oktober 2025", "23-Okt-2025", "23 OCT 2025", "23rd October 2025", "October 23, 2025", "Oct. 23, 2025",
	} {
		assert.EqualValues(t, "2025-10-23", findDateInText("Revision date: "+text), text)
	}
}

func TestSlashDateFollowsTheRestOfTheSheet(t *testing.T) {
	t.Parallel()
	expectedDatesByContext := map[string]calendar.Date{
		"Sikkerhetsdatablad":                     "2024-02-01",
		"Printed 25/03/2024":                     "2024-02-01",
		"Sikkerhetsdatablad, utskrift 3/25/2024": "2024-01-02",
	}
	for context, expectedDate := range expectedDatesByContext {
		assert.Equal(t, expectedDate, findDateInText(context+"\nRevision date: 01/02/2024"), context)
	}
}

func TestAmbiguousOrImpossibleDateIsLeftEmpty(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"01/02/2024", "31.02.2024"} {
		assert.Empty(t, findDateInText("Issue date: 2019-05-04\nRevision date: "+text), text)
	}
}

func TestRevisionNumberIsNotADate(t *testing.T) {
	t.Parallel()

	assert.EqualValues(t, "2024-06-05", findDateInText("Revision: 3.1     12.01.2020\nRevision date: 05.06.2024"))
}
