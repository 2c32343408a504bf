package payroll_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestWageFormatLayouts(t *testing.T) {
	company := newFixture(t).addWageTypes()
	company.addEntry("2026-03-02 07:00", 450*time.Minute)
	company.addTrip("2026-03-02", object{"km": 100.5})

	for format, expected := range map[string]string{
		"tripletex": "2026;3;3;ordinaryHours;2026-03-01 - 2026-03-31;7,50;;100;\r\n" +
			"2026;3;3;mileage;2026-03-01 - 2026-03-31;100,50;3,50;;\r\n",
		"poweroffice": "[SalaryBasis]\r\nEmployeeNo;DepartmentCode;ProjectCode;PayItemCode;Rate;Amount;Quantity\r\n" +
			"3;;100;ordinaryHours;;;7,50\r\n3;;;mileage;3,50;351,75;100,50\r\n",
		"visma": `0;0;3;ordinaryHours;0.00;7.50;0.00;0.00;;;"";"100";"";"";"";"";` + "\r\n" +
			`0;0;3;mileage;0.00;100.50;3.50;351.75;;;"";"";"";"";"";"";` + "\r\n",
	} {
		assert.Equal(t, expected, company.exportFile(march.With(object{"format": format})))
	}
}

func TestBankedOvertimeEarnsOnlyTheSupplement(t *testing.T) {
	company := newFixture(t).addWageTypes()
	company.addEntry("2026-03-02 07:00", 12*time.Hour)

	assert.Equal(t, []string{"3;;100;ordinaryHours;;;7,50", "3;;100;overtimeSupplement;;;3,00"}, company.exportRows(marchWages))
}

func TestWeeklyOvertimeCountsTheDaysInThePreviousPeriod(t *testing.T) {
	company := newFixture(t).addWageTypes()
	for _, date := range []string{"2026-03-30", "2026-03-31", "2026-04-01", "2026-04-02", "2026-04-03"} {
		company.addEntry(date+" 07:00", 450*time.Minute)
	}
	company.addEntry("2026-04-04 07:00", 6*time.Hour)

	assert.Equal(t, []string{"3;;100;ordinaryHours;;;15,00"}, company.exportRows(marchWages))
	assert.Equal(t, []string{"3;;100;ordinaryHours;;;28,50", "3;;100;overtimeSupplement;;;3,50"}, company.exportRows(aprilWages))
}

func TestEachAbsenceHasItsOwnLineAndNoSupplement(t *testing.T) {
	company := newFixture(t).addWageTypes()
	company.addEntry("2026-03-02 07:00", 10*time.Hour, object{"kind": "timeOff", "projectId": nil})
	company.addEntry("2026-03-03 07:00", 11*time.Hour, object{"kind": "vacation", "projectId": nil})
	company.addEntry("2026-03-04 07:00", 12*time.Hour, object{"kind": "sickLeave", "projectId": nil})

	assert.Equal(t, []string{"3;;;timeOff;;;10,00", "3;;;vacation;;;11,00", "3;;;sickLeave;;;12,00"}, company.exportRows(marchWages))
}

func TestPayoutIsTheOnlyAdjustmentThatIsPaid(t *testing.T) {
	company := newFixture(t).addWageTypes()
	company.addAdjustment("openingBalance", "2026-03-02", 600)
	company.addAdjustment("correction", "2026-03-03", -30)
	company.addAdjustment("payout", "2026-03-31", -90)
	company.addAdjustment("payout", "2026-04-01", -60)

	assert.Equal(t, []string{"3;;;bankPayout;;;1,50"}, company.exportRows(marchWages))
}

func TestApprovedTripsHaveOneLineForEachKindAndRate(t *testing.T) {
	company := newFixture(t).addWageTypes()
	company.addTrip("2026-03-02", object{"passengers": 2, "trailerKm": 30, "forestRoadKm": 10, "endTime": "15:00"})
	company.addTrip("2026-03-30", object{"overnight": true, "endDate": "2026-04-02", "providedMeals": [][]string{{"breakfast"}, {"breakfast"}}})
	company.addTrip("2026-03-10", object{"status": "submitted"})

	assert.Equal(t, []string{
		"3;;;mileage;3,50;700,00;200,00", "3;;;passenger;1,00;200,00;200,00", "3;;;trailer;1,00;30,00;30,00",
		"3;;;forestRoad;1,00;10,00;10,00", "3;;;dayTrip6to12h;200,00;200,00;1,00",
		"3;;;hotel;554,00;1108,00;2,00", "3;;;hotel;693,00;693,00;1,00",
	}, company.exportRows(marchWages))
}

func TestDayWithEveryMealProvidedHasNoLine(t *testing.T) {
	company := newFixture(t).addWageTypes()
	company.addTrip("2026-03-02", object{"km": 0, "overnight": true, "providedMeals": [][]string{{"breakfast", "lunch", "dinner"}}})

	assert.Empty(t, company.exportRows(marchWages))
}

func TestFileIsRefusedWhileAKindInItHasNoWageType(t *testing.T) {
	company := newFixture(t)
	company.Admin.MustSave("wageType", object{"kind": "ordinaryHours", "number": "2001"})
	company.addEntry("2026-03-02 07:00", 12*time.Hour)

	assert.Equal(t, "wage_type_missing", company.Admin.Get("/payroll/export"+encodeQuery(marchWages)).GetErrorCode())
	assert.Equal(t, []string{"overtimeSupplement"}, company.getSummary(marchWages).MissingWageKinds)
}
