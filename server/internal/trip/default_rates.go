package trip

import (
	"github.com/google/uuid"

	"feltvern.no/server/internal/money"
	"feltvern.no/server/internal/recordsync"
)

// defaultRateTables holds the tax-free rates of Skattedirektoratet's satsforskrift §§ 2–4, oldest first.
var defaultRateTables = []RateTable{
	{Year: 2025, Rates: newTaxFreeRates(678_00, 105_00)}, // FOR-2024-11-27-2889
	{Year: 2026, Rates: newTaxFreeRates(693_00, 107_00)}, // FOR-2025-11-07-2216
	{Year: 2027, Rates: newTaxFreeRates(712_00, 110_00)}, // FOR-2026-11-18-2405
}

// newTaxFreeRates takes the two rates that differ between the years.
func newTaxFreeRates(hotel, withCooking money.Ore) Rates {
	return Rates{
		PerKm:                   3_50,
		PerPassengerKm:          money.Krone,
		PerTrailerKm:            new(money.Krone),
		PerForestRoadKm:         new(money.Krone),
		DayTrip6To12h:           200 * money.Krone,
		DayTripOver12h:          400 * money.Krone,
		OvernightPerDay:         hotel,
		OvernightWithoutCooking: new(400 * money.Krone),
		OvernightWithCooking:    &withCooking,
	}
}

// CreateDefaultRateTables gives a new company the tax authority's rates.
func CreateDefaultRateTables(tx *recordsync.Tx) error {
	var tables []*RateTable
	for _, table := range defaultRateTables {
		table.ID = uuid.NewString()
		tables = append(tables, &table)
	}
	return recordsync.SaveRecords(tx, tables...)
}

// getDefaultRates returns the tax-free rates of the known year that is nearest to year.
func getDefaultRates(year int) Rates {
	nearest := defaultRateTables[0]
	for _, table := range defaultRateTables {
		if table.Year <= year {
			nearest = table
		}
	}
	return nearest.Rates
}
