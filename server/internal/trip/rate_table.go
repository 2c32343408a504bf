package trip

import (
	"cmp"
	"fmt"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/money"
	"feltvern.no/server/internal/postgres"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/review"
)

// RateTable holds a company's rates for one year.
type RateTable struct {
	recordsync.Metadata
	Year int `json:"year"`
	Rates
}

// Rates are the amounts for a kilometre or a day. The pointers are nil only in a payload that omits them.
type Rates struct {
	PerKm                   money.Ore  `json:"perKm"`
	PerPassengerKm          money.Ore  `json:"perPassengerKm"`
	PerTrailerKm            *money.Ore `json:"perTrailerKm"`
	PerForestRoadKm         *money.Ore `json:"perForestRoadKm"`
	DayTrip6To12h           money.Ore  `json:"dayTrip6to12h" gorm:"column:day_trip_6_to_12h"`
	DayTripOver12h          money.Ore  `json:"dayTripOver12h" gorm:"column:day_trip_over_12h"`
	OvernightPerDay         money.Ore  `json:"overnightPerDay"`
	OvernightWithoutCooking *money.Ore `json:"overnightWithoutCooking"`
	OvernightWithCooking    *money.Ore `json:"overnightWithCooking"`
}

// GetEntityName implements recordsync.Record.
func (*RateTable) GetEntityName() string { return "rateTable" }

func (r Rates) getPerDiemRate(kind string) money.Ore {
	return map[string]money.Ore{
		KindDayTrip6To12h:  r.DayTrip6To12h,
		KindDayTripOver12h: r.DayTripOver12h,
		KindHotel:          r.OvernightPerDay,
		KindWithoutCooking: *r.OvernightWithoutCooking,
		KindWithCooking:    *r.OvernightWithCooking,
	}[kind]
}

func newRateTableEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[RateTable]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		WriteRole: access.Admin,
		Apply:     applyRateTable,
		AfterSave: func(tx *recordsync.Tx, writes []*recordsync.Write[RateTable]) error {
			for _, write := range writes {
				if err := recalculateUnapprovedTrips(tx, write.Next.Year); err != nil {
					return err
				}
			}
			return nil
		},
		ConstraintErrors: map[string]*apperror.Error{
			"rate_tables_unique_year": apperror.NewConflict("rate_year_taken", "year", "year belongs to another rate table"),
		},
	})
}

func applyRateTable(_ *recordsync.Tx, write *recordsync.Write[RateTable]) error {
	next, payload := write.Next, write.Payload
	previous := getDefaultRates(payload.Year)
	if !write.IsCreate() {
		if payload.Year != next.Year {
			return apperror.NewInvalid("invalid_value", "year", "year is %d, expected the table's year, %d", payload.Year, next.Year)
		}
		previous = write.Current.Rates
	}
	next.Year, next.Rates = payload.Year, payload.Rates
	next.PerTrailerKm = cmp.Or(payload.PerTrailerKm, previous.PerTrailerKm)
	next.PerForestRoadKm = cmp.Or(payload.PerForestRoadKm, previous.PerForestRoadKm)
	next.OvernightWithoutCooking = cmp.Or(payload.OvernightWithoutCooking, previous.OvernightWithoutCooking)
	next.OvernightWithCooking = cmp.Or(payload.OvernightWithCooking, previous.OvernightWithCooking)
	return nil
}

// findRates returns nil if the company has no table for year.
func findRates(tx *recordsync.Tx, year int) (*Rates, error) {
	table, err := postgres.FindFirst[RateTable](tx.QueryRecords().Where("year = ?", year))
	if err != nil {
		return nil, fmt.Errorf("read rate table of %d: %w", year, err)
	}
	if table == nil {
		return nil, nil
	}
	return &table.Rates, nil
}

func recalculateUnapprovedTrips(tx *recordsync.Tx, year int) error {
	rates, err := findRates(tx, year)
	if err != nil {
		return err
	}
	var trips []*Trip
	err = tx.QueryRecords().Where("status <> ?", review.Approved).
		Where("date BETWEEN make_date(?, 1, 1) AND make_date(?, 12, 31)", year, year).Find(&trips).Error
	if err != nil {
		return fmt.Errorf("read unapproved trips of %d: %w", year, err)
	}
	for _, trip := range trips {
		trip.setRates(rates)
	}
	return recordsync.SaveRecords(tx, trips...)
}
