package payroll

import "feltvern.no/server/internal/calendar"

// The normal working hours of arbeidsmiljøloven § 10-4.
const (
	dailyLimitMin  = 9 * 60
	weeklyLimitMin = 40 * 60
)

// statutoryOvertimeCounter finds the statutory overtime in one person's work. Its zero value is ready to use.
type statutoryOvertimeCounter struct {
	date, monday calendar.Date
	// dayMin and weekMin exclude overtime, so that no minute counts against both limits.
	dayMin, weekMin int
}

// addWork takes work in order of start, and returns how many of its minutes are
// beyond 9 hours of the day or 40 hours of the ISO week.
func (c *statutoryOvertimeCounter) addWork(date calendar.Date, workedMin int) (overtimeMin int) {
	if date != c.date {
		c.date, c.dayMin = date, 0
	}
	if monday := getMonday(date); monday != c.monday {
		c.monday, c.weekMin = monday, 0
	}
	normalMin := min(workedMin, dailyLimitMin-c.dayMin, weeklyLimitMin-c.weekMin)
	c.dayMin += normalMin
	c.weekMin += normalMin
	return workedMin - normalMin
}
