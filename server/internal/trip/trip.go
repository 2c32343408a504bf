package trip

import (
	"cmp"
	"math"
	"strings"
	"time"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/review"
)

const maxNightCount = 366

// Trip is a journey for work, with its mileage and per diem.
type Trip struct {
	recordsync.Metadata
	review.State
	Content
	Allowance
	// Rates are those that Allowance was calculated with, or nil while the year has no rate table.
	Rates *Rates `json:"rates,omitempty" gorm:"serializer:json"`
	// StartAt, EndAt and EarnsPerDiem are stored for the overlap constraint.
	StartAt      time.Time `json:"-"`
	EndAt        time.Time `json:"-"`
	EarnsPerDiem bool      `json:"-"`
}

// Content holds the fields that the owner and administrators write.
type Content struct {
	ProjectID      *string       `json:"projectId,omitempty"`
	Date           calendar.Date `json:"date"`
	StartTime      string        `json:"startTime"`
	EndTime        string        `json:"endTime"`
	Origin         string        `json:"from"`
	Destination    string        `json:"to"`
	Purpose        string        `json:"purpose"`
	Km             float64       `json:"km"`
	TrailerKm      float64       `json:"trailerKm"`
	ForestRoadKm   float64       `json:"forestRoadKm"`
	Passengers     int64         `json:"passengers"`
	PassengerNames string        `json:"passengerNames"`
	Overnight      bool          `json:"overnight"`
	EndDate        calendar.Date `json:"endDate,omitempty"`
	Lodging        string        `json:"lodging,omitempty"`
	ProvidedMeals  [][]string    `json:"providedMeals,omitempty" gorm:"serializer:json"`
}

// GetEntityName implements recordsync.Record.
func (*Trip) GetEntityName() string { return "trip" }

// setContent stores content with its defaults and rounded distances, and derives the trip's time range.
func (t *Trip) setContent(content Content) {
	t.Content = content
	for _, text := range []*string{&t.Origin, &t.Destination, &t.Purpose, &t.PassengerNames} {
		*text = strings.TrimSpace(*text)
	}
	for _, km := range []*float64{&t.Km, &t.TrailerKm, &t.ForestRoadKm} {
		*km = float64(convertToTenths(*km)) / 10
	}
	t.EndDate, t.Lodging = "", ""
	if content.Overnight {
		t.EndDate, t.Lodging = cmp.Or(content.EndDate, content.Date.AddDays(1)), cmp.Or(content.Lodging, KindHotel)
	}
	t.StartAt, t.EndAt = t.getTimeRange()
	_, dayCount := t.getPerDiemBasis()
	t.EarnsPerDiem = dayCount > 0
}

// setRates recalculates the allowance. It is empty if rates is nil.
func (t *Trip) setRates(rates *Rates) {
	t.Rates, t.Allowance = rates, Allowance{AllowanceLines: []Line{}}
	if rates != nil {
		t.Allowance = calculateAllowance(t.Content, *rates)
	}
}

func (c Content) getYear() int {
	return c.Date.ToTime().Year()
}

// getTimeRange returns departure and return. A day trip with an end time before its start time ends the next day.
func (c Content) getTimeRange() (start, end time.Time) {
	endDate := c.Date
	if c.Overnight {
		endDate = c.EndDate
	} else if c.EndTime < c.StartTime {
		endDate = c.Date.AddDays(1)
	}
	return convertToInstant(c.Date, c.StartTime), convertToInstant(endDate, c.EndTime)
}

// countNights rounds because a day on which daylight saving time starts or ends does not last 24 hours.
func (c Content) countNights() int {
	return int(math.Round(c.EndDate.ToTime().Sub(c.Date.ToTime()).Hours() / 24))
}

// convertToInstant takes a date and a time of day that the schema has validated.
func convertToInstant(date calendar.Date, timeOfDay string) time.Time {
	instant, _ := time.ParseInLocation("2006-01-02 15:04", string(date)+" "+timeOfDay, calendar.Oslo)
	return instant
}

func validateContent(content Content) error {
	switch {
	case content.TrailerKm > content.Km:
		return apperror.NewInvalid("exceeds_distance", "trailerKm", "trailerKm is %v, expected at most km, %v", content.TrailerKm, content.Km)
	case content.ForestRoadKm > content.Km:
		return apperror.NewInvalid("exceeds_distance", "forestRoadKm", "forestRoadKm is %v, expected at most km, %v", content.ForestRoadKm, content.Km)
	case content.Overnight && (content.countNights() < 1 || content.countNights() > maxNightCount):
		return apperror.NewInvalid("invalid_return_date", "endDate", "endDate is %s, expected 1 to %d days after date, %s",
			content.EndDate, maxNightCount, content.Date)
	}
	return nil
}
