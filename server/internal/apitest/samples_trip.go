package apitest

var tripSamples = []Sample{
	{Entity: "rateTable", NewPayload: func(*Company) Object { return NewRateTable(2030) }},
	{Entity: "trip", Change: Object{"purpose": "Survey"}, NewPayload: func(*Company) Object { return NewTrip("2026-05-04") }},
}

// NewRateTable returns the payload of a rate table with only the required rates. A kilometre pays 4 kroner.
func NewRateTable(year int) Object {
	return Object{"year": year, "perKm": 4, "perPassengerKm": 1, "dayTrip6to12h": 200, "dayTripOver12h": 400, "overnightPerDay": 750}
}

// NewTrip returns the payload of a draft trip of 100 km that is too short to earn per diem.
func NewTrip(date string) Object {
	return Object{"date": date, "startTime": "07:00", "endTime": "09:00", "from": "Orkanger", "to": "Hitra", "km": 100, "status": "draft"}
}
