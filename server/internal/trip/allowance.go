package trip

import (
	"math"
	"slices"
	"time"

	"feltvern.no/server/internal/money"
)

// The kinds of allowance. The last three are also the values of Content.Lodging.
const (
	KindMileage        = "mileage"
	KindPassenger      = "passenger"
	KindTrailer        = "trailer"
	KindForestRoad     = "forestRoad"
	KindDayTrip6To12h  = "dayTrip6to12h"
	KindDayTripOver12h = "dayTripOver12h"
	KindHotel          = "hotel"
	KindWithoutCooking = "withoutCooking"
	KindWithCooking    = "withCooking"
)

var deductionPercentByMeal = map[string]int{"breakfast": 20, "lunch": 30, "dinner": 50}

// Allowance is what a trip pays.
type Allowance struct {
	AllowanceLines []Line `json:"allowanceLines" gorm:"serializer:json"`
	// Mileage includes the supplements.
	Mileage money.Ore `json:"mileageNok"`
	PerDiem money.Ore `json:"perDiemNok"`
}

// Line is a number of kilometres or days at one rate.
type Line struct {
	Kind                 string    `json:"kind"`
	Quantity             float64   `json:"quantity"`
	Rate                 money.Ore `json:"rateNok"`
	Amount               money.Ore `json:"amountNok"`
	MealDeductionPercent int       `json:"mealDeductionPercent,omitempty"`
}

func calculateAllowance(content Content, rates Rates) Allowance {
	mileageLines, perDiemLines := listMileageLines(content, rates), listPerDiemLines(content, rates)
	return Allowance{
		AllowanceLines: append(mileageLines, perDiemLines...),
		Mileage:        sumAmounts(mileageLines),
		PerDiem:        sumAmounts(perDiemLines),
	}
}

func listMileageLines(content Content, rates Rates) []Line {
	lines := []Line{}
	addLine := func(kind string, tenthsOfKm int64, rate money.Ore) {
		if tenthsOfKm > 0 {
			amount := money.DivideRounded(money.Ore(tenthsOfKm)*rate, 10)
			lines = append(lines, Line{Kind: kind, Quantity: float64(tenthsOfKm) / 10, Rate: rate, Amount: amount})
		}
	}
	addLine(KindMileage, convertToTenths(content.Km), rates.PerKm)
	addLine(KindPassenger, convertToTenths(content.Km)*content.Passengers, rates.PerPassengerKm)
	addLine(KindTrailer, convertToTenths(content.TrailerKm), *rates.PerTrailerKm)
	addLine(KindForestRoad, convertToTenths(content.ForestRoadKm), *rates.PerForestRoadKm)
	return lines
}

// listPerDiemLines returns one line for each distinct meal deduction, in order of first day.
func listPerDiemLines(content Content, rates Rates) (lines []Line) {
	kind, dayCount := content.getPerDiemBasis()
	for dayIndex := range dayCount {
		percent := content.getMealDeductionPercent(dayIndex)
		index := slices.IndexFunc(lines, func(line Line) bool { return line.MealDeductionPercent == percent })
		if index < 0 {
			index = len(lines)
			lines = append(lines, Line{Kind: kind, Rate: deductMeals(rates.getPerDiemRate(kind), percent), MealDeductionPercent: percent})
		}
		lines[index].Quantity++
		lines[index].Amount += lines[index].Rate
	}
	return lines
}

// getPerDiemBasis returns which per diem the trip earns, and how many times.
func (c Content) getPerDiemBasis() (kind string, dayCount int) {
	start, end := c.getTimeRange()
	switch duration := end.Sub(start); {
	case c.Overnight:
		return c.Lodging, c.countNights()
	case duration > 12*time.Hour:
		return KindDayTripOver12h, 1
	case duration >= 6*time.Hour:
		return KindDayTrip6To12h, 1
	}
	return "", 0
}

func (c Content) getMealDeductionPercent(dayIndex int) (totalPercent int) {
	for meal, percent := range deductionPercentByMeal {
		if dayIndex < len(c.ProvidedMeals) && slices.Contains(c.ProvidedMeals[dayIndex], meal) {
			totalPercent += percent
		}
	}
	return totalPercent
}

// deductMeals rounds a reduced rate to whole kroner.
func deductMeals(rate money.Ore, percent int) money.Ore {
	if percent == 0 {
		return rate
	}
	return money.DivideRounded(rate*money.Ore(100-percent), 100*money.Krone) * money.Krone
}

func convertToTenths(km float64) int64 {
	return int64(math.Round(km * 10))
}

func sumAmounts(lines []Line) (total money.Ore) {
	for _, line := range lines {
		total += line.Amount
	}
	return total
}
