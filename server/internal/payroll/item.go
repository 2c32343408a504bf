package payroll

import (
	"encoding/json"
	"maps"
	"math"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/money"
)

// Quantity counts sixtieths of an hour, a kilometre or a day, which makes both minutes and tenths
// of a kilometre integers. Its JSON form is the rounded decimal number that a file shows.
type Quantity int64

const wholeUnit Quantity = 60

func convertToQuantity(unitCount float64) Quantity {
	return Quantity(math.Round(unitCount * float64(wholeUnit)))
}

func (q Quantity) roundToHundredths() int64 {
	return int64(money.DivideRounded(q*100, wholeUnit))
}

// MarshalJSON implements json.Marshaler.
func (q Quantity) MarshalJSON() ([]byte, error) {
	return json.Marshal(float64(q.roundToHundredths()) / 100)
}

// Source identifies the record that pay is for.
type Source struct {
	Entity   string        `json:"entity"`
	RecordID string        `json:"recordId"`
	UserID   string        `json:"userId"`
	Date     calendar.Date `json:"date"`
}

// item is one kind of pay for one record. Hours have no rate, since the payroll system holds wages.
type item struct {
	Source
	projectID string
	kind      string
	rate      money.Ore
}

// Pay is the value of an item, or a sum of such values.
type Pay struct {
	Quantity Quantity  `json:"quantity"`
	Amount   money.Ore `json:"amountNok"`
}

func (p Pay) add(other Pay) Pay {
	return Pay{Quantity: p.Quantity + other.Quantity, Amount: p.Amount + other.Amount}
}

// sums holds a sum for each key whose sum is not zero.
type sums[K comparable] map[K]Pay

func (s sums[K]) addPay(key K, pay Pay) {
	if sum := s[key].add(pay); sum == (Pay{}) {
		delete(s, key)
	} else {
		s[key] = sum
	}
}

func (s sums[K]) subtractSums(other sums[K]) {
	for key, pay := range other {
		s.addPay(key, Pay{Quantity: -pay.Quantity, Amount: -pay.Amount})
	}
}

// groupItems returns the sums by kind of each group.
func groupItems[K comparable](items sums[item], getGroupKey func(item) K) map[K]sums[string] {
	groups := map[K]sums[string]{}
	for key, pay := range items {
		groupKey := getGroupKey(key)
		if groups[groupKey] == nil {
			groups[groupKey] = sums[string]{}
		}
		groups[groupKey].addPay(key.kind, pay)
	}
	return groups
}

// removeUnworkedItems leaves what the hour formats contain.
func removeUnworkedItems(items sums[item]) {
	maps.DeleteFunc(items, func(key item, _ Pay) bool {
		return key.kind != kindOrdinaryHours && key.kind != kindBankedHours
	})
}
