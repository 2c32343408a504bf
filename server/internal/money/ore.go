// Package money represents Norwegian kroner as integers.
package money

import (
	"encoding/json"
	"fmt"
	"math"
)

// Ore is an amount in øre. Its JSON form is kroner.
type Ore int64

// Krone is 100 øre.
const Krone Ore = 100

// MarshalJSON implements json.Marshaler.
func (o Ore) MarshalJSON() ([]byte, error) {
	return json.Marshal(float64(o) / float64(Krone))
}

// UnmarshalJSON implements json.Unmarshaler.
func (o *Ore) UnmarshalJSON(encoded []byte) error {
	var kroner float64
	if err := json.Unmarshal(encoded, &kroner); err != nil {
		return err
	}
	*o = Ore(math.Round(kroner * float64(Krone)))
	if float64(*o)/float64(Krone) != kroner {
		return fmt.Errorf("amount is %s, expected at most two decimals", encoded)
	}
	return nil
}

// DivideRounded divides by a positive divisor and rounds half away from zero,
// so that a negative correction mirrors the value that it reverses.
func DivideRounded[T ~int64](dividend, divisor T) T {
	if dividend < 0 {
		return -DivideRounded(-dividend, divisor)
	}
	return (dividend + divisor/2) / divisor
}
